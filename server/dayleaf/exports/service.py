from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dayleaf.entries.models import Entry
from dayleaf.exports.csv_format import HEADER, format_records
from dayleaf.exports.queries import ENTRY_RECORDS, METRIC_RECORDS
from dayleaf.metrics.models import DailyMetric

PAGE_DATE_COUNT = 30


async def stream_csv(
    session_factory: async_sessionmaker[AsyncSession], user_id: UUID
) -> AsyncIterator[str]:
    """Read each page in a session of its own, so that a slow download holds no connection."""
    yield HEADER
    for model, statement in ((Entry, ENTRY_RECORDS), (DailyMetric, METRIC_RECORDS)):
        is_owned = model.user_id == user_id
        async with session_factory() as session:
            dates = sorted(await session.scalars(select(model.date).where(is_owned).distinct()))

        for start_index in range(0, len(dates), PAGE_DATE_COUNT):
            page_dates = dates[start_index : start_index + PAGE_DATE_COUNT]
            is_in_page = model.date.between(page_dates[0], page_dates[-1])
            async with session_factory() as session:
                records = await session.execute(statement.where(is_owned, is_in_page))
            yield format_records(records.mappings())
