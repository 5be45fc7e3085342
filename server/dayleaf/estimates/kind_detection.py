"""Decides whether an entry's text describes food, an activity or leisure."""

import re
from collections.abc import Sequence
from itertools import takewhile

from dayleaf.estimates.activities.activity_parser import is_fully_parsed
from dayleaf.estimates.activities.keywords import Keyword, find_keywords
from dayleaf.estimates.activities.measures import Dimension, find_measures, sum_measures
from dayleaf.estimates.estimator import EntryKind
from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.meal_parser import parse_meal
from dayleaf.estimates.foods.tokens import tokenize

_CONTEXT_CLAUSE = re.compile(
    r"\b(?:pre|post)[- ]\w+"
    r"|\b(?:after|before|while|whilst|during|in front of|(?:at|on) (?:the|my|our))\b"
    r".*?(?=[,;:]\s|\b(?:i|had|ate|drank|and|with)\b|$)",
    re.IGNORECASE,
)
EATING_VERBS = {"ate", "eating", "drank", "drinking", "had", "snacked"}
_NOUN_PHRASE_ENDS = {
    "a", "an", "the", "my", "to", "for", "with", "at", "in", "on", "about", "over", "from", "and",
    "then", "after", "before", "while", ",", ".", ";", ":",
}  # fmt: skip


def detect_kind(text: str, catalog: FoodCatalog) -> EntryKind:
    """Return FOOD unless an activity or leisure is the subject of `text`."""
    tokens = tokenize(strip_context_clauses(text, catalog))
    keywords = find_keywords(tokens)
    if keywords:
        is_food = _is_food_subject(tokens, keywords[0], catalog)
        return EntryKind.FOOD if is_food else _get_kind(keywords[0])

    measures = find_measures(tokens)
    if not (measures or is_fully_parsed(tokens)) or contains_food(tokens, catalog):
        return EntryKind.FOOD
    if sum_measures(measures, Dimension.KILOMETRES):
        return EntryKind.ACTIVITY
    # In "an hour at the gym" the context clause is the only evidence.
    if context_keywords := find_keywords(tokenize(text)):
        return _get_kind(context_keywords[0])
    return EntryKind.LEISURE if measures else EntryKind.FOOD


def strip_context_clauses(text: str, catalog: FoodCatalog) -> str:
    """Remove clauses such as "after the gym", which name an activity and no food."""

    def replace_clause(clause: re.Match[str]) -> str:
        tokens = tokenize(clause[0])
        return "" if find_keywords(tokens) and not contains_food(tokens, catalog) else clause[0]

    return _CONTEXT_CLAUSE.sub(replace_clause, text)


def _get_kind(keyword: Keyword) -> EntryKind:
    return EntryKind.ACTIVITY if keyword.activity_type else EntryKind.LEISURE


def _is_food_subject(tokens: Sequence[str], keyword: Keyword, catalog: FoodCatalog) -> bool:
    # Leisure has no energy figure to lose, so "watched a film and ate popcorn" is food.
    if keyword.activity_type is None and EATING_VERBS.intersection(tokens):
        return contains_food(tokens, catalog)
    preceding = [token for token in tokens[: keyword.start_index] if token != "playing"]
    following = tokens[keyword.end_index :]
    is_one_word = keyword.end_index - keyword.start_index == 1
    is_homonym = is_one_word and parse_meal(tokens[keyword.start_index], catalog).is_exact
    if find_measures(tokens):
        # "Squash for 40 minutes" is a sport, unless another food is beside it.
        return is_homonym and contains_food([*preceding, ",", *following], catalog)
    # A food before the keyword or in its noun phrase is the subject: "movie popcorn".
    noun_phrase = takewhile(lambda token: token not in _NOUN_PHRASE_ENDS, following)
    return is_homonym or contains_food([*preceding, *noun_phrase], catalog)


def contains_food(tokens: Sequence[str], catalog: FoodCatalog) -> bool:
    return any(item.nutrition for item in parse_meal(" ".join(tokens), catalog).items)
