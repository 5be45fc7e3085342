"""Publishes events. A message on the channel is `<user id> <payload>`."""

import datetime as dt
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.broker import send_after_commit
from dayleaf.events.schemas import ChangeEvent, Topic

REVOCATION_PAYLOAD = "revoked"


def publish_change(
    session: AsyncSession, user_id: UUID, topic: Topic, date: dt.date | None = None
) -> None:
    """Send a ChangeEvent to the user's sockets once `session` commits."""
    event = ChangeEvent(type="changed", topic=topic, date=date)
    _publish_payload(session, user_id, event.model_dump_json())


def publish_revocation(session: AsyncSession, user_id: UUID) -> None:
    """Make the user's sockets check their tokens again once `session` commits."""
    _publish_payload(session, user_id, REVOCATION_PAYLOAD)


def _publish_payload(session: AsyncSession, user_id: UUID, payload: str) -> None:
    message = f"{user_id} {payload}"
    send_after_commit(session, lambda broker: broker.redis.publish(broker.event_channel, message))
