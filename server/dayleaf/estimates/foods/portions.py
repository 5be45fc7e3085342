"""Step 7: converts a quantity of a food into grams."""

import re
from dataclasses import dataclass, replace

from dayleaf.estimates.foods.catalog import Food
from dayleaf.estimates.foods.categories import BEVERAGES, TREATS, Category
from dayleaf.estimates.foods.matching import FoodMatch
from dayleaf.estimates.foods.quantities import Quantity
from dayleaf.estimates.foods.units import (
    CUP_ML,
    EGG,
    FLUID_OUNCE,
    GRAM,
    OUNCE,
    PIECE,
    SERVING,
    SIZES,
    UNITS,
    Dimension,
    Size,
    Unit,
)

# Model-labelled weights for a food that has none of its own.
DEFAULT_CUP_GRAMS = 150
BITE_SIZED_PIECE = Unit("piece", 20, Dimension.MILLILITERS)

MAX_WHOLE_COUNT = 3
MAX_NEGLIGIBLE_GRAMS = 10
MIN_CUT_GRAMS = 50
MIN_IMPLIED_GRAMS = 30
MIN_IMPLIED_OUNCES = 6
MAX_COUNTED_KCAL = 1000
# "1/8 pie" is a slice of a whole pie, but "half a cheesecake" is more often half a slice.
MAX_SLICE_FRACTION = 1 / 5
SLICES_PER_WHOLE = 8
LIQUIDS = BEVERAGES | {Category.MILKS}
LOOSE_MEASURES = ("cup", "serving")
SIZE_NAMES = frozenset(size.name for size in SIZES)
INVARIANT_MEASURES = SIZE_NAMES.union(
    ("tsp", "tbsp", "whole"), (unit.name for unit in UNITS if unit.is_precise)
)


@dataclass(frozen=True, slots=True)
class Portion:
    grams: float
    label: str
    is_exact: bool = True
    """False if the unit is a guess, or the food has no weight for it."""


def resolve_portion(match: FoodMatch, quantity: Quantity) -> Portion:
    food, count, size = match.food, quantity.count, quantity.size
    if quantity.unit is PIECE and _is_cut_up(food, quantity.count_or_one):
        portion = _resolve_unit(food, quantity.count_or_one, BITE_SIZED_PIECE, size)
        return replace(portion, is_exact=False)
    if quantity.unit:
        return _resolve_unit(food, quantity.count_or_one, quantity.unit, size)
    # "a large fries" is one serving, not one fry.
    if count is None or (count <= 1 and match.is_typed_plural and match.term.is_plural):
        return _resolve_serving(match, quantity.count_or_one, size)
    return _resolve_count(match, count, size)


def resolve_measure(food: Food, count: float, measure: str, size: Size | None) -> Portion:
    if size and size.name in food.measures and measure in (food.count_measure, "whole", "medium"):
        return Portion(count * food.measures[size.name], _format_label(count, "", size))
    if size and measure in ("tsp", "tbsp", "cup"):  # a little milk
        count, size = count * size.factor, None
    grams = count * food.measures[measure] * (size.factor if size else 1)
    if measure == "topping":
        return Portion(grams, _format_label(round(grams), "g", None))
    return Portion(grams, _format_label(count, measure, size))


def format_quantity(quantity: Quantity) -> str:
    """Label the quantity of an unknown food; the label is empty if the text states none."""
    if not quantity.is_stated:
        return ""
    unit_name = quantity.unit.name if quantity.unit else ""
    return _format_label(quantity.count_or_one, unit_name, quantity.size)


def _resolve_count(match: FoodMatch, count: float, size: Size | None) -> Portion:
    """Resolve a number that has no unit."""
    food = match.food
    # "a pizza" and "2 pizzas" are whole, but "2 pizza" and "8 tuna rolls" count pieces.
    if "whole" in food.measures and count <= (MAX_WHOLE_COUNT if match.is_typed_plural else 1):
        return resolve_measure(food, count, "whole", size)
    if count <= MAX_SLICE_FRACTION and food.count_measure == "slice":
        portion = resolve_measure(food, count * SLICES_PER_WHOLE, "slice", size)
        return replace(portion, is_exact=False)
    if count <= 1 and _is_mass_noun(match):
        return replace(_resolve_serving(match, count, size), is_exact=False)
    portion = resolve_measure(food, count, food.count_measure, size)
    if unit := _guess_omitted_unit(match, count, portion):
        return replace(_resolve_unit(food, count, unit, None), is_exact=False)
    return portion


def _is_cut_up(food: Food, count: float) -> bool:
    """Whether `count` pieces are cut from `food`: "6 pieces of mango" are not 6 mangoes."""
    is_produce = food.category in (Category.FRUITS, Category.VEGETABLES)
    is_large = food.measures[food.count_measure] >= MIN_CUT_GRAMS
    has_no_pieces = food.count_measure in (*LOOSE_MEASURES, "steak") or (is_produce and is_large)
    return count >= MAX_WHOLE_COUNT and "piece" not in food.measures and has_no_pieces


def _is_mass_noun(match: FoodMatch) -> bool:
    """Whether the name is that of a serving of small pieces: "1 sushi", but not "1 dumpling"."""
    food = match.food
    if match.term.is_plural or food.category in TREATS | {Category.FRUITS}:
        return False
    piece_count = food.serving_grams / food.measures[food.count_measure]
    return food.count_measure in ("piece", "floret") and piece_count > MAX_WHOLE_COUNT


def _guess_omitted_unit(match: FoodMatch, count: float, counted: Portion) -> Unit | None:
    """Return the unit that `count` probably has, if `counted` is implausibly large."""
    food = match.food
    if food.count_measure in LOOSE_MEASURES and food.category not in LIQUIDS:
        is_implausible, small_unit = count > MAX_WHOLE_COUNT, BITE_SIZED_PIECE  # 10 broad beans
    else:  # "8 steak", but not "8 steaks"
        kcal = food.nutrition_per_100_g.kcal * counted.grams / 100
        is_tally = match.is_typed_plural or food.category is Category.ALCOHOL
        is_implausible = not is_tally and count >= MIN_IMPLIED_OUNCES and kcal > MAX_COUNTED_KCAL
        small_unit = OUNCE
    if not is_implausible:
        return None
    return GRAM if count >= MIN_IMPLIED_GRAMS else small_unit


def _resolve_serving(match: FoodMatch, serving_count: float, size: Size | None) -> Portion:
    food = match.food
    count = 1 if size and size.name in food.measures else food.serving_count
    # "eggs" are at least two, but "tomatoes" are just some tomato.
    is_several = (
        match.is_typed_plural
        and not match.term.is_plural
        and food.serving_measure == food.count_measure
        and food.serving_measure not in LOOSE_MEASURES
        and food.category not in (Category.FRUITS, Category.VEGETABLES)
    )
    count = max(count, 2) if is_several else count
    return resolve_measure(food, count * serving_count, food.serving_measure, size)


def _resolve_unit(food: Food, count: float, unit: Unit, size: Size | None) -> Portion:
    if unit is OUNCE and food.category in LIQUIDS:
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
            return (
                unit.amount,
                unit.is_precise or unit is EGG or unit.amount <= MAX_NEGLIGIBLE_GRAMS,
            )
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
            is_countable = food.count_measure not in LOOSE_MEASURES
            return food.measures[food.count_measure], unit is PIECE and is_countable


def _format_label(count: float, measure: str, size: Size | None) -> str:
    if size and measure in SIZE_NAMES:
        measure = ""
    if measure and count > 1 and measure not in INVARIANT_MEASURES:
        measure = _pluralize_noun(measure)
    parts = (f"{round(count, 2):g}", size.name if size else "", measure)
    return " ".join(part for part in parts if part)


def _pluralize_noun(noun: str) -> str:
    for suffix, replacement in ((r"(ch|sh|s|x)$", r"\1es"), (r"af$", "aves"), (r"y$", "ies")):
        if re.search(suffix, noun):
            return re.sub(suffix, replacement, noun)
    return f"{noun}s"
