import datetime as dt

from dayleaf.schemas import Schema
from dayleaf.summaries.periods import Period


class DailyFigures(Schema):
    """The totals of one day, or their averages over several."""

    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    kcal_burned: int
    water_ml: int
    steps: int
    sleep_min: int | None


class SummaryDay(DailyFigures):
    date: dt.date
    entry_count: int
    habits_done: int


class SummaryResponse(Schema):
    period: Period
    start_date: dt.date
    end_date: dt.date
    days: list[SummaryDay]
    logged_day_count: int
    workout_count: int
    averages: DailyFigures
    best_day: dt.date | None
    kcal_by_hour: list[int]
