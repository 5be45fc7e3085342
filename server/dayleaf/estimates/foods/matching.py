"""Step 4: finds the foods that the words of a phrase name."""

from collections.abc import Sequence
from dataclasses import dataclass

from dayleaf.estimates.foods.catalog import Food, FoodCatalog, Term
from dayleaf.estimates.foods.categories import (
    BEVERAGES,
    FLAVORED_PRODUCTS,
    FLAVORS,
    INGREDIENTS,
    MIXED_DISHES,
    Category,
)
from dayleaf.estimates.foods.vocabulary import get_stems, load_word_list
from dayleaf.estimates.foods.words import Word

MAX_GAP_LENGTH = 2
MAX_UNKNOWN_WORDS_PER_FOOD_WORD = 2
GENERIC_NAMES = frozenset(get_stems(name) for name in load_word_list("generic_names"))


@dataclass(frozen=True, slots=True)
class Occurrence:
    term: Term
    indexes: tuple[int, ...]
    """Index in the phrase of each of the term's stems."""

    @property
    def is_in_order(self) -> bool:
        return list(self.indexes) == sorted(self.indexes)

    @property
    def gap_length(self) -> int:
        return max(self.indexes) - min(self.indexes) + 1 - len(self.indexes)


@dataclass(frozen=True, slots=True)
class FoodMatch:
    food: Food
    stems: tuple[str, ...]
    is_plural: bool
    """Whether the text has the plural of a singular name."""


@dataclass(frozen=True, slots=True)
class PhraseMatch:
    foods: tuple[FoodMatch, ...]
    is_exact: bool
    """Whether each word is a filler or part of a food's name, as spelled and in order."""


def match_foods(words: Sequence[Word], catalog: FoodCatalog) -> PhraseMatch:
    """Match `words`, which hold no quantity. A doubtful match gives no food at all."""
    occurrences = _select_occurrences([word.stem for word in words], catalog)
    known_indexes = {index for occurrence in occurrences for index in occurrence.indexes}
    unknown_indexes = set(range(len(words))) - known_indexes
    if _is_doubtful(occurrences, unknown_indexes):
        return PhraseMatch((), is_exact=False)

    matches = [
        FoodMatch(occurrence.term.food, occurrence.term.stems, _is_plural(occurrence, words))
        for occurrence in occurrences
        if occurrence.term.food
    ]
    foods = _remove_modifiers(_remove_generic_names(matches))
    is_exact = (
        not unknown_indexes
        and len(_remove_generic_names(matches)) <= 1
        and not any(word.is_corrected for word in words)
        and all(
            item.is_in_order and (item.term.food or item.term.is_filler) for item in occurrences
        )
    )
    return PhraseMatch(tuple(foods), is_exact)


def _select_occurrences(stems: Sequence[str], catalog: FoodCatalog) -> list[Occurrence]:
    """Choose terms that don't overlap, longest first, and return them in text order."""
    candidates = [
        occurrence
        for index, stem in enumerate(stems)
        for term in catalog.get_terms_starting_with(stem)
        if (occurrence := _locate_term(term, stems, index))
    ]
    # English puts the main noun last, so "sweet potato chips" are chips rather than potatoes.
    candidates.sort(
        key=lambda item: (
            len(item.indexes),
            item.is_in_order,
            -item.gap_length,
            max(item.indexes),
        ),
        reverse=True,
    )
    selected = []
    used_indexes: set[int] = set()
    for candidate in candidates:
        if used_indexes.isdisjoint(candidate.indexes):
            selected.append(candidate)
            used_indexes.update(candidate.indexes)
    return sorted(selected, key=lambda item: max(item.indexes))


def _locate_term(term: Term, stems: Sequence[str], first_index: int) -> Occurrence | None:
    """Locate `term` around `first_index`. A food's words may have a gap or another order."""
    reach = len(term.stems) + MAX_GAP_LENGTH
    nearby_indexes = [
        *range(first_index + 1, min(first_index + reach, len(stems))),
        *range(first_index - 1, max(first_index - reach, -1), -1),
    ]
    indexes = [first_index]
    for stem in term.stems[1:]:
        index = next((i for i in nearby_indexes if stems[i] == stem and i not in indexes), None)
        if index is None:
            return None
        indexes.append(index)
    occurrence = Occurrence(term, tuple(indexes))
    if term.food is None:
        return occurrence if occurrence.is_in_order and not occurrence.gap_length else None
    max_gap_length = MAX_GAP_LENGTH if occurrence.is_in_order else 0
    return occurrence if occurrence.gap_length <= max_gap_length else None


def _is_doubtful(occurrences: Sequence[Occurrence], unknown_indexes: set[int]) -> bool:
    foods = [(item.term.food, item.indexes) for item in occurrences if item.term.food]
    food_word_count = sum(len(indexes) for _, indexes in foods)
    if len(unknown_indexes) > food_word_count * MAX_UNKNOWN_WORDS_PER_FOOD_WORD:
        return True
    # An unknown word after a lone ingredient is probably the dish: "apple pandowdy" is no apple.
    if len(foods) == 1:
        food, indexes = foods[0]
        return food.category in INGREDIENTS and max(indexes) + 1 in unknown_indexes
    return False


def _is_plural(occurrence: Occurrence, words: Sequence[Word]) -> bool:
    last_word = words[occurrence.indexes[-1]]
    return last_word.text.lower().endswith("s") and not occurrence.term.is_plural


def _remove_generic_names(matches: Sequence[FoodMatch]) -> list[FoodMatch]:
    """Remove a name that only repeats or classifies its neighbor: "penne pasta", "wine merlot"."""
    kept: list[FoodMatch] = []
    for match in matches:
        if not kept or kept[-1].food.category is not match.food.category:
            kept.append(match)
        elif kept[-1].stems in GENERIC_NAMES:
            kept[-1] = match
        elif match.stems not in GENERIC_NAMES and match.food is not kept[-1].food:
            kept.append(match)
    return kept


def _remove_modifiers(matches: Sequence[FoodMatch]) -> list[FoodMatch]:
    """Keep the risotto of "lemon risotto", but both foods of "rice broccoli"."""
    kept: list[FoodMatch] = []
    for match in reversed(matches):
        if not kept or not _is_modifier(match.food, kept[0].food):
            kept.insert(0, match)
    return kept


def _is_modifier(food: Food, head: Food) -> bool:
    if food.category is Category.SEASONINGS:
        return True
    if head.base_name:  # The fillings of a "brie sandwich" become items of their own.
        return False
    if head.category in MIXED_DISHES or head.category is Category.SMOOTHIES:
        return food.category not in BEVERAGES or head.category in BEVERAGES
    if head.category in FLAVORED_PRODUCTS:
        return food.category in FLAVORS or food.category is head.category
    return False
