import datetime as dt
from uuid import UUID

from dayleaf.entries.schemas import EntryResponse
from dayleaf.habits.schemas import HabitCheckResponse
from dayleaf.metrics.schemas import MetricsResponse
from dayleaf.schemas import LocalTime, Schema


class DayTotals(Schema):
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    kcal_burned: int


class MovedEntry(Schema):
    """An entry that was sent on the requested date, and that time words moved to `date`."""

    id: UUID
    date: dt.date
    time: LocalTime


class DayResponse(Schema):
    date: dt.date
    entries: list[EntryResponse]
    totals: DayTotals
    metrics: MetricsResponse
    habit_checks: list[HabitCheckResponse]
    moved_entries: list[MovedEntry]
