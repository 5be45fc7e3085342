"""Everything that the assistant is told. It includes no name, e-mail address or id.

The server computes and formats each figure in the user's units; the assistant only words it.
"""

from dataclasses import dataclass
from typing import Literal

Figures = dict[str, str]
"""Formatted values by name, such as {"water": "1.8 l"}. Unknown and hidden ones are absent."""

Comparison = Literal["lower", "similar", "higher"]


@dataclass(frozen=True)
class EntryFacts:
    time: str
    kind: str
    text: str
    figures: Figures


@dataclass(frozen=True)
class DayFacts:
    date: str
    entries: list[EntryFacts]
    totals: Figures
    habits_done: list[str]


@dataclass(frozen=True)
class DayReadingFacts:
    hide_calories: bool
    day: DayFacts
    is_in_progress: bool
    recent_day_count: int
    recent_averages: Figures
    compared_with_recent_days: dict[str, Comparison]


@dataclass(frozen=True)
class BestDayFacts:
    date: str
    habit_count: int
    totals: Figures


@dataclass(frozen=True)
class PeriodReadingFacts:
    hide_calories: bool
    period: str
    logged_day_count: int
    dates_without_entries: list[str]
    daily_averages: Figures
    best_day: BestDayFacts | None
    workout_count: int
    repeated_entries: dict[str, dict[str, int]]
    """For each kind, the most frequent texts and their counts."""
    workout_days_compared_with_others: dict[str, Comparison]


ReadingFacts = DayReadingFacts | PeriodReadingFacts


@dataclass(frozen=True)
class ChatTurn:
    role: str
    text: str


@dataclass(frozen=True)
class ChatFacts:
    hide_calories: bool
    units: str
    local_time: str
    today: DayFacts
    history: list[ChatTurn]
    message: str
