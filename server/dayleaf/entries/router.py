from fastapi import APIRouter

from dayleaf.auth.dependencies import LockedUser
from dayleaf.dependencies import Context, Now, PathId, Session
from dayleaf.entries import service
from dayleaf.entries.models import Entry
from dayleaf.entries.schemas import EntryCreate, EntryResponse, EntryUpdate
from dayleaf.idempotency.service import REPLAY_RESPONSES, Idempotency

router = APIRouter(tags=["entries"])


@router.post("/entries", status_code=201, response_model=EntryResponse, responses=REPLAY_RESPONSES)
async def create_entry(
    body: EntryCreate, session: Session, user: LockedUser, now: Now, idempotency: Idempotency
) -> Entry:
    return await idempotency.write_row(
        Entry, lambda: service.create_entry(session, user, body, now)
    )


@router.patch("/entries/{id}", response_model=EntryResponse, responses=REPLAY_RESPONSES)
async def update_entry(
    entry_id: PathId,
    body: EntryUpdate,
    session: Session,
    user: LockedUser,
    now: Now,
    idempotency: Idempotency,
) -> Entry:
    return await idempotency.write_row(
        Entry, lambda: service.update_entry(session, user, entry_id, body, now)
    )


@router.post("/entries/{id}/estimate", response_model=EntryResponse, responses=REPLAY_RESPONSES)
async def request_estimate(
    entry_id: PathId, session: Session, user: LockedUser, now: Now, idempotency: Idempotency
) -> Entry:
    return await idempotency.write_row(
        Entry, lambda: service.request_estimate(session, user, entry_id, now)
    )


@router.delete("/entries/{id}", status_code=204)
async def delete_entry(
    entry_id: PathId,
    session: Session,
    user: LockedUser,
    context: Context,
    now: Now,
    idempotency: Idempotency,
) -> None:
    if not idempotency.is_replay:
        await service.delete_entry(session, context.storage.photo_store, user, entry_id, now)
