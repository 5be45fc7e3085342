from dataclasses import replace

import pytest

from dayleaf.estimates.foods.matching import match_foods
from dayleaf.estimates.foods.portions import resolve_portion
from dayleaf.estimates.foods.quantities import parse_quantity
from dayleaf.estimates.foods.words import read_words


@pytest.fixture
def resolve_text(catalog):
    """Resolve a phrase, with `measures` added to or replacing those of its food."""

    def resolve_from_text(text, **measures):
        quantity, words = parse_quantity(read_words(text, catalog))
        (match,) = match_foods(words, catalog).foods
        food = replace(match.food, measures={**match.food.measures, **measures})
        return resolve_portion(replace(match, food=food), quantity)

    return resolve_from_text


def test_a_weight_is_converted_to_grams(resolve_text):
    assert resolve_text("4 oz salmon").grams == pytest.approx(113.4)


def test_a_volume_uses_the_density_of_the_food(resolve_text):
    assert resolve_text("4 tbsp rice", cup=160).grams == pytest.approx(40)


def test_an_ounce_of_a_drink_is_a_fluid_ounce(resolve_text):
    assert resolve_text("8 oz milk", cup=244).grams == pytest.approx(244)


def test_a_count_without_a_unit_uses_the_count_measure(resolve_text):
    assert resolve_text("3 toast").label == "3 slices"


def test_a_size_uses_the_weight_of_that_size(resolve_text):
    assert resolve_text("a large banana", large=136).grams == 136


def test_a_size_without_a_weight_scales_the_unit(resolve_text):
    assert resolve_text("a small bowl of soup", bowl=300).grams == pytest.approx(210)


def test_an_uncounted_plural_is_two(resolve_text):
    assert resolve_text("cookies").label == "2 cookies"


def test_an_article_before_a_plural_name_is_a_serving(resolve_text):
    assert resolve_text("a large fries").label == "1 large"


def test_a_fraction_is_part_of_the_whole(resolve_text):
    assert resolve_text("half a pizza", whole=500).grams == 250


def test_a_high_count_of_a_loose_food_is_not_servings(resolve_text):
    assert resolve_text("10 broad beans").label == "10 pieces"


def test_a_large_number_without_a_unit_is_grams(resolve_text):
    assert resolve_text("200 rice").label == "200 g"


def test_stated_calories_set_the_weight(catalog, resolve_text):
    kcal_per_gram = catalog.find_food("almonds").nutrition_per_100_g.kcal / 100
    assert resolve_text("100 calorie pack of almonds").grams * kcal_per_gram == pytest.approx(100)


def test_a_unit_that_the_food_lacks_is_inexact(resolve_text):
    assert not resolve_text("a box of quinoa").is_exact


def test_an_implausible_count_of_a_singular_is_ounces(resolve_text):
    assert resolve_text("8 steak").label == "8 oz"


def test_pieces_of_a_large_fruit_are_bite_sized(resolve_text):
    assert resolve_text("6 pieces of mango").grams < resolve_text("1 mango").grams


def test_one_of_a_dish_of_small_pieces_is_a_serving(resolve_text):
    assert resolve_text("1 orange chicken").grams == resolve_text("orange chicken").grams


def test_one_of_a_plural_name_is_a_piece(resolve_text):
    assert resolve_text("1 almond").label == "1 piece"


def test_a_small_fraction_of_a_pie_is_part_of_the_whole_pie(resolve_text):
    assert resolve_text("1/8 apple pie").label == "1 slice"


def test_a_footlong_is_twice_a_sub(resolve_text):
    assert resolve_text("footlong turkey sub", sub=200).grams == 400


def test_a_fraction_before_a_longer_name_is_a_quantity(resolve_text):
    assert resolve_text("half chicken wrap").label == "0.5 wrap"


@pytest.mark.parametrize("text", ["2 glasses of wine (5 oz)", "5 oz wine x 2"])
def test_the_volume_of_one_drink_is_multiplied_by_the_count(resolve_text, text):
    assert resolve_text(text).label == "10 fl oz"


def test_a_shared_food_is_half(resolve_text):
    assert resolve_text("shared a pizza", whole=500).grams == 250
