"""Step 5: relates a dish to the foods listed with it, so that nothing is counted twice."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import FILLINGS, INGREDIENTS, MIXED_DISHES, Category
from dayleaf.estimates.foods.mentions import Mention
from dayleaf.estimates.foods.phrases import Link


def combine_mentions(mentions: Sequence[Mention], catalog: FoodCatalog) -> list[Mention]:
    combined = [
        mention
        for dish, *additions in _group_by_dish(mentions)
        for mention in _combine_group(dish, additions, catalog)
    ]
    return list(_mark_splashes(combined))


def _group_by_dish(mentions: Sequence[Mention]) -> list[list[Mention]]:
    """Group "toast with butter and jam" as one dish followed by its additions."""
    groups: list[list[Mention]] = []
    for mention in mentions:
        continues_list = mention.link is Link.AND and bool(groups) and len(groups[-1]) > 1
        is_addition = mention.link in (Link.WITH, Link.MADE_OF) or continues_list
        is_dish = _get_category(mention) in MIXED_DISHES | {Category.HOT_DRINKS, Category.SMOOTHIES}
        if groups and is_addition and (mention.link is Link.MADE_OF or not is_dish):
            groups[-1].append(mention)
        else:
            groups.append([mention])
    return groups


def _combine_group(dish: Mention, additions: list[Mention], catalog: FoodCatalog) -> list[Mention]:
    if dish.food is None or not additions:
        return [dish, *additions]
    first = additions[0]
    is_recipe = first.link is Link.MADE_OF or dish.food.category is Category.SMOOTHIES
    is_mixed = dish.food.category in MIXED_DISHES | {Category.SMOOTHIES}

    base = catalog.find_food(dish.food.base_name)
    if base:
        has_fillings = is_recipe or _get_category(first) in FILLINGS | {base.category}
        if has_fillings and dish.quantity.unit is None:
            return _build_from_base(dish, base, additions)
    elif variant := _find_variant(dish, first, catalog):
        return _combine_group(variant, additions[1:], catalog)

    if is_recipe and is_mixed and dish.quantity.unit is None and _is_itemized(additions):
        return additions
    if is_recipe and (is_mixed or dish.quantity.unit):
        additions = [
            addition
            for addition in additions
            if addition.quantity.is_stated or _get_category(addition) not in INGREDIENTS
        ]
    if dish.food.category is Category.SANDWICHES:  # ham sandwich on rye
        additions = [item for item in additions if _get_category(item) is not Category.BREADS]
    return [dish, *(replace(addition, default_measure="topping") for addition in additions)]


def _find_variant(dish: Mention, addition: Mention, catalog: FoodCatalog) -> Mention | None:
    """Read "pizza with pepperoni" as "pepperoni pizza", if the catalog has that food."""
    category = _get_category(dish)
    if addition.quantity.is_stated or category not in MIXED_DISHES | {Category.HOT_DRINKS}:
        return None
    term = catalog.find_term(addition.stems + dish.stems) if addition.food else None
    if term is None or term.food is None or term.food.category is not category:
        return None
    return replace(dish, name=term.food.name, food=term.food, stems=term.stems)


def _build_from_base(dish: Mention, base: Food, additions: Sequence[Mention]) -> list[Mention]:
    """Turn a sandwich into bread and fillings. Bread that the text names replaces the base."""
    multiplier = 1 if dish.quantity.count is None else dish.quantity.count
    fillings = [
        replace(item, default_measure="topping", multiplier=multiplier) for item in additions
    ]
    own_bases = [item for item in fillings if _get_category(item) is base.category]
    if any(item.quantity.is_stated for item in own_bases):
        return fillings
    if base.category is Category.BREADS:
        fillings = [item for item in fillings if item not in own_bases]
    return [replace(dish, name=base.name, food=base), *fillings] if fillings else [dish]


def _is_itemized(additions: Sequence[Mention]) -> bool:
    """Whether `additions` are a recipe with amounts, which then replaces the dish."""
    return len(additions) > 1 and any(item.quantity.is_stated for item in additions[:2])


def _mark_splashes(mentions: Sequence[Mention]) -> Iterator[Mention]:
    """Mark what follows a hot drink, since the milk of "tea, sugar, milk" is not a glassful."""
    follows_hot_drink = False
    for mention in mentions:
        category = _get_category(mention)
        if category not in (Category.MILKS, Category.CONDIMENTS, Category.SEASONINGS):
            follows_hot_drink = category is Category.HOT_DRINKS
            yield mention
        else:
            yield replace(mention, default_measure="splash") if follows_hot_drink else mention


def _get_category(mention: Mention) -> Category | None:
    return mention.food.category if mention.food else None
