"""Recognizes the "food, descriptor" names of food databases and labels: "Muffin, blueberry"."""

from collections.abc import Sequence

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import FLAVORS, Category
from dayleaf.estimates.foods.matching import FoodMatch, match_foods
from dayleaf.estimates.foods.modifiers import FLAVORED_PRODUCT_NAMES, is_plural_ingredient
from dayleaf.estimates.foods.quantities import parse_quantity
from dayleaf.estimates.foods.vocabulary import get_stems
from dayleaf.estimates.foods.words import Word

# Each of these names a whole category, so that a food of that category after it is the same item.
CATEGORY_NAMES = frozenset(
    map(get_stems, ("bread", "candy", "cereal", "cheese", "fish", "nuts", "soup"))
)


def is_descriptor(words: Sequence[Word], previous: Sequence[Word], catalog: FoodCatalog) -> bool:
    """Whether `words`, after a comma, specify the food of `previous` instead of adding one."""
    quantity, name_words = parse_quantity(previous)
    heads = match_foods(name_words, catalog).foods
    if not heads or parse_quantity(words)[0].is_stated:
        return False
    head, matches = heads[-1], match_foods(words, catalog).foods
    term = catalog.find_term([*(word.stem for word in words), *head.term.stems])
    variant = term.food if term else None
    if not matches:  # cheese, cottage
        return variant is not None
    # Without a quantity, "pizza, pepperoni" is as likely to be a list.
    if not quantity.is_stated or head.food.base_name:
        return False
    if head.term.stems in CATEGORY_NAMES and matches[-1].food.category is head.food.category:
        return True
    if any(map(_is_eaten_alone, matches)):
        return False
    if head.term.stems in FLAVORED_PRODUCT_NAMES:
        return all(match.food.category in FLAVORS for match in matches)
    return variant is not None and variant.category is head.food.category


def _is_eaten_alone(match: FoodMatch) -> bool:
    """Whether `match` reads as an item of a list: "1 muffin, banana" or "1 yogurt, berries"."""
    return is_plural_ingredient(match) or _is_whole_fruit(match.food)


def _is_whole_fruit(food: Food) -> bool:
    is_one_piece = food.serving_count == 1 and food.serving_measure == food.count_measure
    return food.category is Category.FRUITS and is_one_piece
