"""Step 6: converts a quantity of a food into grams."""

import re
from dataclasses import dataclass

from dayleaf.estimates.foods.catalog import Food
from dayleaf.estimates.foods.categories import BEVERAGES, Category
from dayleaf.estimates.foods.mentions import Mention
from dayleaf.estimates.foods.quantities import Quantity
from dayleaf.estimates.foods.units import (
    CUP_ML,
    FLUID_OUNCE,
    OUNCE,
    PIECE,
    SERVING,
    SIZES,
    UNITS,
    Dimension,
    Size,
    Unit,
)

# Grams of a cup of a solid food that has no cup weight of its own (model-labelled).
DEFAULT_CUP_GRAMS = 150
SIZE_NAMES = frozenset(size.name for size in SIZES)
INVARIANT_MEASURES = SIZE_NAMES.union(
    ("tsp", "tbsp", "whole"), (unit.name for unit in UNITS if unit.is_precise)
)


@dataclass(frozen=True, slots=True)
class Portion:
    grams: float
    label: str
    is_exact: bool = True
    """False if the food has no weight for the unit, so that a general one stands in."""


def resolve_portion(food: Food, mention: Mention) -> Portion:
    count, unit, size = mention.quantity.count, mention.quantity.unit, mention.quantity.size
    if unit:
        return _resolve_unit(food, 1 if count is None else count, unit, size)
    if count is not None:
        # "half a pizza" is part of a whole one, although "2 pizza" counts slices.
        is_part = count < 1 and "whole" in food.measures
        return _resolve_measure(food, count, "whole" if is_part else food.count_measure, size)
    if mention.default_measure in food.measures:
        return _resolve_measure(food, mention.multiplier, mention.default_measure, size)
    # "eggs" are at least two, but "tomatoes" are just some tomato.
    is_several = (
        mention.is_plural
        and food.serving_measure == food.count_measure
        and food.serving_measure not in ("cup", "serving")
        and food.category not in (Category.FRUITS, Category.VEGETABLES)
    )
    count = max(food.serving_count, 2) if is_several else food.serving_count
    return _resolve_measure(food, count * mention.multiplier, food.serving_measure, size)


def format_quantity(quantity: Quantity) -> str:
    """Label the quantity of an unknown food; the label is empty if the text states none."""
    if not quantity.is_stated:
        return ""
    count = 1 if quantity.count is None else quantity.count
    return _format_label(count, quantity.unit.name if quantity.unit else "", quantity.size)


def _resolve_measure(food: Food, count: float, measure: str, size: Size | None) -> Portion:
    if size and size.name in food.measures and measure == food.count_measure:
        return Portion(count * food.measures[size.name], _format_label(count, "", size))
    grams = count * food.measures[measure] * (size.factor if size else 1)
    return Portion(grams, _format_label(count, measure, size))


def _resolve_unit(food: Food, count: float, unit: Unit, size: Size | None) -> Portion:
    if unit is OUNCE and food.category in BEVERAGES | {Category.MILKS}:
        unit = FLUID_OUNCE
    unit_grams, is_exact = _get_unit_grams(food, unit)
    grams = count * unit_grams * (size.factor if size else 1)
    return Portion(grams, _format_label(count, unit.name, size), is_exact)


def _get_unit_grams(food: Food, unit: Unit) -> tuple[float, bool]:
    """Return the grams of one `unit` of `food`, and whether the food's own data gave them."""
    if unit.name in food.measures:
        return food.measures[unit.name], True
    match unit.dimension:
        case Dimension.GRAMS:
            return unit.amount, True
        case Dimension.MILLILITERS:
            cup_grams = food.measures.get("cup") or food.measures.get("tbsp", 0) * 16
            return unit.amount * (cup_grams or DEFAULT_CUP_GRAMS) / CUP_ML, cup_grams > 0
        case Dimension.KCAL if food.nutrition_per_100_g.kcal > 0:
            return unit.amount * 100 / food.nutrition_per_100_g.kcal, True
        case Dimension.KCAL:
            return 0, False
        case Dimension.SERVINGS:
            return unit.amount * food.serving_grams, unit is SERVING
        case Dimension.PIECES:
            is_countable = food.count_measure not in ("cup", "serving")
            return food.measures[food.count_measure], unit is PIECE and is_countable


def _format_label(count: float, measure: str, size: Size | None) -> str:
    if size and measure in SIZE_NAMES:
        measure = ""
    if measure == "topping":
        measure = "portion"
    if measure and count > 1 and measure not in INVARIANT_MEASURES:
        measure = _pluralize(measure)
    parts = (f"{round(count, 2):g}", size.name if size else "", measure)
    return " ".join(part for part in parts if part)


def _pluralize(noun: str) -> str:
    for suffix, replacement in ((r"(ch|sh|s|x)$", r"\1es"), (r"af$", "aves"), (r"y$", "ies")):
        if re.search(suffix, noun):
            return re.sub(suffix, replacement, noun)
    return f"{noun}s"
