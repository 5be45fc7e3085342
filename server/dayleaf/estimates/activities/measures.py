"""Finds durations, distances and paces in the tokens of an entry."""

import re
from collections.abc import Sequence
from enum import Enum, auto
from typing import NamedTuple

from dayleaf.estimates.foods.numbers import ARTICLES, Number, get_token, read_number

KM_PER_MILE = 1.609344

_HOUR_UNITS = ("h", "hr", "hrs", "hour", "hours")
_MINUTE_UNITS = ("min", "mins", "minute", "minutes")
_MINUTES_PER_UNIT = {
    **dict.fromkeys(_HOUR_UNITS, 60.0),
    **dict.fromkeys(_MINUTE_UNITS, 1.0),
    **dict.fromkeys(("s", "sec", "secs", "second", "seconds"), 1 / 60),
}
_KM_PER_UNIT = {
    **dict.fromkeys(("k", "km", "kms", "kilometer", "kilometers", "kilometre", "kilometres"), 1.0),
    **dict.fromkeys(("mi", "mile", "miles"), KM_PER_MILE),
    **dict.fromkeys(("meter", "meters", "metre", "metres"), 0.001),
    **dict.fromkeys(("yd", "yds", "yard", "yards"), 0.0009144),
}
_KMH_PER_UNIT = {"kph": 1.0, "kmh": 1.0, "mph": KM_PER_MILE}
_UNITS = {"m", *_MINUTES_PER_UNIT, *_KM_PER_UNIT, *_KMH_PER_UNIT}
# The unit "m" means minutes in "45m" and metres in "800m".
_MIN_METRES = 100


class Dimension(Enum):
    MINUTES = auto()
    KILOMETRES = auto()
    MINUTES_PER_KM = auto()


class Measure(NamedTuple):
    dimension: Dimension
    value: float
    start_index: int
    end_index: int


def find_measures(tokens: Sequence[str]) -> list[Measure]:
    measures = []
    index = 0
    while index < len(tokens):
        if measure := _read_stopwatch_time(tokens, index) or _read_measure(tokens, index):
            measures.append(measure)
        index = measure.end_index if measure else index + 1
    return measures


def sum_measures(measures: Sequence[Measure], dimension: Dimension) -> float:
    return sum(measure.value for measure in measures if measure.dimension is dimension)


def _read_stopwatch_time(tokens: Sequence[str], index: int) -> Measure | None:
    """Read "25:30", "1:45:00" or the pace "5:30/km"."""
    text = " ".join(tokens[index : index + 5])
    match = re.match(r"([0-9]{1,3}) : ([0-5][0-9])(?: : ([0-5][0-9]))?\b", text)
    if match is None:
        return None
    end_index = index + len(match[0].split())
    value = int(match[1]) + int(match[2]) / 60 + int(match[3] or 0) / 3600
    if pace := _read_pace(tokens, Measure(Dimension.MINUTES, value, index, end_index)):
        return pace
    if get_token(tokens, end_index) == "pace":
        return None
    # Workouts shorter than 5 minutes are rarely logged, so "1:45" is hours and minutes.
    is_hours = match[3] is not None or value < 5
    return Measure(Dimension.MINUTES, value * 60 if is_hours else value, index, end_index)


def _read_measure(tokens: Sequence[str], index: int) -> Measure | None:
    amount = _read_amount(tokens, index)
    if amount is None or amount.value == 0:
        return None
    value, end_index = amount.value, amount.end_index + 1
    unit, following = get_token(tokens, amount.end_index), get_token(tokens, end_index)
    if unit == "m":
        unit = "metres" if value >= _MIN_METRES else "minutes"
    if (unit, following) == ("km", "h"):
        unit, end_index = "kmh", end_index + 1

    if unit in _KMH_PER_UNIT:
        pace = 60 / (value * _KMH_PER_UNIT[unit])
        return Measure(Dimension.MINUTES_PER_KM, pace, index, end_index)
    if unit in _KM_PER_UNIT and following != "steps":
        return Measure(Dimension.KILOMETRES, value * _KM_PER_UNIT[unit], index, end_index)
    if unit not in _MINUTES_PER_UNIT:
        return None
    duration = Measure(Dimension.MINUTES, value * _MINUTES_PER_UNIT[unit], index, end_index)
    if unit in _HOUR_UNITS:
        return _add_hour_remainder(tokens, duration)
    return _read_pace(tokens, duration) or duration


def _read_amount(tokens: Sequence[str], index: int) -> Number | None:
    """Read what precedes a unit: "30", "an", "half an", "a quarter of an" or "4 x 400"."""
    number = read_number(tokens, index)
    if number is None:
        if tokens[index] == "hour" and index == 0:
            return Number(1, index)
        is_one = tokens[index] in ARTICLES and get_token(tokens, index + 1) != "second"
        return Number(1, index + 1) if is_one else None
    value, end_index = number
    if get_token(tokens, end_index) == "x" and (length := read_number(tokens, end_index + 1)):
        return Number(value * length.value, length.end_index)
    if get_token(tokens, end_index) == "of":
        end_index += 1
    if value < 1 and get_token(tokens, end_index) in ARTICLES:
        end_index += 1
    return Number(value, end_index)


def _add_hour_remainder(tokens: Sequence[str], hours: Measure) -> Measure:
    """Extend `hours` by the "and a half" of "an hour and a half" or the "30" of "1h30"."""
    has_conjunction = get_token(tokens, hours.end_index) == "and"
    index = hours.end_index + has_conjunction
    remainder = read_number(tokens, index)
    if remainder is None or get_token(tokens, remainder.end_index) in _UNITS:
        return hours
    minutes = remainder.value * 60 if has_conjunction else remainder.value
    if minutes >= 60:
        return hours
    return hours._replace(value=hours.value + minutes, end_index=remainder.end_index)


def _read_pace(tokens: Sequence[str], duration: Measure) -> Measure | None:
    """Read `duration` as a pace if a distance unit follows; the tokenizer drops the slash."""
    index = duration.end_index + (get_token(tokens, duration.end_index) == "per")
    if get_token(tokens, index) not in _KM_PER_UNIT:
        return None
    pace = duration.value / _KM_PER_UNIT[tokens[index]]
    return Measure(Dimension.MINUTES_PER_KM, pace, duration.start_index, index + 1)
