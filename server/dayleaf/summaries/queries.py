"""Aggregates entries, metrics and habit checks by date, in one statement."""

import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.entries.models import Entry
from dayleaf.estimates.estimator import EntryKind
from dayleaf.habits.models import HabitCheck
from dayleaf.metrics.models import DailyMetric
from dayleaf.summaries.periods import DateRange


@dataclass(frozen=True, slots=True)
class DayAggregate:
    date: dt.date
    entry_count: int = 0
    workout_count: int = 0
    kcal: int = 0
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    kcal_burned: int = 0
    water_ml: int = 0
    steps: int = 0
    sleep_min: int | None = None
    habits_done: int = 0
    kcal_by_hour: dict[str, int] = field(default_factory=dict)


# The statements are built once, because building them takes longer than running them.
_USER_ID = bindparam("user_id", type_=Entry.user_id.type)
_START_DATE = bindparam("start_date", type_=Entry.date.type)
_END_DATE = bindparam("end_date", type_=Entry.date.type)

_IS_COUNTED = (
    Entry.user_id == _USER_ID,
    Entry.date.between(_START_DATE, _END_DATE),
    Entry.confirmed,
)
_ENTRIES = (
    select(
        Entry.date,
        func.count().label("entry_count"),
        func.count().filter(Entry.kind == EntryKind.ACTIVITY).label("workout_count"),
        *(
            func.sum(column).label(column.key)
            for column in (
                Entry.kcal,
                Entry.protein_g,
                Entry.carbs_g,
                Entry.fat_g,
                Entry.kcal_burned,
            )
        ),
    )
    .where(*_IS_COUNTED)
    .group_by(Entry.date)
    .subquery()
)
_METRICS = (
    select(DailyMetric.date, DailyMetric.water_ml, DailyMetric.steps, DailyMetric.sleep_min)
    .where(DailyMetric.user_id == _USER_ID, DailyMetric.date.between(_START_DATE, _END_DATE))
    .subquery()
)
_CHECKS = (
    select(HabitCheck.date, func.count().label("habits_done"))
    .where(HabitCheck.user_id == _USER_ID, HabitCheck.date.between(_START_DATE, _END_DATE))
    .where(HabitCheck.done)
    .group_by(HabitCheck.date)
    .subquery()
)
_DAYS = select(
    func.coalesce(_ENTRIES.c.date, _METRICS.c.date, _CHECKS.c.date).label("date"),
    *(column for column in (*_ENTRIES.c, *_METRICS.c, *_CHECKS.c) if column.key != "date"),
).select_from(
    _ENTRIES.join(_METRICS, _METRICS.c.date == _ENTRIES.c.date, full=True).join(
        _CHECKS, _CHECKS.c.date == func.coalesce(_ENTRIES.c.date, _METRICS.c.date), full=True
    )
)

_HOURS = (
    select(func.extract("hour", Entry.time).label("hour"), func.sum(Entry.kcal).label("kcal"))
    .where(*_IS_COUNTED)
    .group_by("hour")
    .subquery()
)
_DAY_WITH_HOURS = _DAYS.add_columns(
    select(func.json_object_agg(_HOURS.c.hour, _HOURS.c.kcal)).label("kcal_by_hour")
)


async def aggregate_days(
    session: AsyncSession, user_id: UUID, date_range: DateRange
) -> list[DayAggregate]:
    """Return one aggregate per date. `kcal_by_hour` is filled only for a range of one date.

    A photo entry counts once it is confirmed.
    """
    dates = date_range.list_dates()
    result = await session.execute(
        _DAY_WITH_HOURS if len(dates) == 1 else _DAYS, {"user_id": user_id, **date_range._asdict()}
    )
    days = {
        row["date"]: DayAggregate(**{key: value for key, value in row.items() if value is not None})
        for row in result.mappings()
    }
    return [days.get(date) or DayAggregate(date) for date in dates]
