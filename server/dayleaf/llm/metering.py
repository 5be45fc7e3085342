"""Charges one credit for each assistant reply that is delivered, and none otherwise.

The credit is committed before the model is called, together with an AssistantCall row. That row
makes a duplicate request wait for the first, and lets the credit of a killed process be refunded.
"""

import asyncio
import datetime as dt
from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.locking import lock_user
from dayleaf.accounts.models import User
from dayleaf.clock import Clock
from dayleaf.errors import UnauthorizedError
from dayleaf.llm.assistant import AssistantReply, AssistantUnavailableError
from dayleaf.llm.models import AssistantCall
from dayleaf.llm.tone import ReplyWriter, write_filtered_reply
from dayleaf.usage.models import Counter
from dayleaf.usage.service import Credit, refund_credit, spend_credit

CALL_TIMEOUT_SECONDS = 120
CALL_EXPIRY = dt.timedelta(seconds=CALL_TIMEOUT_SECONDS + 10)
POLL_INTERVAL_SECONDS = 0.2


@dataclass(frozen=True)
class MeteredCall:
    """Requests with the same `counter` and `request_key` are duplicates."""

    session: AsyncSession
    user: User
    counter: Counter
    request_key: str
    clock: Clock

    async def wait_for_duplicate(self) -> None:
        """Return with the user's row locked, once no duplicate is running."""
        while True:
            await self._lock_user()
            is_expired = AssistantCall.expires_at <= self.clock()
            await _refund_calls(self.session, AssistantCall.user_id == self.user.id, is_expired)
            if not await self.session.scalar(select(exists().where(self._match_row()))):
                return
            await self.session.commit()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def request_reply(self, write_reply: ReplyWriter) -> AssistantReply | None:
        """Run `write_reply` through the tone filter, holding no connection meanwhile.

        Returns None if the filter rejects every attempt. It returns inside a new transaction,
        so the caller stores the reply atomically with the end of the call.
        """
        await self._begin_call()
        try:
            reply = await self._write_within_timeout(write_reply)
        except BaseException:  # Includes the cancellation of the request.
            await self._lock_user()
            await _refund_calls(self.session, self._match_row())
            await self.session.commit()
            raise
        await self._lock_user()
        if reply is None:
            await _refund_calls(self.session, self._match_row())
        else:
            await self.session.execute(delete(AssistantCall).where(self._match_row()))
        return reply

    async def _begin_call(self) -> None:
        now = self.clock()
        credit = await spend_credit(self.session, self.user, self.counter, now)
        self.session.add(
            AssistantCall(
                user_id=self.user.id,
                counter=self.counter,
                request_key=self.request_key,
                credit_date=credit.date,
                expires_at=now + CALL_EXPIRY,
            )
        )
        await self.session.commit()

    async def _write_within_timeout(self, write_reply: ReplyWriter) -> AssistantReply | None:
        try:
            async with asyncio.timeout(CALL_TIMEOUT_SECONDS):
                return await write_filtered_reply(
                    write_reply, hide_calories=self.user.hide_calories
                )
        except TimeoutError:
            raise AssistantUnavailableError from None

    async def _lock_user(self) -> None:
        if await lock_user(self.session, self.user.id) is None:
            raise UnauthorizedError

    def _match_row(self) -> ColumnElement[bool]:
        return and_(
            AssistantCall.user_id == self.user.id,
            AssistantCall.counter == self.counter,
            AssistantCall.request_key == self.request_key,
        )


def derive_row_id(user_id: UUID, idempotency_key: str | None) -> UUID:
    """Map an Idempotency-Key to a row id, so that only a stored result counts as a replay."""
    return uuid5(user_id, idempotency_key) if idempotency_key else uuid4()


async def refund_expired_calls(session: AsyncSession, now: dt.datetime) -> None:
    """Refund the calls whose process ended before they did."""
    is_expired = AssistantCall.expires_at <= now
    user_ids = await session.scalars(select(AssistantCall.user_id).where(is_expired).distinct())
    for user_id in sorted(user_ids):
        await lock_user(session, user_id)
        await _refund_calls(session, AssistantCall.user_id == user_id, is_expired)


async def _refund_calls(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    rows = await session.execute(
        delete(AssistantCall)
        .where(*conditions)
        .returning(AssistantCall.user_id, AssistantCall.credit_date, AssistantCall.counter)
    )
    for user_id, credit_date, counter in rows.all():
        await refund_credit(session, Credit(user_id, credit_date, counter))
