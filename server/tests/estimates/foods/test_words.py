import pytest

from dayleaf.estimates.foods.vocabulary import get_stem
from dayleaf.estimates.foods.words import correct_spelling, read_words


@pytest.mark.parametrize(
    ("singular", "plural"),
    [("berry", "berries"), ("cookie", "cookies"), ("tomato", "tomatoes"), ("glass", "glasses")],
)
def test_a_singular_and_its_plural_share_a_stem(singular, plural):
    assert get_stem(singular) == get_stem(plural)


@pytest.mark.parametrize(
    ("typo", "expected"),
    [("avacado", "avocado"), ("chiken", "chicken"), ("slcie", "slice"), ("coffe", "coffee")],
)
def test_a_typo_is_corrected(catalog, typo, expected):
    assert correct_spelling(typo, catalog) == [expected]


@pytest.mark.parametrize("word", ["better", "claim", "salon", "writing", "football"])
def test_a_word_that_resembles_a_food_is_not_corrected(catalog, word):
    assert correct_spelling(word, catalog) == [word]


def test_joined_words_are_split(catalog):
    assert correct_spelling("chickensoup", catalog) == ["chicken", "soup"]


def test_a_british_word_becomes_the_catalog_word(catalog):
    assert [word.token for word in read_words("wholemeal pitta", catalog)] == [
        "whole",
        "wheat",
        "pita",
    ]


def test_a_word_keeps_its_typed_spelling(catalog):
    assert [word.text for word in read_words("Nan's Käse", catalog)] == ["Nan's", "Käse"]
