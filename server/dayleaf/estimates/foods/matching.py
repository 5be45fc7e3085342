"""Step 4: finds the foods that the words of a phrase name."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from dayleaf.estimates.foods.catalog import Food, FoodCatalog, Term
from dayleaf.estimates.foods.categories import INGREDIENTS, Category
from dayleaf.estimates.foods.vocabulary import get_stems, load_word_list
from dayleaf.estimates.foods.words import Word

MAX_GAP_LENGTH = 2
MAX_UNKNOWN_WORDS_PER_FOOD_WORD = 2
GENERIC_NAMES = frozenset(get_stems(name) for name in load_word_list("generic_names"))
SUGAR_FREE_QUALIFIERS = frozenset(map(get_stems, ("diet", "zero", "zero sugar", "sugar free")))
MAX_SUGAR_FREE_KCAL = 10
NON_NOUN_SUFFIXES = ("ed", "ly")
WEIGHED_COOKED = frozenset({Category.GRAINS, Category.MEATS, Category.SEAFOOD})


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

    def encloses(self, other: "Occurrence") -> bool:
        return self.indexes[0] < other.indexes[0] < self.indexes[-1]


@dataclass(frozen=True, slots=True)
class FoodMatch:
    food: Food
    term: Term
    is_typed_plural: bool


@dataclass(frozen=True, slots=True)
class PhraseMatch:
    foods: tuple[FoodMatch, ...]
    has_unknown_words: bool
    ends_with_food: bool = False
    is_exact: bool = False
    """Whether the words are fillers and at most one food's name, as spelled and in order."""


def match_foods(words: Sequence[Word], catalog: FoodCatalog) -> PhraseMatch:
    """Match `words`, which hold no quantity. A doubtful match gives no food at all."""
    occurrences = _select_occurrences([word.stem for word in words], catalog)
    known_indexes = {index for occurrence in occurrences for index in occurrence.indexes}
    unmatched_indexes = set(range(len(words))) - known_indexes
    # The number in "93% lean" or "6 inch" qualifies a food; it cannot be another one.
    unknown_indexes = {index for index in unmatched_indexes if not words[index].token[0].isdigit()}
    if _is_doubtful(words, occurrences, unknown_indexes):
        return PhraseMatch((), has_unknown_words=True)

    food_occurrences = [item for item in occurrences if item.term.food]
    # The avocado of "turkey avocado sandwich" only describes the name around it.
    inner_occurrences = [
        item for item in food_occurrences if any(other.encloses(item) for other in food_occurrences)
    ]
    foods = _remove_generic_names(
        FoodMatch(item.term.food, item.term, words[item.indexes[-1]].text.endswith(("s", "S")))
        for item in food_occurrences
        if item.term.food and item not in inner_occurrences
    )
    if any(item.term.stems in SUGAR_FREE_QUALIFIERS for item in occurrences):
        foods = [_replace_sugary_drink(match, catalog) for match in foods]
    is_exact = (
        not unmatched_indexes
        and len(foods) + len(inner_occurrences) <= 1
        and not any(word.is_corrected for word in words)
        and all(item.is_in_order for item in occurrences)
        and all(item.term.food or item.term.is_filler for item in occurrences)
        and not _is_cooked_for_raw(occurrences, foods)
    )
    ends_with_food = any(len(words) - 1 in item.indexes for item in food_occurrences)
    return PhraseMatch(tuple(foods), bool(unknown_indexes), ends_with_food, is_exact)


def _select_occurrences(stems: Sequence[str], catalog: FoodCatalog) -> list[Occurrence]:
    """Choose terms that don't overlap, longest first, and return them in text order."""
    present_stems = frozenset(stems)
    candidates = [
        occurrence
        for index, stem in enumerate(stems)
        for term in catalog.get_terms_starting_with(stem)
        if present_stems.issuperset(term.stems) and (occurrence := _locate_term(term, stems, index))
    ]
    # English puts the main noun last, so "sweet potato chips" are chips rather than potatoes.
    candidates.sort(
        key=lambda item: (
            len(item.indexes),
            item.is_in_order,
            -item.gap_length,
            item.term.food is not None,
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


def _is_doubtful(
    words: Sequence[Word], occurrences: Sequence[Occurrence], unknown_indexes: set[int]
) -> bool:
    foods = [(item.term.food, item.indexes) for item in occurrences if item.term.food]
    food_word_count = sum(len(indexes) for _, indexes in foods)
    # A capitalized unknown word is probably part of a brand, which says nothing against the food.
    unknown_count = sum(not words[index].text.istitle() for index in unknown_indexes)
    if unknown_count > food_word_count * MAX_UNKNOWN_WORDS_PER_FOOD_WORD:
        return True
    # An unknown word after a lone ingredient is probably the dish: "apple pandowdy" is no apple.
    if len(foods) != 1 or foods[0][0].category not in INGREDIENTS:
        return False
    next_index = max(foods[0][1]) + 1
    return next_index in unknown_indexes and not words[next_index].token.endswith(NON_NOUN_SUFFIXES)


def _is_cooked_for_raw(occurrences: Sequence[Occurrence], foods: Sequence[FoodMatch]) -> bool:
    """Whether the text says "raw" of a food whose values are for its cooked weight."""
    is_raw = any(item.term.stems == ("raw",) for item in occurrences)
    return is_raw and any(match.food.category in WEIGHED_COOKED for match in foods)


def _replace_sugary_drink(match: FoodMatch, catalog: FoodCatalog) -> FoodMatch:
    """Keep "diet" from being ignored for a drink that has no diet row of its own."""
    nutrition = match.food.nutrition_per_100_g
    is_sugary = nutrition.kcal > MAX_SUGAR_FREE_KCAL and nutrition.protein_g < 1
    replacement = catalog.find_food("Sugar-free drink")
    if replacement and is_sugary and match.food.category is Category.DRINKS:
        return replace(match, food=replacement)
    return match


def _remove_generic_names(matches: Iterable[FoodMatch]) -> list[FoodMatch]:
    """Remove a name that only repeats or classifies its neighbor: "penne pasta", "wine merlot"."""
    kept: list[FoodMatch] = []
    for match in matches:
        if kept and _is_generic_for(match, kept[-1]):
            continue
        if kept and _is_generic_for(kept[-1], match):
            kept.pop()
        kept.append(match)
    return kept


def _is_generic_for(match: FoodMatch, other: FoodMatch) -> bool:
    if match.food is other.food or set(match.term.stems) < set(other.term.stems):
        return True
    return match.food.category is other.food.category and match.term.stems in GENERIC_NAMES
