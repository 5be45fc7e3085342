from collections.abc import AsyncIterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dayleaf.entries.models import Entry
from dayleaf.entries.queries import select_timeline
from dayleaf.exports.csv_format import HEADER, convert_entry, convert_metrics, format_records
from dayleaf.metrics.models import DailyMetric

PAGE_DATE_COUNT = 30

DatedRowT = TypeVar("DatedRowT", Entry, DailyMetric)


async def stream_csv(
    session_factory: async_sessionmaker[AsyncSession], user_id: UUID
) -> AsyncIterator[str]:
    yield HEADER
    async for entries in _read_pages(session_factory, user_id, Entry, select_timeline()):
        yield format_records(map(convert_entry, entries))
    metrics_statement = select(DailyMetric).order_by(DailyMetric.date)
    async for metrics in _read_pages(session_factory, user_id, DailyMetric, metrics_statement):
        yield format_records(map(convert_metrics, metrics))


async def _read_pages(
    session_factory: async_sessionmaker[AsyncSession],
    user_id: UUID,
    model: type[DatedRowT],
    statement: Select[DatedRowT],
) -> AsyncIterator[Sequence[DatedRowT]]:
    """Read each page in a session of its own, so that a slow download holds no connection."""
    is_owned = model.user_id == user_id
    async with session_factory() as session:
        dates = sorted(await session.scalars(select(model.date).where(is_owned).distinct()))
    for start in range(0, len(dates), PAGE_DATE_COUNT):
        page_dates = dates[start : start + PAGE_DATE_COUNT]
        is_in_page = model.date.between(page_dates[0], page_dates[-1])
        async with session_factory() as session:
            rows = await session.scalars(statement.where(is_owned, is_in_page))
            page = rows.unique().all()
        yield page
