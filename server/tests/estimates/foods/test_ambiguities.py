import pytest

from dayleaf.estimates.foods.meal_parser import parse_meal


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("steak and chips", "French fries"),
        ("a ham sandwich and chips", "Chips"),
        ("tea and a biscuit", "Digestive biscuit"),
    ],
)
def test_the_neighboring_food_selects_the_meaning(parse_names, text, expected):
    assert parse_names(text)[-1] == expected


def test_the_unit_selects_the_meaning(parse_names):
    assert parse_names("a pinch of pepper") == ["Black pepper"]


@pytest.mark.parametrize("text", ["chips", "lunch with Stella"])
def test_an_ambiguous_name_is_not_exact(catalog, text):
    assert not parse_meal(text, catalog).is_exact


@pytest.mark.parametrize(
    ("text", "expected"),
    [("40 g porridge", "Oats"), ("250 g porridge", "Porridge"), ("40 g cooked oatmeal", "Oatmeal")],
)
def test_a_small_weight_of_a_hot_cereal_is_dry(parse_names, text, expected):
    assert parse_names(text) == [expected]
