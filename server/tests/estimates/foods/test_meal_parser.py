import math
from dataclasses import astuple

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dayleaf.estimates.foods.meal_parser import parse_meal
from dayleaf.estimates.nutrition import MAX_ITEM_KCAL

MEAL_FRAGMENTS = (
    *("0", "2", "1/2", "1,5", "999999", "-", "a", "half", "dozen", "x", "each", "large", "2%"),
    *("g", "kcal", "cup", "slices", "can", "rashers", "(", ")", ",", ".", ":", "\n", "🍕", "寿司"),
    *("and", "with", "no", "or", "of", "made with", "at", "on", "diet", "dessert", "Zorblax"),
    *(
        "egg",
        "omelette",
        "water",
        "milk",
        "coffee",
        "sandwich",
        "smoothie",
        "pizza",
        "chips",
        "rye",
    ),
)
meal_texts = st.lists(st.sampled_from(MEAL_FRAGMENTS), max_size=25).map(" ".join)


def test_two_eggs_and_toast_have_their_usual_portions(parse_items):
    assert parse_items("two eggs and toast") == [("Egg", "2 large"), ("Toast", "1 slice")]


def test_nutrition_follows_from_the_grams(catalog):
    items = parse_meal("two eggs and toast", catalog).items
    assert sum(item.nutrition.kcal for item in items) == pytest.approx(224, abs=1)


def test_a_full_sentence_is_read(parse_items):
    text = (
        "I had 2 slices (56 g) of whole wheat toast topped with a tablespoon of peanut butter, "
        "along with a cup of 2% milk."
    )
    assert parse_items(text) == [
        ("Whole wheat toast", "56 g"),
        ("Peanut butter", "1 tbsp"),
        ("Reduced-fat milk (2%)", "1 cup"),
    ]


@pytest.mark.parametrize(
    "text",
    [
        "two eggs and toast",
        "a banana and a latte",
        "a bowl of oatmeal with banana",
        "2 slices of pepperoni pizza",
        "2 cup(s) spinach",
        "chicken curry with rice",
        "TEA, NO SUGAR",
    ],
)
def test_an_everyday_meal_is_exact(catalog, text):
    assert parse_meal(text, catalog).is_exact


@pytest.mark.parametrize(
    "text", ["", "toast and zorblax", "toast and 🍳", "burger without the bun"]
)
def test_a_meal_that_is_not_fully_accounted_for_is_inexact(catalog, text):
    assert not parse_meal(text, catalog).is_exact


@pytest.mark.parametrize(
    "text",
    ["40 g porridge", "100 g raw lamb", "3 bites of cake", "1 pizza", "burrito with mushrooms"],
)
def test_a_meal_with_a_guessed_amount_is_inexact(catalog, text):
    assert not parse_meal(text, catalog).is_exact


@pytest.mark.parametrize("text", ["nan's special", "read for an hour", "walked the dog", "asdfgh"])
def test_other_text_matches_no_food(catalog, text):
    assert parse_meal(text, catalog).foods == ()


def test_an_unknown_food_is_an_item_without_nutrition(catalog):
    _, unknown = parse_meal("toast and 寿司", catalog).items
    assert (unknown.name, unknown.nutrition) == ("寿司", None)


def test_an_implausible_amount_has_no_nutrition(catalog):
    assert parse_meal("1000 eggs", catalog).items[0].nutrition is None


def test_each_matched_food_is_listed_once(catalog):
    foods = parse_meal("an egg, toast and another egg", catalog).foods
    assert [food.name for food in foods] == ["Egg", "Toast"]


@settings(derandomize=True, database=None, deadline=None, max_examples=400)
@given(st.text(max_size=1000) | meal_texts)
def test_any_text_gives_valid_items(catalog, text):
    for item in parse_meal(text, catalog).items:
        assert 0 < len(item.name) <= 80
        assert len(item.quantity) <= 80
        if item.nutrition:
            values = (item.grams, *astuple(item.nutrition))
            assert all(math.isfinite(value) and value >= 0 for value in values)
            assert item.nutrition.kcal <= MAX_ITEM_KCAL
