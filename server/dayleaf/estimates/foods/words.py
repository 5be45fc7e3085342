"""Step 1: turns text into the catalog's words, correcting typos."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz, process

from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.numbers import NUMBER_WORDS
from dayleaf.estimates.foods.tokens import tokenize
from dayleaf.estimates.foods.vocabulary import get_stem, replace_synonym

# "coffe" scores 91 against "coffee" and "avacado" 86, but "better" scores 83 against "butter".
MIN_TYPO_SCORE = 85
MIN_TYPO_LENGTH = 5
MIN_JOINED_LENGTH = 7
MAX_JOINED_LENGTH = 40
MIN_PART_LENGTH = 3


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
    return _mark_names(words, catalog)


def correct_spelling(token: str, catalog: FoodCatalog) -> list[str]:
    """Return the known words that `token` was meant to be, or else `token` itself."""
    stem = get_stem(token)
    is_known = stem in catalog.known_stems or stem in NUMBER_WORDS
    if is_known or not token.isalpha() or len(token) < MIN_TYPO_LENGTH:
        return [token]
    for index in range(1, len(token) - 1):
        transposed = token[:index] + token[index + 1] + token[index] + token[index + 2 :]
        if get_stem(transposed) in catalog.known_stems:
            return [transposed]
    candidates = catalog.get_stems_starting_with(stem[0])
    closest = process.extractOne(stem, candidates, scorer=fuzz.ratio, score_cutoff=MIN_TYPO_SCORE)
    if closest:
        return [closest[0]]
    if MIN_JOINED_LENGTH <= len(token) <= MAX_JOINED_LENGTH:
        return _split_joined_words(token, catalog) or [token]
    return [token]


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


def _mark_names(words: Sequence[Word], catalog: FoodCatalog) -> list[Word]:
    stems = tuple(word.stem for word in words)
    name_indexes = {
        start + offset
        for start, stem in enumerate(stems)
        for term in catalog.get_terms_starting_with(stem)
        if len(term.stems) > 1 and stems[start : start + len(term.stems)] == term.stems
        for offset in range(len(term.stems))
    }
    return [
        replace(word, is_in_name=True) if index in name_indexes else word
        for index, word in enumerate(words)
    ]
