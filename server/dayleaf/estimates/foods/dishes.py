"""Step 6: relates a dish to the foods listed with it, so that nothing is counted twice."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import replace
from itertools import pairwise

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import FILLINGS, INGREDIENTS, MIXED_DISHES, TREATS, Category
from dayleaf.estimates.foods.mentions import Mention
from dayleaf.estimates.foods.phrases import Link
from dayleaf.estimates.foods.quantities import Quantity
from dayleaf.estimates.foods.units import PIECE, Dimension

MAX_TOPPING_COUNT = 2
COMPOSITE_FOODS = MIXED_DISHES | {Category.SMOOTHIES}
PREPARED_FOODS = TREATS | {Category.DISHES, Category.SANDWICHES, Category.SOUPS}
MIX_INS = FILLINGS - {Category.CONDIMENTS} | {Category.FRUITS}
SPREADS = frozenset({Category.CONDIMENTS, Category.NUTS})
PROTEINS = frozenset({Category.CHEESES, Category.MEATS, Category.SEAFOOD})
VARIANT_INGREDIENTS = {
    Category.DISHES: PROTEINS,
    Category.HOT_DRINKS: frozenset({Category.MILKS}),
    Category.SALADS: PROTEINS,
    Category.SANDWICHES: PROTEINS,
}


def combine_mentions(mentions: Sequence[Mention], catalog: FoodCatalog) -> list[Mention]:
    combined = [
        mention
        for dish, *additions in _group_by_dish(_remove_back_references(mentions))
        for mention in _combine_group(dish, additions, catalog)
    ]
    return list(_mark_splashes(combined))


def has_doubtful_topping(combined: Sequence[Mention]) -> bool:
    """Whether a dish may already include a food that is added to it: "burrito with beans"."""
    return any(
        dish.category in MIXED_DISHES
        and item.link is Link.WITH
        and item.category in MIX_INS - {Category.FRUITS}
        and not item.quantity.is_stated
        for dish, item in pairwise(combined)
    )


def _remove_back_references(mentions: Sequence[Mention]) -> list[Mention]:
    """Count one porridge in "porridge, and I put honey in the porridge"."""
    return [
        mention
        for index, mention in enumerate(mentions)
        if mention.link not in (Link.CONTEXT, Link.WITH, Link.ON)
        or mention.quantity.is_stated
        or mention.category in (None, *FILLINGS, Category.MILKS)
        or all(earlier.food is not mention.food for earlier in mentions[:index])
    ]


def _group_by_dish(mentions: Sequence[Mention]) -> list[list[Mention]]:
    """Group "toast with butter and jam" as one dish followed by its additions."""
    groups: list[list[Mention]] = []
    for mention in mentions:
        continues_list = mention.link in (Link.COMMA, Link.AND) and bool(groups and groups[-1][1:])
        is_addition = mention.link in (Link.WITH, Link.ON, Link.MADE_OF) or continues_list
        is_dish = mention.category in COMPOSITE_FOODS | {Category.HOT_DRINKS}
        if groups and is_addition and (mention.link is Link.MADE_OF or not is_dish):
            groups[-1].append(mention)
        else:
            groups.append([mention])
    return groups


def _combine_group(dish: Mention, additions: list[Mention], catalog: FoodCatalog) -> list[Mention]:
    if not additions:
        return [dish]
    first = additions[0]
    if dish.food is None:  # "my usual: rice and beans" explains the unknown name.
        return additions if first.link is Link.MADE_OF and first.food else [dish, *additions]
    is_recipe = first.link is Link.MADE_OF or dish.category is Category.SMOOTHIES

    if base := catalog.find_food(dish.food.base_name):
        has_fillings = is_recipe or first.category in FILLINGS | {base.category}
        if has_fillings and dish.quantity.unit is None:
            return _build_from_base(dish, base, additions)
    elif variant := _find_variant(dish, first, catalog):
        return _combine_group(variant, additions[1:], catalog)

    if is_recipe and _is_itemized(dish, additions):
        return additions
    toppings = _remove_included(dish, additions, is_recipe)
    return [dish, *(_mark_topping(dish, topping) for topping in toppings)]


def _remove_included(dish: Mention, additions: list[Mention], is_recipe: bool) -> list[Mention]:
    """Remove the `additions` that the values of `dish` already include."""
    if is_recipe and (dish.category in COMPOSITE_FOODS or dish.quantity.unit):
        additions = _remove_unmeasured(additions, INGREDIENTS)
    elif dish.quantity.is_precise and dish.category in PREPARED_FOODS:  # 200 g burrito with beans
        additions = _remove_unmeasured(additions, MIX_INS)
    if dish.category is Category.SANDWICHES:
        return [item for item in additions if not _is_own_bread(item, is_recipe)]
    return additions


def _is_own_bread(addition: Mention, is_recipe: bool) -> bool:
    """Whether a sandwich includes `addition`: "ham sandwich on rye" or "hot dog with bun"."""
    if addition.food is None or addition.food.category is not Category.BREADS:
        return False
    return is_recipe or addition.link is Link.ON or addition.food.count_measure == "bun"


def _mark_topping(dish: Mention, addition: Mention) -> Mention:
    """Give `addition` its topping weight, twice for the jam of "2 slices of toast with jam"."""
    unit = dish.quantity.unit
    is_counted = unit is None or unit.dimension is Dimension.PIECES
    is_spread = dish.category is Category.BREADS and addition.category in SPREADS
    count = min(dish.quantity.count_or_one, MAX_TOPPING_COUNT) if is_spread and is_counted else 1
    return replace(addition, default_measure="topping", topping_count=count)


def _find_variant(dish: Mention, addition: Mention, catalog: FoodCatalog) -> Mention | None:
    """Read "pizza with pepperoni" as "pepperoni pizza", if the catalog has that food."""
    if dish.match is None or addition.match is None or addition.quantity.is_stated:
        return None
    category = dish.match.food.category
    if addition.match.food.category not in VARIANT_INGREDIENTS.get(category, ()):
        return None
    term = catalog.find_term(addition.match.term.stems + dish.match.term.stems)
    if term is None or term.food is None or term.food.category is not category:
        return None
    return replace(dish, match=replace(dish.match, food=term.food, term=term))


def _build_from_base(dish: Mention, base: Food, additions: Sequence[Mention]) -> list[Mention]:
    """Turn a sandwich into bread and fillings. Bread that the text names replaces the base."""
    count = dish.quantity.count_or_one
    parts = []
    for item in additions:
        if item.food and item.food.category is Category.BREADS and not item.quantity.is_stated:
            slice_count = base.serving_count if item.food.count_measure == "slice" else 1
            unit = PIECE if "whole" in item.food.measures else None  # not a whole baguette
            parts.append(replace(item, quantity=Quantity(count * slice_count, unit)))
        else:
            parts.append(replace(item, default_measure="topping", topping_count=count))
    has_own_bread = any(item.category is Category.BREADS for item in additions)
    if has_own_bread and base.category is Category.BREADS:
        return parts
    return [dish.replace_food(base), *parts]


def _remove_unmeasured(additions: Sequence[Mention], categories: Set[Category]) -> list[Mention]:
    return [
        item for item in additions if item.quantity.is_stated or item.category not in categories
    ]


def _is_itemized(dish: Mention, ingredients: Sequence[Mention]) -> bool:
    """Whether `ingredients` are a recipe with amounts, which then replaces `dish`."""
    first = ingredients[0]
    if first.quantity.is_stated and first.category is dish.category:  # porridge made of 40 g oats
        return True
    has_amounts = len(ingredients) > 1 and any(item.quantity.is_stated for item in ingredients[:2])
    return has_amounts and dish.category in COMPOSITE_FOODS and dish.quantity.unit is None


def _mark_splashes(mentions: Sequence[Mention]) -> Iterator[Mention]:
    """Mark what follows a hot drink, since the milk of "tea, sugar, milk" is not a glassful."""
    follows_hot_drink = False
    for mention in mentions:
        category = mention.category
        if category not in (Category.MILKS, Category.CONDIMENTS, Category.SEASONINGS):
            follows_hot_drink = category is Category.HOT_DRINKS
            yield mention
        else:
            yield replace(mention, default_measure="splash") if follows_hot_drink else mention
