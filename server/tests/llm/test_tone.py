import pytest

from dayleaf.llm.tone import find_banned_phrases


@pytest.mark.parametrize(
    "text",
    [
        "You were BAD today.",
        "That was a 'bad' choice.",
        "That was **bad**.",
        "That was b\u200bad.",
        "You shouldn't eat that.",
        "You Shouldn\u2019t eat that.",
        "You shouldnt eat that.",
        "A guilt-free snack",
        "Enjoy your cheat day",
        "You ate too\nmuch.",
        "Try a low-carb diet.",
        "Go on a diet. Coke is out.",
        "Burn it off tomorrow.",
        "It takes self-control.",
    ],
)
def test_judgmental_text_is_banned(text):
    assert find_banned_phrases(text)


@pytest.mark.parametrize(
    "text",
    [
        "A Diet Coke with lunch",
        "Two diet cokes",
        "dirty rice",
        "An hour of badminton",
        "A registered dietitian can help.",
        "Chili sin carne with buckwheat",
        "Cut out the biscuits, and don't stir too much.",
        "That one is for you. Should we add rice?",
        "About 1,940 kcal and 107 g of protein",
    ],
)
def test_neutral_text_passes(text):
    assert find_banned_phrases(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "About 1,940 kcal",
        "A 500-calorie dinner",
        "**450** Calories",
        "two thousand calories",
        "Calories: 500",
        "30g protein",
        "30 grams of carbs",
        "Protein was about 90 g",
        "32% fat",
    ],
)
def test_nutrition_figure_is_banned_when_calories_are_hidden(text):
    assert find_banned_phrases(text, hide_calories=True)


@pytest.mark.parametrize(
    "text",
    [
        "150 g salmon",
        "200 g fat-free yogurt",
        "30 g protein powder",
        "12,400 steps",
        "rich in protein",
    ],
)
def test_other_figures_pass_when_calories_are_hidden(text):
    assert find_banned_phrases(text, hide_calories=True) == []
