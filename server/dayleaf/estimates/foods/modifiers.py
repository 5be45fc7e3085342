"""Decides which of the foods in one phrase only describe another."""

from collections.abc import Sequence

from dayleaf.estimates.foods.catalog import Food
from dayleaf.estimates.foods.categories import (
    BEVERAGES,
    FILLINGS,
    FLAVORED_PRODUCTS,
    FLAVORS,
    INGREDIENTS,
    MIXED_DISHES,
    TREATS,
    Category,
)
from dayleaf.estimates.foods.matching import FoodMatch
from dayleaf.estimates.foods.quantities import Quantity
from dayleaf.estimates.foods.vocabulary import get_stems, load_word_list

BREAD_TOPPINGS = FILLINGS - {Category.SEASONINGS, Category.VEGETABLES}
FLAVORED_PRODUCT_NAMES = frozenset(map(get_stems, load_word_list("flavored_products")))


def remove_modifiers(matches: Sequence[FoodMatch], quantity: Quantity) -> list[FoodMatch]:
    """Keep the risotto of "lemon risotto", but both foods of "rice broccoli"."""
    kept: list[FoodMatch] = []
    for match in reversed(_remove_product_flavors(matches)):
        if not kept or is_plural_ingredient(match) or not _is_modifier(match.food, kept[0].food):
            kept.insert(0, match)
    if len(kept) > 1 and kept[0].food.category in TREATS:  # crackers cheddar
        kept = [match for match in kept if match.food.category not in INGREDIENTS]
    # A quantity measures one food, so the others in "2 slices of rice bran bread" describe it.
    if quantity.is_stated and kept and not has_fillings(kept) and not is_plural_ingredient(kept[0]):
        return [max(reversed(kept), key=lambda match: _rank_as_head(match.food, quantity))]
    return kept


def has_fillings(matches: Sequence[FoodMatch]) -> bool:
    """Whether the last food holds the others, as in "brie sandwich" and "salmon bagel"."""
    if len(matches) < 2:
        return False
    *fillings, head = (match.food for match in matches)
    if head.base_name:
        return True
    return head.category is Category.BREADS and fillings[-1].category in BREAD_TOPPINGS


def is_plural_ingredient(match: FoodMatch) -> bool:
    """Whether `match` is a plural ingredient, which English does not use as a modifier."""
    return match.is_typed_plural and match.food.category in INGREDIENTS


def _remove_product_flavors(matches: Sequence[FoodMatch]) -> Sequence[FoodMatch]:
    """Remove the foods after a product's name, such as the pie of "Larabar apple pie"."""
    for index, match in enumerate(matches):
        if match.term.stems in FLAVORED_PRODUCT_NAMES:
            return matches[: index + 1]
    return matches


def _is_modifier(food: Food, head: Food) -> bool:
    if food.category is Category.SEASONINGS:
        return True
    if head.base_name:
        return False
    if head.category in MIXED_DISHES | {Category.SIDES}:
        return food.category not in BEVERAGES
    if head.category in TREATS | {Category.SMOOTHIES}:
        return True
    if head.category in FLAVORED_PRODUCTS:
        return food.category in FLAVORS or food.category is head.category
    if head.category is Category.BREADS:
        return food.category not in BREAD_TOPPINGS | BEVERAGES | MIXED_DISHES
    if head.category in (Category.MEATS, Category.SEAFOOD):
        return food.category in (Category.CONDIMENTS, Category.FRUITS, head.category)
    return False


def _rank_as_head(food: Food, quantity: Quantity) -> tuple[bool, ...]:
    """A dish outranks a product, which outranks an ingredient, which outranks a flavor."""
    return (
        food.category in MIXED_DISHES,
        food.category not in (Category.SEASONINGS, Category.SWEETS),
        food.category not in INGREDIENTS | {Category.ALCOHOL},
        food.category is not Category.FRUITS,
        quantity.unit is not None and quantity.unit.name in food.measures,
    )
