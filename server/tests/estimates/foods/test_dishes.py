import pytest


@pytest.mark.parametrize("text", ["coffee with oat milk", "tea, sugar, oat milk"])
def test_milk_after_a_hot_drink_is_a_splash(parse_items, text):
    assert parse_items(text)[-1] == ("Oat milk", "1 splash")


def test_a_stated_quantity_overrides_the_splash(parse_items):
    assert parse_items("coffee and a glass of milk")[-1] == ("Milk", "1 glass")


def test_a_topping_gets_its_topping_weight(parse_items):
    assert parse_items("yogurt with walnuts")[-1] == ("Walnuts", "14 g")


def test_a_topping_that_names_a_variant_selects_it(parse_names):
    assert parse_names("pizza with pepperoni") == ["Pepperoni pizza"]


@pytest.mark.parametrize("text", ["brie and bacon wrap", "wrap with brie and bacon"])
def test_a_generic_wrap_is_its_base_and_its_fillings(parse_names, text):
    assert parse_names(text) == ["Tortilla wrap", "Brie", "Bacon"]


def test_each_sandwich_gets_its_own_filling(parse_items):
    assert parse_items("2 brie sandwiches") == [("Sliced bread", "2 servings"), ("Brie", "42 g")]


def test_a_named_bread_replaces_the_base(parse_items):
    assert parse_items("sandwich with brie on rye") == [("Brie", "21 g"), ("Rye bread", "2 slices")]


def test_the_bread_of_a_named_sandwich_is_not_counted_twice(parse_names):
    assert parse_names("turkey sandwich on rye") == ["Turkey sandwich"]


def test_a_bread_beside_a_sandwich_is_kept(parse_names):
    assert parse_names("turkey sandwich with mustard and a croissant")[-1] == "Croissant"


def test_a_side_is_not_a_filling(parse_names):
    assert parse_names("a sandwich with an apple") == ["Sandwich", "Apple"]


def test_a_recipe_with_amounts_replaces_the_dish(parse_names):
    assert parse_names("a smoothie with a banana and 1 cup of milk") == ["Banana", "Milk"]


def test_ingredients_without_amounts_only_describe_the_dish(parse_names):
    assert parse_names("16 oz smoothie (spinach, banana)") == ["Smoothie"]


def test_a_list_explains_an_unknown_name(parse_names):
    assert parse_names("my usual: eggs and toast") == ["Egg", "Toast"]


def test_a_second_reference_to_a_dish_is_not_an_item(parse_names):
    assert parse_names("porridge. I put honey in the porridge") == ["Porridge", "Honey"]


def test_the_weight_of_a_dish_includes_its_fillings(parse_names):
    assert parse_names("200 g burrito with beans") == ["Burrito"]


def test_the_weight_of_an_ingredient_excludes_its_sides(parse_names):
    assert parse_names("200 g salmon with beans") == ["Salmon", "Beans"]


def test_the_bun_of_a_hot_dog_is_not_counted_twice(parse_names):
    assert parse_names("2 hot dogs with buns") == ["Hot dog"]


def test_the_measured_main_ingredient_replaces_the_dish(parse_names):
    assert parse_names("porridge made with 40 g oats and 200 ml milk") == ["Oats", "Milk"]


def test_two_slices_get_twice_the_spread(parse_items):
    assert parse_items("toast with jam")[-1] == ("Jam", "10 g")
    assert parse_items("2 slices of toast with jam")[-1] == ("Jam", "20 g")
