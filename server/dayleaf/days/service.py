import datetime as dt
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.days.queries import select_timeline
from dayleaf.days.schemas import DayResponse, DayTotals, MovedEntry
from dayleaf.entries.models import Entry
from dayleaf.entries.schemas import EntryResponse
from dayleaf.habits.service import list_habit_checks
from dayleaf.metrics.schemas import MetricsResponse
from dayleaf.metrics.service import get_metrics


async def get_day(session: AsyncSession, user_id: UUID, date: dt.date) -> DayResponse:
    result = await session.scalars(
        select_timeline().where(
            Entry.user_id == user_id, or_(Entry.date == date, Entry.moved_from_date == date)
        )
    )
    rows = result.unique().all()
    entries = [EntryResponse.model_validate(row) for row in rows if row.date == date]
    return DayResponse(
        date=date,
        entries=entries,
        totals=_sum_totals([entry for entry in entries if entry.confirmed]),
        metrics=MetricsResponse.model_validate(await get_metrics(session, user_id, date)),
        habit_checks=await list_habit_checks(session, user_id, date, date),
        moved_entries=[MovedEntry.model_validate(row) for row in rows if row.date != date],
    )


def _sum_totals(entries: list[EntryResponse]) -> DayTotals:
    return DayTotals(
        kcal=sum(entry.kcal for entry in entries),
        protein_g=round(sum(entry.protein_g for entry in entries), 1),
        carbs_g=round(sum(entry.carbs_g for entry in entries), 1),
        fat_g=round(sum(entry.fat_g for entry in entries), 1),
        kcal_burned=sum(entry.kcal_burned or 0 for entry in entries),
    )
