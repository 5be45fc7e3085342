"""Reads words such as "yesterday", "for lunch" and "at 8" that say when an entry happened."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from dayleaf.estimates.foods.numbers import SMALL_NUMBERS


@dataclass(frozen=True, slots=True)
class _DayPart:
    typical_time: time
    start_hour: int
    end_hour: int

    def contains_hour(self, hour: int) -> bool:
        return (hour - self.start_hour) % 24 < (self.end_hour - self.start_hour) % 24


_NIGHT_END_HOUR = 5
# After midnight, a time further ahead than this, such as "for dinner", is on the previous date.
_MAX_LEAD_TIME = timedelta(hours=6)
_NIGHT = _DayPart(time(21), 18, _NIGHT_END_HOUR)
_BREAKFAST = _DayPart(time(8), 5, 11)
_DINNER = _DayPart(time(19), 17, 23)
_DAY_PARTS = {
    "morning": _DayPart(time(8), 4, 12),
    "afternoon": _DayPart(time(15), 12, 18),
    "evening": _DayPart(time(19), 17, 24),
    "night": _NIGHT,
    "breakfast": _BREAKFAST,
    "brekkie": _BREAKFAST,
    "brunch": _DayPart(time(11), 10, 14),
    "lunch": _DayPart(time(12, 30), 11, 15),
    "dinner": _DINNER,
    "supper": _DINNER,
}
_DAY_FIELDS = {"one_day", "two_days", "weekday"}
_MEAL_OFFSETS = {"before": timedelta(hours=-1), "after": timedelta(hours=1)}
_TIME_UNITS = {
    "minute": timedelta(minutes=1),
    "min": timedelta(minutes=1),
    "hour": timedelta(hours=1),
    "day": timedelta(days=1),
    "week": timedelta(weeks=1),
}
_COUNTS = {"half an": 0.5, "a": 1, "an": 1, **SMALL_NUMBERS}
_NAMED_TIMES = {"noon": time(12), "midday": time(12), "midnight": time(0)}
_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_COUNT_WORD = "|".join(word for word, value in SMALL_NUMBERS.items() if 1 <= value <= 12)

_WEEKDAY = "|".join(_WEEKDAYS)
_MEAL = "breakfast|brekkie|brunch|lunch|dinner|supper"
_PART = "morning|afternoon|evening|night"
_PART_SUFFIX = rf"(?:\s+(?P<part>{_PART}))"
_AT = r"(?:(?:at\s+)?around\s+|at\s+about\s+|at\s+|@\s*)"
_HOUR_12 = rf"(?P<hour>1[0-2]|0?[1-9]|{_COUNT_WORD})"
_HOUR_24 = rf"(?P<hour>2[0-3]|[01]?\d|{_COUNT_WORD})"
_MINUTE = r"(?P<minute>[0-5]\d)"
_NOT_A_RATE = r"(?!\s*(?:[/%]|(?:min\w*|pace|per|splits?|kg|lbs?|km|kph|mph|miles?)\b))"
# A bare number after "at" is an hour only when no noun follows it, unlike "at 5 Guys".
_CLAUSE_END = (
    r"(?=\s*(?:$|[,.;:!?)](?!\d)|-\s)|\s+(?:i|we|had|ate|and|with|then|for|in|on|at|this|last"
    r"|before|after|today|tonight|yesterday)\b)"
)
_FLAGS = re.IGNORECASE | re.ASCII

# In priority order: a match that overlaps an earlier pattern's match is discarded.
_PATTERNS = [
    re.compile(rf"(?<![\w:]){pattern}(?!\w|['\u2019]s)", _FLAGS)
    for pattern in (
        rf"(?P<two_days>(?:the\s+)?day\s+before\s+yesterday){_PART_SUFFIX}?",
        rf"(?P<one_day>yesterday){_PART_SUFFIX}?",
        r"(?:late\s+)?(?P<one_day>last)\s+(?P<part>night|evening)",
        rf"(?<!\d[.,])(?P<count>\d\d?|half an|an?|{_COUNT_WORD})\s*"
        rf"(?P<unit>{'|'.join(_TIME_UNITS)})s?\s+ago",
        rf"(?:on|(?P<last>last))\s+(?P<weekday>{_WEEKDAY}){_PART_SUFFIX}?(?!\s+roast)",
        rf"(?P<weekday>{_WEEKDAY})(?:{_PART_SUFFIX}|(?=\s*:|\s+at\s+\d))",
        r"(?:earlier\s+)?today",
        rf"(?:(?:early|earlier|late)\s+)?(?:this|in\s+the)\s+(?P<part>{_PART})",
        r"(?:to|at\s+)(?P<part>night)(?!\s+market)",
        rf"(?:for|at|during|(?P<offset>before|after))\s+(?:my\s+)?(?P<part>{_MEAL})(?:\s?time)?"
        r"(?!\s+(?:rolls?|burritos?|mints?)\b)",
        rf"^\s*(?P<part>{_MEAL})(?:\s+was|(?=\s*[:,]|\s+[-\u2013\u2014]\s))",
        rf"(?:(?<=day )|(?<=day, ))(?P<part>{_MEAL})(?=\s*:)",
        rf"{_AT}(?P<named_time>noon|midday|midnight)",
        rf"{_AT}?{_HOUR_12}(?:[:.]?{_MINUTE})?\s*(?P<meridiem>[ap])(?:m|\.m\.?)",
        rf"{_AT}(?P<fraction>half\s+past|quarter\s+past|quarter\s+to)\s+{_HOUR_12}",
        rf"{_AT}?{_HOUR_12}\s*o['\u2019]?\s?clock",
        rf"{_AT}{_HOUR_24}[:.]{_MINUTE}(?:ish)?{_NOT_A_RATE}",
        rf"^\s*(?P<hour>2[0-3]|[01]\d):{_MINUTE}{_NOT_A_RATE}",
        rf"{_AT}{_HOUR_24}ish{_CLAUSE_END}",
        rf"(?!around){_AT}{_HOUR_24}{_CLAUSE_END}",
        rf"^\s*at\s+{_HOUR_24}{_NOT_A_RATE}(?=\s+(?!guys|eleven))",
    )
]
# "Pizza from last night" dates the food, not the entry; "3x8 at 20" is a weight.
_EXCLUDED_PREFIX = re.compile(
    rf"(?:\b(?:from|since|until|as|than|made|baked|bought)\s+(?:(?:{_MEAL})\s+)?)$", _FLAGS
)
_SET_PREFIX = re.compile(r"(?:\dx\d+|\breps)\s+$", _FLAGS)
# In "dinner at 8" or "evening run yesterday" the word belongs to the text but still dates it.
_PART_HINT = re.compile(
    rf"\b(?:morning|afternoon|evening|(?:{_MEAL})(?=\s*$|\s+(?:at|with|out|was)\b|\s*[:,]))\b",
    _FLAGS,
)
_SEPARATORS = " \t\n,;:-\u2013\u2014"


def resolve_entry_time(text: str, entry_at: datetime, written_on: date | None) -> datetime:
    """Return the naive local time that `text` refers to, or `entry_at` if it names none.

    `written_on`, if known, is the date that "yesterday" counts from. It differs from the date of
    `entry_at` when the user has opened another day.
    """
    fields = _read_fields(text)
    if written_on and (_DAY_FIELDS & fields.keys() or fields.get("unit") in ("day", "week")):
        entry_at = datetime.combine(written_on, entry_at.time())
    resolved_at = _resolve_fields(fields, entry_at)

    is_after_midnight = written_on == entry_at.date() and entry_at.hour < _NIGHT_END_HOUR
    if is_after_midnight and "weekday" not in fields and resolved_at - entry_at > _MAX_LEAD_TIME:
        return resolved_at - timedelta(days=1)
    return resolved_at


def strip_time_words(text: str) -> str:
    """Remove the time words and their punctuation from `text`, keeping the rest as typed."""
    for match in reversed(_find_matches(text)):
        before, after = text[: match.start()].rstrip(), text[match.end() :].lstrip()
        if before.endswith("(") and after.startswith(")"):
            before, after = before[:-1].rstrip(), after[1:].lstrip()
        if not before:
            text = after.lstrip(_SEPARATORS).removeprefix(". ")
        elif not after or after[0] in ",;:.!?)":
            text = before.rstrip(_SEPARATORS) + after
        else:
            text = f"{before} {after}"
    return text.strip()


def _read_fields(text: str) -> dict[str, str]:
    fields: dict[str, str] = {}
    for match in reversed(_find_matches(text)):
        fields |= {name: value.lower() for name, value in match.groupdict().items() if value}
    if fields and (hint := _PART_HINT.search(strip_time_words(text))):
        is_origin = _EXCLUDED_PREFIX.search(hint.string, 0, hint.start())
        fields.setdefault("part", "" if is_origin else hint[0].lower())
    return fields


def _resolve_fields(fields: dict[str, str], written_at: datetime) -> datetime:
    elapsed = _read_elapsed_time(fields, written_at)
    resolved, days_ago = written_at - elapsed, elapsed.days
    part = _DAY_PARTS.get(fields.get("part", ""))
    clock_time = _read_clock_time(fields, part, None if days_ago else written_at.hour)
    if clock_time is not None:
        if days_ago and part is _NIGHT and clock_time.hour < _NIGHT_END_HOUR:
            resolved += timedelta(days=1)
        return datetime.combine(resolved, clock_time)
    if part is None or (days_ago == 0 and part.contains_hour(written_at.hour)):
        return resolved
    offset = _MEAL_OFFSETS.get(fields.get("offset", ""), timedelta())
    return datetime.combine(resolved, part.typical_time) + offset


def _find_matches(text: str) -> list[re.Match[str]]:
    """Return the non-overlapping time expressions of `text`, in text order."""
    matches: list[re.Match[str]] = []
    for pattern in _PATTERNS:
        for match in pattern.finditer(text):
            if all(
                match.end() <= other.start() or other.end() <= match.start() for other in matches
            ):
                matches.append(match)
    return sorted(filter(_is_entry_time, matches), key=re.Match.start)


def _is_entry_time(match: re.Match[str]) -> bool:
    prefix = match.string[: match.start()]
    is_bare_number = match[0][-1].isdigit() and ":" not in match[0]
    return not (_EXCLUDED_PREFIX.search(prefix) or (is_bare_number and _SET_PREFIX.search(prefix)))


def _parse_count(word: str) -> float:
    return int(word) if word.isdigit() else _COUNTS[word]


def _read_elapsed_time(fields: dict[str, str], written_at: datetime) -> timedelta:
    if "two_days" in fields:
        return timedelta(days=2)
    if "one_day" in fields:
        return timedelta(days=1)
    if "count" in fields:
        return _parse_count(fields["count"]) * _TIME_UNITS[fields["unit"]]
    if "weekday" in fields:
        days_ago = (written_at.weekday() - _WEEKDAYS.index(fields["weekday"])) % 7
        return timedelta(days=7 if days_ago == 0 and "last" in fields else days_ago)
    return timedelta()


def _read_clock_time(
    fields: dict[str, str], part: _DayPart | None, current_hour: int | None
) -> time | None:
    if "named_time" in fields:
        return _NAMED_TIMES[fields["named_time"]]
    if "hour" not in fields:
        return None
    hour = int(_parse_count(fields["hour"]))
    if "meridiem" in fields:
        hour = hour % 12 + (12 if fields["meridiem"] == "p" else 0)
    elif hour <= 12 and not fields["hour"].startswith("0"):
        hour = _infer_24_hour(hour % 12, part, current_hour)
    fraction = fields.get("fraction", "")
    if fraction.endswith("to"):
        return time((hour - 1) % 24, 45)
    if fraction:
        return time(hour, 30 if fraction.startswith("half") else 15)
    return time(hour, int(fields.get("minute", 0)))


def _infer_24_hour(am_hour: int, part: _DayPart | None, current_hour: int | None) -> int:
    """Return `am_hour` or `am_hour + 12`. `current_hour` is None for an earlier date."""
    pm_hour = am_hour + 12
    if part is _NIGHT:
        return am_hour if am_hour < _NIGHT_END_HOUR else pm_hour
    if part is not None:
        is_am = part.end_hour <= 12 or part.typical_time.hour - am_hour < 6
        return am_hour if is_am else pm_hour
    if current_hour is None:
        return am_hour if am_hour >= 7 else pm_hour
    if current_hour >= pm_hour:
        return pm_hour
    # Late in the morning, "at 1" means the coming lunch rather than the past night.
    return pm_hour if am_hour < _NIGHT_END_HOUR and current_hour >= 10 else am_hour
