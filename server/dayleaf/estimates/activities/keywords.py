"""Finds the words that name a physical or leisure activity."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from dayleaf.estimates.activities.activity_types import ActivityType, load_activity_types

_MAX_KEYWORD_TOKENS = 4
_LEISURE_KEYWORDS = (
    "read", "reading", "book", "novel", "audiobook", "podcast", "podcasts", "listened",
    "listening", "music", "watched", "watching", "tv", "telly", "television", "netflix", "youtube",
    "film", "movie", "movies", "episode", "episodes", "cinema", "theatre", "theater", "concert",
    "gig", "museum", "gallery", "exhibition", "meditated", "meditation", "meditating",
    "mindfulness", "breathing", "prayed", "nap", "napped", "slept", "rested", "relaxed",
    "relaxing", "bath", "sauna", "massage", "spa", "sunbathing", "journaling", "journalling",
    "journaled", "wrote", "writing", "drew", "drawing", "sketched", "sketching", "painted",
    "painting", "knitted", "knitting", "crochet", "sewing", "pottery", "photography", "guitar",
    "piano", "violin", "drums", "sang", "singing", "choir", "karaoke", "gaming", "video game",
    "video games", "board game", "board games", "game night", "played games", "played cards",
    "played with", "playstation", "xbox", "chess", "puzzle", "jigsaw", "crossword", "sudoku",
    "quiz", "studied", "studying", "duolingo", "chatted", "called", "phoned", "call with",
    "video call", "hung out", "met friends", "time with", "visited", "shopping", "fishing",
    "birdwatching", "stargazing", "train ride", "bus ride", "car ride", "ran errands", "drove",
    "ice bath", "date night",
)  # fmt: skip


class Keyword(NamedTuple):
    activity_type: ActivityType | None
    """None for a leisure keyword."""
    start_index: int
    end_index: int


def find_keywords(tokens: Sequence[str]) -> list[Keyword]:
    """Return the keywords of `tokens` in order, taking the longest at each index."""
    activity_types = _index_keywords()
    keywords: list[Keyword] = []
    for start_index in range(len(tokens)):
        if keywords and start_index < keywords[-1].end_index:
            continue
        for length in range(_MAX_KEYWORD_TOKENS, 0, -1):
            phrase = tuple(tokens[start_index : start_index + length])
            if phrase in activity_types:
                end_index = start_index + len(phrase)
                keywords.append(Keyword(activity_types[phrase], start_index, end_index))
                break
    return keywords


@cache
def _index_keywords() -> dict[tuple[str, ...], ActivityType | None]:
    index: dict[tuple[str, ...], ActivityType | None] = {
        tuple(keyword.split()): None for keyword in _LEISURE_KEYWORDS
    }
    for activity_type in load_activity_types().values():
        index |= {tuple(keyword.split()): activity_type for keyword in activity_type.keywords}
    return index
