import pytest

from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.estimates.foods.meal_parser import parse_meal


@pytest.fixture(scope="session")
def catalog():
    return load_catalog()


@pytest.fixture
def parse_items(catalog):
    """Parse a text into the (name, quantity) pairs that the user sees."""
    return lambda text: [(item.name, item.quantity) for item in parse_meal(text, catalog).items]


@pytest.fixture
def parse_names(parse_items):
    return lambda text: [name for name, _ in parse_items(text)]
