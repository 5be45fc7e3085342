import pytest

from dayleaf.estimates.foods.numbers import read_number
from dayleaf.estimates.foods.tokens import tokenize


def read_value(text):
    number = read_number(tokenize(text), 0)
    return number and number.value


@pytest.mark.parametrize(("text", "expected"), [("2", 2), ("1.5", 1.5), (".5", 0.5), ("3/4", 0.75)])
def test_numerals_are_read(text, expected):
    assert read_value(text) == expected


@pytest.mark.parametrize(("text", "expected"), [("62,5", 62.5), ("1,25", 1.25), ("0,330", 0.33)])
def test_a_decimal_comma_is_a_decimal_point(text, expected):
    assert read_value(text) == expected


@pytest.mark.parametrize(("text", "expected"), [("1,000", 1000), ("12,500.5", 12500.5)])
def test_a_comma_before_three_digits_separates_thousands(text, expected):
    assert read_value(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Two", 2),
        ("twenty-five", 25),
        ("two hundred and fifty", 250),
        ("a couple", 2),
        ("half a dozen", 6),
        ("three quarters", 0.75),
        ("one half", 0.5),
    ],
)
def test_number_words_are_read(text, expected):
    assert read_value(text) == expected


@pytest.mark.parametrize("text", ["1 1/2", "1½", "1-1/2", "one and a half", "1 and half"])
def test_a_fraction_is_added_to_the_whole_number(text):
    assert read_value(text) == 1.5


@pytest.mark.parametrize("text", ["2-3", "2 \N{EN DASH} 3", "two or three", "2 to 3"])
def test_a_range_gives_its_midpoint(text):
    assert read_value(text) == 2.5


@pytest.mark.parametrize("text", ["", "a banana", "2%", "1/0", "9" * 400])
def test_other_text_is_not_a_number(text):
    assert read_value(text) is None


def test_the_end_index_follows_the_number():
    assert read_number(["ran", "two", "and", "a", "half", "miles"], 1).end_index == 5
