from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.entries.models import Entry, EntrySource
from dayleaf.entries.service import add_entry, enable_time_words
from dayleaf.errors import NotFoundError
from dayleaf.estimates.estimator import EntryKind
from dayleaf.jobs.service import create_job
from dayleaf.photos.schemas import PhotoEntryCreate
from dayleaf.photos.store import PhotoStore


@dataclass(frozen=True)
class EncodedUpload:
    form: PhotoEntryCreate
    jpeg: bytes


async def create_photo_entry(
    session: AsyncSession, photo_store: PhotoStore, user: User, upload: EncodedUpload, now: datetime
) -> Entry:
    form = upload.form
    if existing_entry := await find_owned_row(session, Entry, user.id, form.id):
        return existing_entry
    entry = add_entry(
        session,
        user,
        entry_id=form.id,
        source=EntrySource(form.source),
        kind=EntryKind.FOOD,
        raw_text=form.note or "",
        date=form.date,
        time=form.time,
        now=now,
    )
    entry.has_photo = True
    enable_time_words(session, user, entry, form.written_on)
    if entry.source is EntrySource.PHOTO:
        entry.confirmed = False
        await create_job(session, user, entry, now, reuses_meal=False)
    await session.flush()
    # Last, so that a refused request leaves no file.
    await photo_store.write_photo(user.id, entry.id, upload.jpeg)
    return entry


async def read_entry_photo(
    session: AsyncSession, photo_store: PhotoStore, user: User, entry_id: UUID
) -> bytes:
    entry = await get_owned_row(session, Entry, user.id, entry_id)
    try:
        return await photo_store.read_photo(user.id, entry.id)
    except FileNotFoundError:
        raise NotFoundError(f"Entry {entry_id} has no photo.") from None
