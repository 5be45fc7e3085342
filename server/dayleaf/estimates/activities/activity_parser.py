"""Turns the tokens of an activity or leisure entry into an estimate."""

from collections.abc import Sequence
from itertools import pairwise

from dayleaf.estimates.activities.energy import Workout, estimate_workouts
from dayleaf.estimates.activities.keywords import Keyword, find_keywords
from dayleaf.estimates.activities.measures import Dimension, Measure, find_measures, sum_measures
from dayleaf.estimates.estimator import EntryKind, Estimate

_SEPARATORS = {"and", "then", "plus", "followed", ",", ";", ".", "\n"}
_RACE_DISTANCES_KM = {"half marathon": 21.0975, "marathon": 42.195, "parkrun": 5.0}
_FILLER_WORDS = _SEPARATORS | {
    "i", "we", "a", "an", "the", "my", "some", "of", "for", "in", "at", "on", "to", "about",
    "around", "went", "did", "took", "played", "class", "session", "quick", "easy", "morning",
    "afternoon", "evening", "!",
}  # fmt: skip


def parse_activity(tokens: Sequence[str]) -> Estimate | None:
    """Return None if `tokens` hold no known activity, no duration and no distance."""
    workouts = [_parse_workout(clause) for clause in _split_workouts(tokens)]
    if all(workout == Workout(None, None, None) for workout in workouts):
        return None
    return estimate_workouts(workouts)


def parse_leisure(tokens: Sequence[str]) -> Estimate:
    duration_min = sum_measures(find_measures(tokens), Dimension.MINUTES)
    return Estimate(EntryKind.LEISURE, duration_min=round(duration_min) or None)


def is_fully_parsed(tokens: Sequence[str]) -> bool:
    """Whether each token belongs to a keyword or a measure, or is a filler word."""
    return all(tokens[index] in _FILLER_WORDS for index in _find_unparsed_indexes(tokens))


def _find_unparsed_indexes(tokens: Sequence[str]) -> list[int]:
    spans: list[Keyword | Measure] = [*find_keywords(tokens), *find_measures(tokens)]
    parsed = {index for span in spans for index in range(span.start_index, span.end_index)}
    return [index for index in range(len(tokens)) if index not in parsed]


def _split_workouts(tokens: Sequence[str]) -> list[Sequence[str]]:
    """Split `tokens` at the last separator between each two keywords."""
    separators = [index for index in _find_unparsed_indexes(tokens) if tokens[index] in _SEPARATORS]
    boundaries = []
    for left, right in pairwise(find_keywords(tokens)):
        between = [index for index in separators if left.end_index <= index < right.start_index]
        boundaries += between[-1:]
    return [tokens[start:end] for start, end in pairwise([0, *boundaries, len(tokens)])]


def _parse_workout(tokens: Sequence[str]) -> Workout:
    measures = find_measures(tokens)
    duration_min = sum_measures(measures, Dimension.MINUTES)
    distance_km = sum_measures(measures, Dimension.KILOMETRES) or _find_race_distance_km(tokens)
    paces = [measure.value for measure in measures if measure.dimension is Dimension.MINUTES_PER_KM]
    if pace := max(paces, default=0):
        duration_min = duration_min or distance_km * pace
        distance_km = distance_km or duration_min / pace
    activity_types = (keyword.activity_type for keyword in find_keywords(tokens))
    activity_type = next(filter(None, activity_types), None)
    return Workout(activity_type, duration_min or None, distance_km or None)


def _find_race_distance_km(tokens: Sequence[str]) -> float:
    if {"training", "pace"}.intersection(tokens):
        return 0
    text = " ".join(token for token in tokens if token != "a")
    return next((km for race, km in _RACE_DISTANCES_KM.items() if race in text), 0)
