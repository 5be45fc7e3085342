"""Step 6: relates a dish to the foods listed with it, so that nothing is counted twice."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import replace

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import FILLINGS, INGREDIENTS, MIXED_DISHES, TREATS, Category
from dayleaf.estimates.foods.mentions import Mention
from dayleaf.estimates.foods.phrases import Link
from dayleaf.estimates.foods.quantities import Quantity

PREPARED_FOODS = TREATS | {Category.DISHES, Category.SANDWICHES, Category.SOUPS}
MIX_INS = FILLINGS - {Category.CONDIMENTS} | {Category.FRUITS}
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
        is_dish = mention.category in MIXED_DISHES | {Category.HOT_DRINKS, Category.SMOOTHIES}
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
    is_recipe = first.link is Link.MADE_OF or dish.food.category is Category.SMOOTHIES
    is_mixed = dish.food.category in MIXED_DISHES | {Category.SMOOTHIES}

    base = catalog.find_food(dish.food.base_name)
    if base:
        has_fillings = is_recipe or first.category in FILLINGS | {base.category}
        if has_fillings and dish.quantity.unit is None:
            return _build_from_base(dish, base, additions)
    elif variant := _find_variant(dish, first, catalog):
        return _combine_group(variant, additions[1:], catalog)

    if is_recipe and is_mixed and dish.quantity.unit is None and _is_itemized(additions):
        return additions
    if is_recipe and (is_mixed or dish.quantity.unit):
        additions = _remove_unmeasured(additions, INGREDIENTS)
    elif dish.quantity.is_precise and dish.category in PREPARED_FOODS:  # 200 g burrito with beans
        additions = _remove_unmeasured(additions, MIX_INS)
    if dish.food.category is Category.SANDWICHES:  # ham sandwich on rye
        additions = [
            item
            for item in additions
            if item.category is not Category.BREADS or not (is_recipe or item.link is Link.ON)
        ]
    return [dish, *(replace(addition, default_measure="topping") for addition in additions)]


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
            parts.append(replace(item, quantity=Quantity(count * slice_count)))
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


def _is_itemized(additions: Sequence[Mention]) -> bool:
    """Whether `additions` are a recipe with amounts, which then replaces the dish."""
    return len(additions) > 1 and any(item.quantity.is_stated for item in additions[:2])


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
