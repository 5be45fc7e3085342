"""Applies a write once per Idempotency-Key. The key commits or rolls back with the write."""

import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Header, Request
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.dependencies import LockedUser
from dayleaf.database import RowT, find_owned_row
from dayleaf.dependencies import Now, Session
from dayleaf.idempotency.models import IdempotencyRecord
from dayleaf.schemas import Omittable

IdempotencyKey = Annotated[Omittable[str], Header(alias="Idempotency-Key", max_length=255)]

REPLAY_RESPONSES: dict[int | str, dict[str, Any]] = {
    204: {"description": "Replay of a write whose row has been deleted since"}
}


class ReplayedRowDeletedError(Exception):
    """Answered with 204: the write succeeded earlier, and no row is left to return."""


@dataclass(frozen=True)
class IdempotentWrite:
    session: AsyncSession
    record: IdempotencyRecord | None
    is_replay: bool

    async def write_row(self, model: type[RowT], write: Callable[[], Awaitable[RowT]]) -> RowT:
        """Call `write`, or on a replay return the current state of the row that it wrote."""
        if self.record is None:
            return await write()
        if not self.is_replay:
            written_row = await write()
            self.record.row_id = written_row.id
            return written_row
        row = await find_owned_row(self.session, model, self.record.user_id, self.record.row_id)
        if row is None:
            raise ReplayedRowDeletedError
        return row


async def begin_write(
    request: Request,
    session: Session,
    user: LockedUser,
    now: Now,
    key: IdempotencyKey = None,
) -> IdempotentWrite:
    if not key:
        return IdempotentWrite(session, None, is_replay=False)
    key_digest = hashlib.sha256(f"{request.method} {request.url.path} {key}".encode()).digest()
    if record := await session.get(IdempotencyRecord, (user.id, key_digest)):
        return IdempotentWrite(session, record, is_replay=True)
    record = IdempotencyRecord(user_id=user.id, key_digest=key_digest, created_at=now)
    session.add(record)
    return IdempotentWrite(session, record, is_replay=False)


Idempotency = Annotated[IdempotentWrite, Depends(begin_write)]
