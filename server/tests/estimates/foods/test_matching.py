import pytest

from dayleaf.estimates.foods.matching import match_foods
from dayleaf.estimates.foods.words import read_words


@pytest.fixture
def match_text(catalog):
    return lambda text: match_foods(read_words(text, catalog), catalog)


@pytest.fixture
def match_names(match_text):
    return lambda text: [match.food.name for match in match_text(text).foods]


def test_the_longest_name_wins(match_names):
    assert match_names("peanut butter cookie") == ["Peanut butter cookie"]


def test_word_order_tells_two_names_apart(match_names):
    assert match_names("milk chocolate") != match_names("chocolate milk")


def test_a_name_matches_in_another_order(match_names):
    assert match_names("soup lentil") == ["Lentil soup"]


def test_a_name_matches_around_a_filler(match_names):
    assert match_names("skim organic milk") == ["Skim milk"]


def test_a_generic_name_beside_a_specific_one_is_no_second_food(match_names):
    assert match_names("cheddar cheese") == ["Cheddar"]


@pytest.mark.parametrize("text", ["pizza hut", "sugar free"])
def test_a_food_word_inside_another_term_is_no_food(match_names, text):
    assert match_names(text) == []


def test_a_diet_drink_is_not_the_sugary_one(match_names):
    assert match_names("diet ginger beer") == ["Sugar-free drink"]


def test_an_unknown_word_before_a_food_is_tolerated(match_names):
    assert match_names("zorblax yogurt") == ["Yogurt"]


def test_an_unknown_word_after_an_ingredient_rejects_the_match(match_names):
    assert match_names("apple pandowdy") == []


def test_a_food_among_many_unknown_words_is_rejected(match_names):
    assert match_names("fixing grandpa broken antique toast") == []


def test_a_name_with_fillers_is_exact(match_text):
    assert match_text("some fresh strawberries").is_exact


@pytest.mark.parametrize("text", ["avacado", "zorblax yogurt", "candied banana", "rice broccoli"])
def test_any_guess_makes_the_match_inexact(match_text, text):
    assert not match_text(text).is_exact


def test_a_counting_noun_before_the_full_name_is_no_second_food(match_names):
    assert match_names("eggs scrambled eggs") == ["Scrambled eggs"]


def test_a_percentage_after_an_ingredient_keeps_the_match(match_names):
    assert match_names("ground turkey 93% lean") == ["Ground turkey"]


def test_a_food_inside_a_longer_name_is_no_second_food(match_names):
    assert match_names("fat free salad dressing") == ["Fat-free dressing"]


def test_a_participle_after_an_ingredient_keeps_the_match(match_names):
    assert match_names("carrots julienned") == ["Carrot"]


def test_a_long_capitalized_brand_keeps_the_match(match_names):
    assert match_names("Zorblax Quux Frobnitz granola") == ["Granola"]
