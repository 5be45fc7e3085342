import pytest


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1 Muffin, blueberry", "Blueberry muffin"), ("1 tbsp Oil, olive", "Olive oil")],
)
def test_an_inverted_name_is_one_food(parse_names, text, expected):
    assert parse_names(text) == [expected]


def test_a_descriptor_that_is_no_food_needs_no_quantity(parse_names):
    assert parse_names("Cheese, cottage") == ["Cottage cheese"]


def test_a_food_after_the_name_of_its_category_is_the_same_item(parse_items):
    assert parse_items("2 oz Cheese, cheddar") == [("Cheddar", "2 oz")]


def test_a_flavor_after_a_product_is_not_an_item(parse_names):
    assert parse_names("1 Clif Bar, peanut butter") == ["Clif Bar"]


@pytest.mark.parametrize(
    "text",
    [
        "pizza, pepperoni",
        "1 muffin, banana",
        "1 yogurt, blueberries",
        "2 cups salad, chicken",
        "1 cup soup, 1 tomato",
    ],
)
def test_a_list_stays_a_list(parse_names, text):
    assert len(parse_names(text)) == 2
