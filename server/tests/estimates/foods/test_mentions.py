import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [("lemon risotto", "Risotto"), ("apricot yogurt", "Yogurt"), ("8 ranch wings", "Chicken wing")],
)
def test_a_flavor_is_not_an_item(parse_names, text, expected):
    assert parse_names(text) == [expected]


def test_ingredients_without_separators_are_a_list(parse_names):
    assert parse_names("salmon quinoa broccoli") == ["Salmon", "Quinoa", "Broccoli"]


def test_a_topping_before_a_bread_is_an_item(parse_names):
    assert parse_names("a cream cheese bagel") == ["Bagel", "Cream cheese"]


@pytest.mark.parametrize("text", ["coffee no sugar", "coffee without milk or sugar"])
def test_an_excluded_food_is_not_an_item(parse_names, text):
    assert parse_names(text) == ["Coffee"]


def test_a_food_after_an_exclusion_is_kept(parse_names):
    assert parse_names("coffee no sugar and toast") == ["Coffee", "Toast"]


def test_a_place_is_not_an_item(parse_names):
    assert parse_names("a scone at the tea rooms") == ["Scone"]


def test_an_unknown_food_keeps_the_typed_words(parse_items):
    assert parse_items("I had 2 bowls of nan's special") == [("Nan's special", "2 bowls")]


def test_a_vague_word_for_food_is_an_unknown_item(parse_names):
    assert parse_names("pizza and dessert") == ["Pizza", "Dessert"]


def test_a_unit_can_stand_for_its_food(parse_items):
    assert parse_items("2 rashers") == [("Bacon", "2 slices")]


def test_a_quantity_measures_the_last_of_several_ingredients(parse_items):
    assert parse_items("1 oz sriracha cashews") == [("Cashews", "1 oz")]


def test_a_bar_named_by_its_flavors_is_a_snack_bar(parse_names):
    assert parse_names("coconut almond bar") == ["Snack bar"]


@pytest.mark.parametrize("text", ["a beer at a bar", "a beer in a bar"])
def test_a_bar_that_is_a_place_is_not_an_item(parse_names, text):
    assert parse_names(text) == ["Beer"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1 Larabar apple pie", "Lärabar"), ("Lean Cuisine chicken alfredo", "Light frozen meal")],
)
def test_a_food_after_a_product_name_is_its_flavor(parse_names, text, expected):
    assert parse_names(text) == [expected]
