import datetime as dt
from functools import partial
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.entries.models import Entry
from dayleaf.errors import ApiError
from dayleaf.llm.metering import MeteredCall
from dayleaf.readings.facts import build_reading_facts
from dayleaf.readings.models import Reading
from dayleaf.readings.schemas import ReadingCreate, ReadingResponse
from dayleaf.services import Services
from dayleaf.summaries.periods import DateRange, Period, get_period_range
from dayleaf.usage.models import Counter

NEUTRAL_TEXT = (
    "This {period} is in your journal just as you wrote it, and History has its figures.\n\n"
    "The words for a fuller reading didn't come together this time, so this one is free."
)


class EmptyPeriodError(ApiError):
    status_code = 422
    code = "empty_period"


async def find_reading(
    session: AsyncSession, user_id: UUID, period: Period, date: dt.date
) -> ReadingResponse | None:
    """Return the latest reading of the period that contains `date`."""
    reading = await session.scalar(
        select(Reading)
        .where(Reading.user_id == user_id, Reading.period == period)
        .where(Reading.start_date == get_period_range(period, date).start_date)
        .order_by(Reading.sequence_number.desc())
        .limit(1)
    )
    return await _build_response(session, reading) if reading else None


async def create_reading(
    session: AsyncSession, user: User, services: Services, reading_id: UUID, body: ReadingCreate
) -> ReadingResponse:
    """Write a reading for one credit, unless a stored one answers the request."""
    previous_reading = await find_reading(session, user.id, body.period, body.start_date)
    if previous_reading and not body.regenerate:
        return previous_reading

    date_range = get_period_range(body.period, body.start_date)
    request_key = f"{body.period} {date_range.start_date}"
    call = MeteredCall(session, user, Counter.READINGS, request_key, services.clock)
    await call.wait_for_duplicate()
    if replayed_reading := await find_owned_row(session, Reading, user.id, reading_id):
        return await _build_response(session, replayed_reading)
    # A simultaneous request for the same period can have finished during the wait.
    latest_reading = await find_reading(session, user.id, body.period, body.start_date)
    if latest_reading and (previous_reading is None or latest_reading.id != previous_reading.id):
        return latest_reading

    entries_digest = await _compute_entries_digest(session, user.id, date_range)
    if entries_digest is None:
        raise EmptyPeriodError(f"The {body.period} of {date_range.start_date} has no entries.")
    facts = await build_reading_facts(session, user, body.period, date_range, services.clock())
    reply = await call.request_reply(partial(services.assistant.write_reading, facts))
    reading = Reading(
        id=reading_id,
        user_id=user.id,
        period=body.period,
        start_date=date_range.start_date,
        text=reply.text if reply else NEUTRAL_TEXT.format(period=body.period),
        entries_digest=entries_digest,
        created_at=services.clock(),
    )
    session.add(reading)
    return await _build_response(session, reading)


async def report_reading(
    session: AsyncSession, user_id: UUID, reading_id: UUID, now: dt.datetime
) -> None:
    reading = await get_owned_row(session, Reading, user_id, reading_id)
    reading.reported_at = reading.reported_at or now


async def _build_response(session: AsyncSession, reading: Reading) -> ReadingResponse:
    date_range = get_period_range(reading.period, reading.start_date)
    entries_digest = await _compute_entries_digest(session, reading.user_id, date_range)
    return ReadingResponse(
        id=reading.id,
        period=reading.period,
        start_date=reading.start_date,
        text=reading.text,
        created_at=reading.created_at,
        outdated=entries_digest != reading.entries_digest,
    )


async def _compute_entries_digest(
    session: AsyncSession, user_id: UUID, date_range: DateRange
) -> str | None:
    """The digest changes when an entry is added, edited, estimated or deleted. None if empty."""
    entry_state = func.concat_ws(" ", Entry.id, Entry.revision, Entry.status, Entry.updated_at)
    digest: str | None = await session.scalar(
        select(
            func.md5(func.aggregate_strings(entry_state, ",").aggregate_order_by(Entry.id))
        ).where(Entry.user_id == user_id, Entry.date.between(*date_range), Entry.confirmed)
    )
    return digest
