"""Units and sizes. The amounts of informal units, such as a bowl, are model-labelled."""

from dataclasses import dataclass
from enum import Enum, auto

from dayleaf.estimates.foods.vocabulary import get_stems

CUP_ML = 236.6


class Dimension(Enum):
    GRAMS = auto()
    MILLILITERS = auto()
    KCAL = auto()
    SERVINGS = auto()
    PIECES = auto()


@dataclass(frozen=True, slots=True)
class Unit:
    """One unit is `amount` of `dimension`, unless the food has a measure called `name`."""

    name: str
    amount: float
    dimension: Dimension
    spellings: str = ""
    is_precise: bool = False


@dataclass(frozen=True, slots=True)
class Size:
    """A size multiplies the weight by `factor`, unless the food has a measure called `name`."""

    name: str
    factor: float
    spellings: str = ""


GRAM = Unit("g", 1, Dimension.GRAMS, "gram|gramme|gr|gm|grm", is_precise=True)
OUNCE = Unit("oz", 28.35, Dimension.GRAMS, "ounce", is_precise=True)
FLUID_OUNCE = Unit(
    "fl oz", CUP_ML / 8, Dimension.MILLILITERS, "fluid ounce|fluid oz|fl ounce|floz", True
)
PIECE = Unit("piece", 1, Dimension.PIECES, "pc|pce|count|ct|item|unit")
SERVING = Unit("serving", 1, Dimension.SERVINGS, "portion|helping|order|serve|serv|svg|srv")
# Only an omelet is measured in eggs, so this unit is not in UNITS.
EGG = Unit("egg", 61, Dimension.GRAMS)

UNITS = (
    Unit("mg", 0.001, Dimension.GRAMS, "milligram", is_precise=True),
    GRAM,
    Unit("kg", 1000, Dimension.GRAMS, "kilo|kilogram", is_precise=True),
    OUNCE,
    Unit("lb", 453.6, Dimension.GRAMS, "pound", is_precise=True),
    Unit("ml", 1, Dimension.MILLILITERS, "milliliter|millilitre|cc", is_precise=True),
    Unit("cl", 10, Dimension.MILLILITERS, "centiliter|centilitre", is_precise=True),
    Unit("dl", 100, Dimension.MILLILITERS, "deciliter|decilitre", is_precise=True),
    Unit("l", 1000, Dimension.MILLILITERS, "liter|litre|ltr", is_precise=True),
    FLUID_OUNCE,
    Unit("kcal", 1, Dimension.KCAL, "calorie|cal", is_precise=True),
    Unit("tsp", CUP_ML / 48, Dimension.MILLILITERS, "teaspoon|teaspoonful|tea spoon|tspn"),
    Unit("dessertspoon", 10, Dimension.MILLILITERS, "dessert spoon|dsp"),
    Unit("tbsp", CUP_ML / 16, Dimension.MILLILITERS, "tablespoon|table spoon|tbs|tbl|tblsp"),
    Unit("spoonful", CUP_ML / 16, Dimension.MILLILITERS, "spoon|tablespoonful"),
    Unit("cup", CUP_ML, Dimension.MILLILITERS, "cupful|teacup|c"),
    Unit("pint", CUP_ML * 2, Dimension.MILLILITERS, "pt"),
    Unit("quart", CUP_ML * 4, Dimension.MILLILITERS, "qt"),
    Unit("gallon", CUP_ML * 16, Dimension.MILLILITERS),
    Unit("glass", 250, Dimension.MILLILITERS, "tumbler|flute"),
    Unit("mug", 300, Dimension.MILLILITERS),
    Unit("bowl", 300, Dimension.MILLILITERS, "bowlful"),
    Unit("can", 355, Dimension.MILLILITERS, "tin"),
    Unit("jar", 355, Dimension.MILLILITERS),
    Unit("bottle", 500, Dimension.MILLILITERS, "flask|btl"),
    Unit("ladle", 120, Dimension.MILLILITERS, "ladleful"),
    Unit("scoop", 120, Dimension.MILLILITERS),
    Unit("handful", 80, Dimension.MILLILITERS, "handfull|hand full|fistful"),
    Unit("shot", 44, Dimension.MILLILITERS, "jigger|measure|dram"),
    Unit("splash", 30, Dimension.MILLILITERS),
    Unit("dollop", 30, Dimension.MILLILITERS, "blob"),
    Unit("sip", 20, Dimension.MILLILITERS, "gulp|swig"),
    Unit("drizzle", 8, Dimension.MILLILITERS, "squirt|squeeze|pump|smear|dab"),
    Unit("sprinkle", 8, Dimension.MILLILITERS, "sprinkling|dusting"),
    Unit("bite", 15, Dimension.GRAMS, "mouthful|forkful|nibble"),
    Unit("chunk", 20, Dimension.GRAMS),
    Unit("cube", 10, Dimension.GRAMS, "lump"),
    Unit("knob", 10, Dimension.GRAMS),
    Unit("pat", 5, Dimension.GRAMS),
    Unit("leaf", 5, Dimension.GRAMS),
    Unit("sprig", 1, Dimension.GRAMS),
    Unit("dash", 0.6, Dimension.GRAMS, "drop"),
    Unit("pinch", 0.4, Dimension.GRAMS),
    SERVING,
    Unit("plate", 1.5, Dimension.SERVINGS, "plateful|platter"),
    Unit("bag", 1, Dimension.SERVINGS),
    Unit("packet", 1, Dimension.SERVINGS, "pack|package|pk|pkg|pkt|sachet|pouch|envelope"),
    Unit("container", 1, Dimension.SERVINGS, "pot|tub|carton|punnet|cont"),
    Unit("box", 1, Dimension.SERVINGS, "tray"),
    Unit("bunch", 1, Dimension.SERVINGS),
    PIECE,
    Unit("slice", 1, Dimension.PIECES, "rasher|sliver|sl"),
    Unit("fillet", 1, Dimension.PIECES, "filet"),
    Unit("tablet", 1, Dimension.PIECES, "capsule|pill|softgel"),
    Unit("segment", 1, Dimension.PIECES, "section"),
    *(
        Unit(name, 1, Dimension.PIECES)
        for name in (
            *("ball", "bar", "block", "clove", "ear", "floret", "head", "link", "loaf", "patty"),
            *("sheet", "sleeve", "spear", "square", "stalk", "stick", "strip", "wedge"),
        )
    ),
)

SIZES = (
    Size("mini", 0.4, "miniature|tiny|bite size|bite sized|fun size|fun sized|snack size"),
    Size("small", 0.7, "little|tall|sm|sml|kids|junior|jr"),
    Size("thin", 0.7),
    Size("thick", 1.4),
    Size("heaped", 1.5, "heaping"),
    Size("medium", 1, "med|regular|reg|average|standard|normal|grande"),
    Size("large", 1.4, "big|lg|lrg|generous|venti"),
    Size("jumbo", 1.8, "extra large|xl|huge|giant|massive|king size|king sized"),
    Size("foot-long", 2),
)

UNITS_BY_STEMS = {
    get_stems(spelling): unit
    for unit in UNITS
    for spelling in (unit.name, *unit.spellings.split("|"))
    if spelling
}
SIZES_BY_STEMS = {
    get_stems(spelling): size
    for size in SIZES
    for spelling in (size.name, *size.spellings.split("|"))
    if spelling
}
