import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.entries.models import Entry, EntrySource, EntryStatus
from dayleaf.entries.numbers import ACTIVITY_FIELDS, apply_numbers, infer_kind
from dayleaf.entries.schemas import EntryCreate, EntryUpdate
from dayleaf.errors import InvalidRequestError
from dayleaf.estimates.estimator import EntryKind
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.estimates.kind_detection import detect_kind
from dayleaf.estimates.time_words import resolve_entry_time, strip_time_words
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change
from dayleaf.jobs.service import cancel_job, create_job
from dayleaf.meals.key import compute_meal_key
from dayleaf.photos.store import PhotoStore
from dayleaf.schemas import MAX_DATE, MIN_DATE


def add_entry(
    session: AsyncSession,
    user: User,
    *,
    entry_id: UUID | None,
    source: EntrySource,
    kind: EntryKind,
    raw_text: str,
    date: dt.date,
    time: dt.time,
    now: dt.datetime,
) -> Entry:
    """Add an entry without numbers. Entries of every source start here."""
    entry = Entry(
        id=entry_id or uuid4(),
        user_id=user.id,
        source=source,
        kind=kind,
        status=EntryStatus.EDITED if source is EntrySource.MANUAL else EntryStatus.PARSED,
        raw_text=raw_text,
        date=date,
        time=time,
        created_at=now,
        items=[],
        set_logs=[],
    )
    session.add(entry)
    record_entry_change(session, entry, now)
    return entry


def record_entry_change(session: AsyncSession, entry: Entry, now: dt.datetime) -> None:
    entry.updated_at = now
    publish_change(session, entry.user_id, Topic.ENTRIES, entry.date)
    if entry.source is EntrySource.ROUTINE:
        # Routines show the sets of their last session.
        publish_change(session, entry.user_id, Topic.ROUTINES)


def _move_entry(session: AsyncSession, entry: Entry, date: dt.date, time: dt.time) -> None:
    """Set the date and time for good: time words no longer move the entry."""
    if date != entry.date:
        publish_change(session, entry.user_id, Topic.ENTRIES, entry.date)
    entry.date, entry.time = date, time
    entry.follows_time_words = False
    entry.moved_from_date = None


def apply_time_words(
    session: AsyncSession, user: User, entry: Entry, written_on: dt.date | None = None
) -> None:
    """Move `entry` to the time that its text names."""
    if written_on is None and entry.date == user.convert_to_local_time(entry.created_at).date():
        written_on = entry.date
    entry_at = dt.datetime.combine(entry.date, entry.time)
    resolved_at = resolve_entry_time(entry.raw_text, entry_at, written_on)
    if not MIN_DATE <= resolved_at.date() <= MAX_DATE:
        resolved_at = entry_at

    _move_entry(session, entry, resolved_at.date(), resolved_at.time())
    if entry.date != entry_at.date():
        entry.moved_from_date = entry_at.date()


def enable_time_words(
    session: AsyncSession, user: User, entry: Entry, written_on: dt.date | None
) -> None:
    """Let time words move a new entry, normally when its estimate finishes.

    A manual entry gets no estimate, and `written_on` is not stored, so those cases move at once.
    """
    if entry.source is EntrySource.MANUAL or written_on not in (None, entry.date):
        apply_time_words(session, user, entry, written_on)
        if entry.moved_from_date:
            publish_change(session, user.id, Topic.ENTRIES, entry.date)
    else:
        entry.follows_time_words = True


async def create_entry(
    session: AsyncSession, user: User, body: EntryCreate, now: dt.datetime
) -> Entry:
    if existing_entry := await find_owned_row(session, Entry, user.id, body.id):
        return existing_entry
    entry = add_entry(
        session,
        user,
        entry_id=body.id,
        source=EntrySource(body.source),
        kind=infer_kind(body, EntryKind.FOOD) if body.kind == "auto" else EntryKind(body.kind),
        raw_text=body.raw_text,
        date=body.date,
        time=body.time,
        now=now,
    )
    # A copy of an entry lists its items even if it has none, and its time words are outdated.
    is_copy = entry.source is EntrySource.MANUAL and body.items is not None
    if body.has_numbers or is_copy:
        apply_numbers(entry, entry.kind, body)
    else:
        entry.detects_kind = body.kind == "auto"
        enable_time_words(session, user, entry, body.written_on)
    if entry.source is EntrySource.TEXT:
        await create_job(session, user, entry, now, reuses_meal=True)
    elif entry.detects_kind:
        entry.kind = detect_kind(strip_time_words(entry.raw_text), load_catalog())
    await session.flush()
    return entry


async def update_entry(
    session: AsyncSession, user: User, entry_id: UUID, body: EntryUpdate, now: dt.datetime
) -> Entry:
    entry = await get_owned_row(session, Entry, user.id, entry_id)
    entry.revision += 1
    if body.raw_text is not None:
        _set_text(entry, body.raw_text)
    if body.date is not None or body.time is not None:
        _move_entry(session, entry, body.date or entry.date, body.time or entry.time)
    if body.confirmed is not None and entry.source is EntrySource.PHOTO:
        entry.confirmed = body.confirmed

    edits_numbers = body.items is not None or bool(ACTIVITY_FIELDS & body.model_fields_set)
    if edits_numbers or body.kind is not None:
        apply_numbers(entry, body.kind or infer_kind(body, entry.kind), body)
        entry.detects_kind = False
    if edits_numbers:
        entry.status = EntryStatus.EDITED
        await cancel_job(session, entry)
    record_entry_change(session, entry, now)
    return entry


async def request_estimate(
    session: AsyncSession, user: User, entry_id: UUID, now: dt.datetime
) -> Entry:
    entry = await get_owned_row(session, Entry, user.id, entry_id)
    if entry.source in (EntrySource.HEALTH, EntrySource.ROUTINE):
        # The text is only a title, so an estimate would erase the measured numbers.
        raise InvalidRequestError(f"An entry with source {entry.source} cannot be estimated.")
    if entry.status is not EntryStatus.PENDING:
        await create_job(session, user, entry, now, reuses_meal=False)
        record_entry_change(session, entry, now)
    return entry


async def delete_entry(
    session: AsyncSession, photo_store: PhotoStore, user: User, entry_id: UUID, now: dt.datetime
) -> None:
    entry = await find_owned_row(session, Entry, user.id, entry_id)
    if entry is None:
        return
    await cancel_job(session, entry)
    record_entry_change(session, entry, now)
    await session.delete(entry)
    if entry.has_photo:
        # Before the commit: if either fails the client retries, and no file is left behind.
        await photo_store.delete_photo(user.id, entry.id)


def _set_text(entry: Entry, raw_text: str) -> None:
    if not raw_text and not entry.has_photo:
        raise InvalidRequestError("rawText: String should have at least 1 character")
    entry.raw_text = raw_text
    if entry.meal_key != compute_meal_key(raw_text):
        # The items belong to the earlier words.
        entry.meal_key = None
