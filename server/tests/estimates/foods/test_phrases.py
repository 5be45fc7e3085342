import pytest

from dayleaf.estimates.foods.phrases import Link, split_phrases
from dayleaf.estimates.foods.words import read_words


@pytest.fixture
def read_phrases(catalog):
    return lambda text: split_phrases(read_words(text, catalog), catalog)


@pytest.fixture
def split_text(read_phrases):
    return lambda text: [
        " ".join(word.token for word in phrase.words) for phrase in read_phrases(text)
    ]


def test_commas_and_conjunctions_separate_phrases(split_text):
    assert split_text("eggs, bacon and toast with jam") == ["eggs", "bacon", "toast", "jam"]


@pytest.mark.parametrize("name", ["mac and cheese", "half and half", "pasta with tomato sauce"])
def test_a_separator_inside_a_name_is_kept(split_text, name):
    assert split_text(name) == [name]


def test_the_earlier_of_two_overlapping_names_wins(split_text):
    assert split_text("cream cheese and crackers") == ["cream cheese", "crackers"]


def test_a_separator_inside_a_number_is_kept(split_text):
    assert split_text("one and a half bagels") == ["one and a half bagels"]


def test_two_ingredients_of_one_dish_stay_together(split_text):
    assert split_text("kale and mango smoothie") == ["kale mango smoothie"]


def test_a_leading_quantity_starts_a_phrase(split_text):
    assert split_text("2 eggs 1 bagel") == ["2 eggs", "1 bagel"]


def test_a_trailing_quantity_ends_a_phrase(split_text):
    assert split_text("salmon 200g quinoa 150g") == ["salmon 200 g", "quinoa 150 g"]


@pytest.mark.parametrize("text", ["rice, 150 g", "rice (150 g)", "rice: 150 g"])
def test_a_quantity_after_punctuation_stays_with_its_food(split_text, text):
    assert split_text(text) == ["rice 150 g"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("toast with jam", Link.WITH),
        ("soup made from leeks", Link.MADE_OF),
        ("tea with no sugar", Link.WITHOUT),
        ("tea at the station", Link.CONTEXT),
        ("tea with Sarah", Link.CONTEXT),
        ("tea with Tom", Link.CONTEXT),
    ],
)
def test_the_separator_sets_the_link(read_phrases, text, expected):
    assert read_phrases(text)[-1].link is expected


def test_two_adjectives_stay_with_their_quantity(split_text):
    assert split_text("1 oz roasted and salted peanuts") == ["1 oz roasted salted peanuts"]


def test_a_dish_that_ends_in_an_ingredient_is_not_part_of_the_next(split_text):
    assert split_text("grilled cheese and tomato soup") == ["grilled cheese", "tomato soup"]


def test_commas_inside_a_name_separate_nothing(split_text):
    assert split_text("bacon, egg, and cheese biscuit") == ["bacon egg and cheese biscuit"]
