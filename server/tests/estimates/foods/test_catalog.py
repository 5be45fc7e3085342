import re
from collections import Counter

import pytest

from dayleaf.estimates.foods.ambiguities import DRY_FOOD_NAMES, OTHER_MEANINGS
from dayleaf.estimates.foods.catalog import read_foods
from dayleaf.estimates.foods.categories import Category
from dayleaf.estimates.foods.phrases import LINKS_BY_TOKENS
from dayleaf.estimates.foods.vocabulary import get_stem, get_stems, load_word_list

HEADER = "name,aliases,kcal,protein_g,carbs_g,fat_g,serving,count_measure,measures,base,source\n"
RECORD = r"(FNDDS \d{8}|SR28 \d{5}|Branded: .+)"


def test_no_two_foods_share_a_name_or_an_alias(catalog):
    names = Counter(
        get_stems(name) for food in catalog.foods for name in (food.name, *food.aliases)
    )
    assert [stems for stems, count in names.items() if count > 1] == []


def test_every_food_names_its_usda_records(catalog):
    source = re.compile(rf"{RECORD}|[\d.]+ g {RECORD}( \+ [\d.]+ g {RECORD})+")
    assert [food.name for food in catalog.foods if not source.fullmatch(food.source)] == []


def test_no_food_has_more_energy_than_its_macronutrients_supply(catalog):
    for food in catalog.foods:
        values = food.nutrition_per_100_g
        supplied_kcal = 4 * values.protein_g + 4 * values.carbs_g + 9 * values.fat_g
        has_alcohol = food.category is Category.ALCOHOL or food.name == "Vanilla"
        assert has_alcohol or values.kcal <= supplied_kcal * 1.15 + 20, food.name


def test_every_serving_has_a_plausible_size(catalog):
    for food in catalog.foods:
        assert 0 < food.serving_grams <= 700, food.name
        assert food.nutrition_per_100_g.kcal * food.serving_grams / 100 <= 1000, food.name


def test_every_name_and_alias_parses_as_its_own_food(catalog, parse_names):
    unreachable = [
        name
        for food in catalog.foods
        for name in (food.name, *food.aliases)
        if parse_names(name) != [food.name]
    ]
    assert unreachable == []


def test_every_reference_to_a_food_resolves(catalog):
    names = [
        *(food.base_name for food in catalog.foods if food.base_name),
        *(meaning.food_name for meaning in OTHER_MEANINGS.values()),
        *DRY_FOOD_NAMES,
        *DRY_FOOD_NAMES.values(),
        *load_word_list("flavored_products"),
        *load_word_list("generic_names"),
        *load_word_list("homonyms"),
    ]
    assert [name for name in names if catalog.find_food(name) is None] == []


def test_no_separator_can_be_corrected_as_a_typo(catalog):
    stems = {get_stem(token) for tokens in LINKS_BY_TOKENS for token in tokens if token.isalpha()}
    assert stems <= catalog.known_stems


def test_a_model_labelled_weight_is_read_like_any_other(tmp_path):
    path = tmp_path / "breads.csv"
    path.write_text(HEADER + "Rusk,,407,14,72,7,2 piece,piece,piece=~10,,SR28 18224\n")
    assert read_foods(path)[0].serving_grams == 20


def test_a_serving_without_a_weight_names_the_line(tmp_path):
    path = tmp_path / "breads.csv"
    path.write_text(HEADER + "Rusk,,407,14,72,7,2 slice,piece,piece=10,,SR28 18224\n")
    with pytest.raises(ValueError, match=r"breads\.csv, line 2: .* no weight for 'slice'"):
        read_foods(path)
