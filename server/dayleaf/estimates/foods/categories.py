from enum import StrEnum, auto


class Category(StrEnum):
    """A group of foods that the parser treats alike. Each has its own file in data/foods/."""

    ALCOHOL = auto()
    BREADS = auto()
    CEREALS = auto()
    CHEESES = auto()
    CONDIMENTS = auto()
    DESSERTS = auto()
    DISHES = auto()
    DRINKS = auto()
    EGGS = auto()
    FRUITS = auto()
    GRAINS = auto()
    HOT_DRINKS = auto()
    MEATS = auto()
    MILKS = auto()
    NUTS = auto()
    SALADS = auto()
    SANDWICHES = auto()
    SEAFOOD = auto()
    SEASONINGS = auto()
    SIDES = auto()
    SMOOTHIES = auto()
    SNACKS = auto()
    SOUPS = auto()
    SWEETS = auto()
    VEGETABLES = auto()
    YOGURTS = auto()


BEVERAGES = frozenset({Category.ALCOHOL, Category.DRINKS, Category.HOT_DRINKS, Category.SMOOTHIES})
MIXED_DISHES = frozenset({Category.DISHES, Category.SALADS, Category.SANDWICHES, Category.SOUPS})
TREATS = frozenset({Category.DESSERTS, Category.SNACKS, Category.SWEETS})
FILLINGS = frozenset(
    {
        Category.CHEESES,
        Category.CONDIMENTS,
        Category.EGGS,
        Category.MEATS,
        Category.NUTS,
        Category.SEAFOOD,
        Category.SEASONINGS,
        Category.VEGETABLES,
    }
)
INGREDIENTS = FILLINGS | {Category.FRUITS, Category.GRAINS, Category.MILKS, Category.YOGURTS}

# In "peach yogurt" the first food is a flavor, and the second is a flavored product.
FLAVORED_PRODUCTS = BEVERAGES | {
    Category.CEREALS,
    Category.CONDIMENTS,
    Category.MILKS,
    Category.YOGURTS,
}
FLAVORS = frozenset(
    {
        Category.CONDIMENTS,
        Category.FRUITS,
        Category.NUTS,
        Category.SEASONINGS,
        Category.SWEETS,
        Category.VEGETABLES,
    }
)
