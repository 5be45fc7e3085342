"""Names of two different foods, such as British and American chips."""

from collections.abc import Sequence
from dataclasses import dataclass

from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.categories import Category
from dayleaf.estimates.foods.mentions import Mention
from dayleaf.estimates.foods.units import GRAM, OUNCE
from dayleaf.estimates.foods.vocabulary import get_stems, load_word_list


@dataclass(frozen=True, slots=True)
class OtherMeaning:
    """The name means `food_name` beside a food of `categories`, or in one of `unit_names`."""

    food_name: str
    categories: tuple[Category, ...] = ()
    unit_names: tuple[str, ...] = ()


OTHER_MEANINGS = {
    get_stems(name): meaning
    for name, meaning in {
        "biscuit": OtherMeaning("Digestive biscuit", (Category.HOT_DRINKS,), ("packet",)),
        "chips": OtherMeaning(
            "French fries",
            (Category.DISHES, Category.EGGS, Category.MEATS, Category.SEAFOOD),
            ("plate", "serving"),
        ),
        "cocoa": OtherMeaning("Cocoa powder", (Category.NUTS,), ("tsp", "tbsp", "spoonful")),
        "hot chocolate": OtherMeaning("Hot chocolate mix", (), ("tsp", "tbsp", "scoop", "packet")),
        "nesquik": OtherMeaning("Hot chocolate mix", (), ("tsp", "tbsp", "scoop")),
        "matcha": OtherMeaning("Matcha powder", (), ("tsp", "tbsp", "scoop")),
        "peanut butter and jelly": OtherMeaning("Peanut butter with jelly", (Category.BREADS,)),
        "pepper": OtherMeaning("Black pepper", (Category.SEASONINGS,), ("tsp", "pinch", "dash")),
        "pie": OtherMeaning("Meat pie", (Category.SIDES, Category.VEGETABLES)),
        "squash": OtherMeaning("Squash drink", (), ("glass", "pint", "bottle", "ml")),
    }.items()
}
# Less than a few spoonfuls of these foods is rarely eaten, so a small weight is of the dry food.
DRY_FOOD_NAMES = {
    "Cream of wheat": "Dry cream of wheat",
    "Grits": "Dry grits",
    "Instant oatmeal": "Oats",
    "Oatmeal": "Oats",
    "Porridge": "Oats",
}
MAX_DRY_GRAMS = 60
HOMONYMS = frozenset(map(get_stems, load_word_list("homonyms")))


def is_ambiguous(mention: Mention) -> bool:
    if mention.match is None:
        return False
    if _is_dry_weight(mention):
        return True
    stems = mention.match.term.stems
    if stems in OTHER_MEANINGS:  # A unit settles the meaning, but a neighbor only suggests it.
        return bool(OTHER_MEANINGS[stems].categories)
    is_clearly_food = mention.quantity.unit is not None or mention.match.is_typed_plural
    return stems in HOMONYMS and not is_clearly_food


def resolve_ambiguities(mentions: Sequence[Mention], catalog: FoodCatalog) -> list[Mention]:
    """Choose each ambiguous name's meaning by its unit, or else by the nearest other food."""
    resolved = list(mentions)
    for index, mention in enumerate(mentions):
        if _is_dry_weight(mention) and (food := catalog.find_food(DRY_FOOD_NAMES[mention.name])):
            resolved[index] = mention.replace_food(food)
        meaning = OTHER_MEANINGS.get(mention.match.term.stems) if mention.match else None
        if meaning is None:
            continue
        if mention.quantity.unit:
            is_other = mention.quantity.unit.name in meaning.unit_names
        else:
            neighbors = resolved[index - 1 : index] if index else mentions[1:2]
            is_other = any(item.category in meaning.categories for item in neighbors)
        if is_other and (food := catalog.find_food(meaning.food_name)):
            resolved[index] = mention.replace_food(food)
    return resolved


def _is_dry_weight(mention: Mention) -> bool:
    """Whether `mention` reads like "40 g porridge"."""
    unit = mention.quantity.unit
    if mention.match is None or mention.name not in DRY_FOOD_NAMES or unit not in (GRAM, OUNCE):
        return False
    is_cooked = "cooked" in mention.match.term.stems
    return not is_cooked and mention.quantity.count_or_one * unit.amount <= MAX_DRY_GRAMS
