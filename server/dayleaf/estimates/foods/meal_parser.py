"""Estimates a meal from its description, with the food catalog alone."""

from dataclasses import dataclass

from dayleaf.estimates.estimator import EstimatedItem
from dayleaf.estimates.foods.ambiguities import is_ambiguous, resolve_ambiguities
from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import MIXED_DISHES
from dayleaf.estimates.foods.dishes import combine_mentions, has_doubtful_topping
from dayleaf.estimates.foods.mentions import Mention, read_mentions
from dayleaf.estimates.foods.phrases import Link, split_phrases
from dayleaf.estimates.foods.portions import format_quantity, resolve_measure, resolve_portion
from dayleaf.estimates.foods.words import read_words
from dayleaf.estimates.nutrition import MAX_ITEM_KCAL

MAX_ITEM_GRAMS = 10_000
# Above this, a count was often misread: "1 pizza" may be a slice, and "6 pieces of chicken" bites.
MAX_UNWEIGHED_KCAL = 1000


@dataclass(frozen=True, slots=True)
class ParsedMeal:
    items: tuple[EstimatedItem, ...]
    """One per food in the text. An unknown food or an implausible amount has no nutrition."""
    is_exact: bool
    """Whether there are items, and exact matches account for every word of the text."""
    foods: tuple[Food, ...]
    """The distinct catalog rows that the text names."""


def parse_meal(text: str, catalog: FoodCatalog) -> ParsedMeal:
    mentions: list[Mention] = []
    is_exact = True
    for phrase in split_phrases(read_words(text, catalog), catalog):
        # The catalog cannot take the cheese off a burger.
        follows_dish = bool(mentions) and mentions[-1].category in MIXED_DISHES
        alters_dish = follows_dish and phrase.link is Link.WITHOUT
        phrase_mentions, is_phrase_exact = read_mentions(phrase, catalog)
        is_exact = is_exact and is_phrase_exact and not alters_dish
        mentions += phrase_mentions

    combined = combine_mentions(resolve_ambiguities(mentions, catalog), catalog)
    is_exact = (
        is_exact
        and len(combined) == len(mentions)
        and not any(map(is_ambiguous, mentions))
        and not has_doubtful_topping(combined)
    )
    estimates = [_estimate_item(mention) for mention in combined]
    return ParsedMeal(
        items=tuple(item for item, _ in estimates),
        is_exact=is_exact and bool(estimates) and all(is_known for _, is_known in estimates),
        foods=tuple(dict.fromkeys(item.food for item in (*combined, *mentions) if item.food)),
    )


def _estimate_item(mention: Mention) -> tuple[EstimatedItem, bool]:
    """Return the item for `mention`, and whether its weight is known for that food."""
    if mention.match:
        food, quantity, measure = mention.match.food, mention.quantity, mention.default_measure
        if measure in food.measures and not quantity.is_stated:
            portion = resolve_measure(food, mention.topping_count, measure, quantity.size)
        else:
            portion = resolve_portion(mention.match, quantity)
        nutrition = food.nutrition_per_100_g * (portion.grams / 100)
        if nutrition.kcal <= MAX_ITEM_KCAL and portion.grams <= MAX_ITEM_GRAMS:
            item = EstimatedItem(mention.name, portion.label, portion.grams, nutrition)
            is_plausible = quantity.is_precise or nutrition.kcal <= MAX_UNWEIGHED_KCAL
            return item, portion.is_exact and is_plausible
    return EstimatedItem(mention.name, format_quantity(mention.quantity), None, None), False
