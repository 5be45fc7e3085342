"""The recipes that the stand-in assistant offers."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Recipe:
    """An amount that depends on the unit system is written as {metric|imperial}."""

    name: str
    duration_min: int
    tags: set[str]
    ingredients: list[str]
    steps: list[str]


RECIPES = (
    Recipe(
        "salmon with lemon rice and greens",
        20,
        {"dinner", "protein"},
        ["{150 g|5 oz} salmon", "{75 g|⅓ cup} rice", "2 handfuls of spinach", "Half a lemon"],
        [
            "Simmer the rice in {180 ml|¾ cup} of salted water, covered, for 5 minutes.",
            "Lay the salmon on top and cover for 10 minutes more, until it flakes.",
            "Fold in the spinach and squeeze the lemon over everything.",
        ],
    ),
    Recipe(
        "chickpea and coconut curry",
        25,
        {"dinner", "vegetarian", "vegan"},
        [
            "Half a can of chickpeas",
            "{150 ml|⅔ cup} coconut milk",
            "1 small onion and 2 tomatoes",
            "2 tsp curry powder",
        ],
        [
            "Chop the onion and soften it in a little oil with the curry powder.",
            "Add the chopped tomatoes, the chickpeas and the coconut milk.",
            "Simmer for 15 minutes, season, and serve with rice or flatbread.",
        ],
    ),
    Recipe(
        "a chicken and avocado wrap",
        10,
        {"lunch", "protein", "quick"},
        ["1 large tortilla", "{100 g|4 oz} cooked chicken", "Half an avocado", "Lettuce and lime"],
        [
            "Warm the tortilla in a dry pan.",
            "Mash the avocado with lime juice and salt, and spread it on.",
            "Add the chicken and lettuce, roll it up and slice it in two.",
        ],
    ),
    Recipe(
        "peanut noodles with cucumber",
        10,
        {"lunch", "dinner", "vegetarian", "vegan", "quick"},
        ["{80 g|3 oz} rice noodles", "2 tbsp peanut butter", "1 tbsp soy sauce", "Half a cucumber"],
        [
            "Cook the noodles, keeping a little of their water.",
            "Stir the peanut butter and soy sauce with that water until silky.",
            "Toss with the noodles and top with sliced cucumber.",
        ],
    ),
    Recipe(
        "a tomato and feta omelette",
        10,
        {"breakfast", "lunch", "dinner", "vegetarian", "protein", "quick"},
        ["3 eggs", "{40 g|¼ cup} feta", "6 cherry tomatoes", "A knob of butter"],
        [
            "Halve the tomatoes and soften them in the butter.",
            "Pour in the beaten eggs and stir gently until just set.",
            "Crumble the feta on top, fold, and slide it onto a plate.",
        ],
    ),
    Recipe(
        "banana and cinnamon porridge",
        8,
        {"breakfast", "vegetarian", "vegan", "quick"},
        ["{50 g|½ cup} oats", "{250 ml|1 cup} oat milk", "1 banana", "A pinch of cinnamon"],
        [
            "Simmer the oats in the milk for 5 minutes, stirring.",
            "Mash in half the banana with the cinnamon.",
            "Slice the other half on top.",
        ],
    ),
    Recipe(
        "yogurt with berries and walnuts",
        3,
        {"breakfast", "snack", "vegetarian", "protein", "quick"},
        ["{170 g|¾ cup} Greek yogurt", "A handful of berries", "4 walnut halves", "1 tsp honey"],
        ["Spoon the yogurt into a bowl.", "Add the berries and walnuts, then the honey."],
    ),
    Recipe(
        "hummus toast with tomato",
        5,
        {"snack", "vegetarian", "vegan", "quick"},
        ["1 slice of bread", "2 tbsp hummus", "1 tomato"],
        ["Toast the bread and spread it with hummus.", "Top with sliced tomato, salt and pepper."],
    ),
)


def format_recipe(recipe: Recipe, units: str) -> str:
    text = "\n\n".join(
        [
            f"**{recipe.name.removeprefix('a ').capitalize()}**\n"
            f"About {recipe.duration_min} minutes, serves one.",
            "\n".join(f"- {ingredient}" for ingredient in recipe.ingredients),
            "\n".join(f"{number}. {step}" for number, step in enumerate(recipe.steps, 1)),
        ]
    )
    return re.sub(r"\{(.*?)\|(.*?)\}", r"\1" if units == "metric" else r"\2", text)
