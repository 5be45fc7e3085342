"""Step 1: turns text into the catalog's words, correcting typos."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz, process

from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.numbers import FRACTIONS, NUMBER_WORDS
from dayleaf.estimates.foods.tokens import tokenize
from dayleaf.estimates.foods.vocabulary import get_stem, replace_synonym

# "chiken" scores 92 against "chicken" and "avacado" 86, but "better" scores 83 against "butter".
MIN_TYPO_SCORE = 85
# A shorter word that resembles a food is usually another word, as "claim" is to "clam".
MIN_FUZZY_LENGTH = 6
MIN_SLIP_LENGTH = 5
MIN_JOINED_LENGTH = 7
MAX_JOINED_LENGTH = 40
MIN_PART_LENGTH = 3
CONJUNCTIONS = frozenset({"and", "with", "in", "on"})


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    """As typed; empty for the later parts of a typed word that became several."""
    token: str
    stem: str
    is_corrected: bool = False
    is_in_name: bool = False
    """Part of a longer name, so neither a separator nor a quantity: "half and half"."""


def read_words(text: str, catalog: FoodCatalog) -> list[Word]:
    typed_words = re.findall(r"[^\W\d_]+(?:['\u2019][^\W\d_]+)*", text)
    typed_spellings = {"".join(tokenize(typed)): typed for typed in typed_words}
    words = []
    for token in tokenize(text):
        corrected = correct_spelling(token, catalog)
        parts = [part for candidate in corrected for part in replace_synonym(candidate)]
        for index, part in enumerate(parts):
            typed = "" if index else typed_spellings.get(token, token)
            words.append(Word(typed, part, get_stem(part), is_corrected=corrected != [token]))
    return _mark_names(_remove_commas_in_names(_unwrap_remarks(words), catalog), catalog)


def correct_spelling(token: str, catalog: FoodCatalog) -> list[str]:
    """Return the known words that `token` was meant to be, or else `token` itself."""
    stem = get_stem(token)
    is_known = stem in catalog.known_stems or stem in NUMBER_WORDS
    if is_known or not token.isalpha() or not MIN_SLIP_LENGTH <= len(token) <= MAX_JOINED_LENGTH:
        return [token]
    for candidate in _generate_slip_corrections(token):
        if get_stem(candidate) in catalog.known_stems:
            return [candidate]
    candidates = catalog.get_stems_starting_with(stem[0]) if len(stem) >= MIN_FUZZY_LENGTH else ()
    closest = process.extractOne(stem, candidates, scorer=fuzz.ratio, score_cutoff=MIN_TYPO_SCORE)
    if closest:
        return [closest[0]]
    parts = _split_joined_words(token, catalog) if len(token) >= MIN_JOINED_LENGTH else []
    return parts if parts and catalog.find_food(parts[-1]) else [token]


def _generate_slip_corrections(token: str) -> Iterator[str]:
    """Undo swapped letters ("slcie"), and a missing or misplaced double ("coffe", "chesse")."""
    undoubled = re.sub(r"(.)\1", r"\1", token)
    for index in range(1, len(token) - 1):
        yield token[:index] + token[index + 1] + token[index] + token[index + 2 :]
    for letters in (token, undoubled):
        for index in range(1, len(letters)):
            yield letters[: index + 1] + letters[index:]


def _split_joined_words(token: str, catalog: FoodCatalog) -> list[str]:
    """Split "coconutmilk" into known words. The result is empty if no such split exists."""
    if get_stem(token) in catalog.known_stems:
        return [token]
    for index in range(len(token) - MIN_PART_LENGTH, MIN_PART_LENGTH - 1, -1):
        if get_stem(token[:index]) in catalog.known_stems and (
            rest := _split_joined_words(token[index:], catalog)
        ):
            return [token[:index], *rest]
    return []


def _unwrap_remarks(words: Sequence[Word]) -> list[Word]:
    """Remove the parentheses of "(56 g)" and "(black)", but keep those around a list."""
    removed_indexes: set[int] = set()
    open_index = None
    for index, word in enumerate(words):
        if word.token == "(":
            open_index = index
        elif word.token in (",", "and"):
            open_index = None
        elif word.token == ")" and open_index is not None:
            removed_indexes |= {open_index, index}
    return [word for index, word in enumerate(words) if index not in removed_indexes]


def _remove_commas_in_names(words: Sequence[Word], catalog: FoodCatalog) -> list[Word]:
    """Read "bacon, egg, and cheese biscuit" as the one name that it is."""
    indexes = [index for index, word in enumerate(words) if word.token != ","]
    stems = tuple(words[index].stem for index in indexes)
    name_indexes = {
        index
        for span in _find_names(stems, catalog)
        if "and" in stems[span.start + 2 : span.stop]
        for index in range(indexes[span[0]], indexes[span[-1]])
    }
    return [
        word for index, word in enumerate(words) if word.token != "," or index not in name_indexes
    ]


def _mark_names(words: Sequence[Word], catalog: FoodCatalog) -> list[Word]:
    stems = tuple(word.stem for word in words)
    spans = list(_find_names(stems, catalog))
    start_indexes = {span.start for span in spans}
    inner_indexes = {index for span in spans for index in span[1:]}
    name_indexes: set[int] = set()
    for span in spans:
        if CONJUNCTIONS.isdisjoint(stems[span.start : span.stop]):
            # "half chicken wrap" does not contain the name "half chicken".
            is_overlap = stems[span.start] in FRACTIONS and span[-1] in start_indexes
        else:  # Nor does "cream cheese and crackers" contain "cheese and crackers".
            is_overlap = span.start in inner_indexes
        if not is_overlap:
            name_indexes.update(span)
    return [
        replace(word, is_in_name=True) if index in name_indexes else word
        for index, word in enumerate(words)
    ]


def _find_names(stems: tuple[str, ...], catalog: FoodCatalog) -> Iterator[range]:
    """Yield the indexes of each term of several words, in the order of their first words."""
    for start, stem in enumerate(stems):
        for term in catalog.get_terms_starting_with(stem):
            end = start + len(term.stems)
            if end > start + 1 and stems[start:end] == term.stems:
                yield range(start, end)
