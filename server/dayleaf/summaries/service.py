import datetime as dt
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.summaries.periods import Period, get_period_range
from dayleaf.summaries.queries import DayAggregate, aggregate_days
from dayleaf.summaries.schemas import DailyFigures, SummaryDay, SummaryResponse


async def get_summary(
    session: AsyncSession, user_id: UUID, period: Period, date: dt.date
) -> SummaryResponse:
    date_range = get_period_range(period, date)
    days = await aggregate_days(session, user_id, date_range)
    logged_days = select_logged_days(days)
    best_day = find_best_day(days)
    hours = range(24 if period is Period.DAY else 0)
    return SummaryResponse(
        period=period,
        start_date=date_range.start_date,
        end_date=date_range.end_date,
        days=[SummaryDay.model_validate(day) for day in days],
        logged_day_count=len(logged_days),
        workout_count=sum(day.workout_count for day in days),
        averages=compute_averages(logged_days),
        best_day=best_day.date if best_day else None,
        kcal_by_hour=[days[0].kcal_by_hour.get(str(hour), 0) for hour in hours],
    )


def select_logged_days(days: Iterable[DayAggregate]) -> list[DayAggregate]:
    return [day for day in days if day.entry_count]


def compute_averages(days: Sequence[DayAggregate]) -> DailyFigures:
    """A night without recorded sleep is unknown, and is left out of the sleep average."""
    day_count = len(days) or 1
    sleep_durations = [day.sleep_min for day in days if day.sleep_min is not None]
    return DailyFigures(
        kcal=round(sum(day.kcal for day in days) / day_count),
        protein_g=round(sum(day.protein_g for day in days) / day_count, 1),
        carbs_g=round(sum(day.carbs_g for day in days) / day_count, 1),
        fat_g=round(sum(day.fat_g for day in days) / day_count, 1),
        kcal_burned=round(sum(day.kcal_burned for day in days) / day_count),
        water_ml=round(sum(day.water_ml for day in days) / day_count),
        steps=round(sum(day.steps for day in days) / day_count),
        sleep_min=round(sum(sleep_durations) / len(sleep_durations)) if sleep_durations else None,
    )


def find_best_day(days: Iterable[DayAggregate]) -> DayAggregate | None:
    """Rank by habits done, then by steps; the earliest day wins a tie."""
    candidates = (day for day in days if day.habits_done or day.steps)
    return max(candidates, key=lambda day: (day.habits_done, day.steps), default=None)
