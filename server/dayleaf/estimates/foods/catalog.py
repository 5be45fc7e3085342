"""The table of foods in data/foods/, indexed by the words that name them."""

import csv
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from dayleaf.estimates.foods.categories import Category
from dayleaf.estimates.foods.units import SIZES_BY_STEMS, UNITS_BY_STEMS
from dayleaf.estimates.foods.vocabulary import (
    DATA_DIRECTORY,
    get_stems,
    load_synonyms,
    load_word_list,
)
from dayleaf.estimates.nutrition import Nutrition


@dataclass(frozen=True, slots=True, eq=False)
class Food:
    name: str
    aliases: tuple[str, ...]
    category: Category
    nutrition_per_100_g: Nutrition
    measures: Mapping[str, float]
    """Grams of one cup, slice, large and so on."""
    serving_count: float
    serving_measure: str
    count_measure: str
    """The measure that a number without a unit counts: "2 toast" is 2 slices."""
    base_name: str
    """The food that is left when the text lists the fillings, such as a sandwich's bread."""
    source: str

    @property
    def serving_grams(self) -> float:
        return self.serving_count * self.measures[self.serving_measure]


@dataclass(frozen=True, slots=True)
class Term:
    """A name of `food`, or words such as "sugar free" that are known not to be a food."""

    stems: tuple[str, ...]
    food: Food | None = None
    is_plural: bool = False
    is_filler: bool = False


class FoodCatalog:
    def __init__(self, foods: Iterable[Food]) -> None:
        self.foods = tuple(foods)
        food_terms = [
            Term(get_stems(name), food, is_plural=name.endswith("s"))
            for food in self.foods
            for name in (food.name, *food.aliases)
        ]
        qualifiers = [Term(get_stems(text)) for text in load_word_list("qualifiers")]
        brands = [Term(get_stems(text)) for text in load_word_list("brands")]
        fillers = [Term(get_stems(text), is_filler=True) for text in load_word_list("fillers")]

        self._terms = {term.stems: term for term in (*brands, *qualifiers, *fillers, *food_terms)}
        self._terms_by_first_stem: dict[str, list[Term]] = defaultdict(list)
        for term in self._terms.values():
            self._terms_by_first_stem[term.stems[0]].append(term)
        lookalikes = map(get_stems, load_word_list("lookalikes"))
        self.known_stems = frozenset(load_synonyms()).union(
            *self._terms, *UNITS_BY_STEMS, *SIZES_BY_STEMS, *lookalikes
        )
        self._stems_by_initial: dict[str, list[str]] = defaultdict(list)
        for stem in sorted(self.known_stems):
            self._stems_by_initial[stem[0]].append(stem)

    def find_term(self, stems: Iterable[str]) -> Term | None:
        return self._terms.get(tuple(stems))

    def find_food(self, name: str) -> Food | None:
        """Return the food that has `name` as its name or as an alias."""
        term = self.find_term(get_stems(name))
        return term.food if term else None

    def get_terms_starting_with(self, stem: str) -> Sequence[Term]:
        return self._terms_by_first_stem.get(stem, ())

    def get_stems_starting_with(self, letter: str) -> Sequence[str]:
        return self._stems_by_initial.get(letter, ())


@cache
def load_catalog() -> FoodCatalog:
    """Load the catalog, once per process."""
    paths = sorted((DATA_DIRECTORY / "foods").glob("*.csv"))
    return FoodCatalog(food for path in paths for food in read_foods(path))


def read_foods(path: Path) -> list[Food]:
    """Read the foods of the category that the stem of `path` names."""
    category = Category(path.stem)
    with path.open(encoding="utf-8", newline="") as file:
        reader = csv.DictReader(file, restval="")
        try:
            return [_parse_food(row, category) for row in reader]
        except ValueError as error:
            raise ValueError(f"{path.name}, line {reader.line_num}: {error}") from error


def _parse_food(row: Mapping[str, str], category: Category) -> Food:
    pairs = (measure.split("=") for measure in row["measures"].split())
    # A tilde marks a model-labelled weight.
    measures = {measure: float(grams.removeprefix("~")) for measure, grams in pairs}
    serving_count, serving_measure = row["serving"].split()
    for measure in (serving_measure, row["count_measure"]):
        if measure not in measures:
            raise ValueError(f"measures has no weight for {measure!r}")
    return Food(
        name=row["name"],
        aliases=tuple(row["aliases"].split("|")) if row["aliases"] else (),
        category=category,
        nutrition_per_100_g=Nutrition(
            float(row["kcal"]), float(row["protein_g"]), float(row["carbs_g"]), float(row["fat_g"])
        ),
        measures=measures,
        serving_count=float(serving_count),
        serving_measure=serving_measure,
        count_measure=row["count_measure"],
        base_name=row["base"],
        source=row["source"],
    )
