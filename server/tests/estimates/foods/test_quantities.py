import pytest

from dayleaf.estimates.foods.quantities import parse_quantity
from dayleaf.estimates.foods.words import read_words


@pytest.fixture
def read_amount(catalog):
    def read_from_text(text):
        quantity, _ = parse_quantity(read_words(text, catalog))
        return quantity.count, quantity.unit and quantity.unit.name

    return read_from_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2 tablespoons honey", (2, "tbsp")),
        ("8 fluid ounce milk", (8, "fl oz")),
        ("0,5 l juice", (0.5, "l")),
        ("a handful of almonds", (1, "handful")),
        ("half of a cup of rice", (0.5, "cup")),
        ("eggs x2", (2, None)),
    ],
)
def test_a_count_and_its_unit_are_read(read_amount, text, expected):
    assert read_amount(text) == expected


@pytest.mark.parametrize("text", ["2 slices 56 g of toast", "a medium roll weighing 56 grams"])
def test_a_weight_overrides_an_informal_quantity(read_amount, text):
    assert read_amount(text) == (56, "g")


@pytest.mark.parametrize("text", ["two 100 g yogurts", "2 x 100g yogurt", "2 yogurts 100 g each"])
def test_a_weight_per_piece_is_multiplied(read_amount, text):
    assert read_amount(text) == (200, "g")


@pytest.mark.parametrize(
    "text",
    ["2% milk", "three bean salad", "pound cake", "6 inch sub", "5 minute oats", "dr pepper zero"],
)
def test_a_number_or_unit_that_describes_the_food_is_no_quantity(read_amount, text):
    assert read_amount(text) == (None, None)


def test_an_uncounted_plural_unit_is_no_quantity(read_amount):
    assert read_amount("cucumber slices") == (None, None)


def test_a_size_is_read(catalog):
    quantity, _ = parse_quantity(read_words("2 big apples", catalog))
    assert quantity.size.name == "large"


def test_the_other_words_are_returned(catalog):
    _, words = parse_quantity(read_words("2 cups brown rice", catalog))
    assert [word.token for word in words] == ["brown", "rice"]


def test_an_uncounted_singular_unit_is_one(read_amount):
    assert read_amount("litre of milk") == (1, "l")


def test_a_count_overrides_its_container(read_amount):
    assert read_amount("a plate of 6 wings") == (6, None)


def test_a_unit_after_the_food_takes_the_earlier_count(read_amount):
    assert read_amount("3 tomato slices") == (3, "slice")
