"""Separates the parts of a text such as "ran 5k, then ate a banana".

An entry has one kind. Such a text counts as food, and each activity stays visible as an item
without an estimate, so that neither part is dropped silently.
"""

import re
from typing import NamedTuple

from dayleaf.estimates.activities.keywords import find_keywords
from dayleaf.estimates.estimator import EntryKind
from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.meal_parser import parse_meal
from dayleaf.estimates.foods.tokens import tokenize
from dayleaf.estimates.kind_detection import (
    EATING_VERBS,
    contains_food,
    detect_kind,
    strip_context_clauses,
)

_CLAUSE_SEPARATOR = re.compile(
    r"([,.](?!\d)|[;!\n&+]|\b(?:and|then|plus|with(?= an? )|followed by)\b"
    rf"|(?=\b(?:{'|'.join(EATING_VERBS)})\b))",
    re.IGNORECASE,
)
# In "walked to the shop for milk and bread" nothing is eaten.
_ERRAND_WORDS = {"buy", "bought", "shop", "shops", "shopping", "store", "market", "picked"}
# Beside another activity, these foods name an exercise, a muscle or a dance.
_EXERCISE_WORDS = {"dips", "hams", "salsa", "thighs"}


class MixedEntry(NamedTuple):
    meal_text: str
    activity_texts: list[str]


def split_mixed_entry(text: str, catalog: FoodCatalog) -> MixedEntry | None:
    """Return None unless one clause of `text` is an activity or leisure and another is a meal."""
    parts = _CLAUSE_SEPARATOR.split(strip_context_clauses(text, catalog))
    activity_parts = [part for part in parts if _is_activity(part, catalog)]
    other_parts = [part for part in parts if part not in activity_parts]
    is_errand = bool(_ERRAND_WORDS.intersection(tokenize(text)))
    if not activity_parts or not any(_is_meal(part, catalog, is_errand) for part in other_parts):
        return None
    return MixedEntry(" ".join(other_parts), [part.strip() for part in activity_parts])


def _is_activity(clause: str, catalog: FoodCatalog) -> bool:
    has_keyword = bool(find_keywords(tokenize(clause)))
    return has_keyword and detect_kind(clause, catalog) is not EntryKind.FOOD


def _is_meal(clause: str, catalog: FoodCatalog, is_errand: bool) -> bool:
    tokens = tokenize(clause)
    if EATING_VERBS.intersection(tokens):
        return contains_food(tokens, catalog)
    if is_errand or find_keywords(tokens) or _EXERCISE_WORDS.intersection(tokens):
        return False
    return parse_meal(clause, catalog).is_exact
