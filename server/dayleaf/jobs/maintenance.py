"""The worker's periodic tasks."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import AuthSession, SignInCode
from dayleaf.idempotency.models import IdempotencyRecord
from dayleaf.jobs.models import EstimateJob
from dayleaf.jobs.service import enqueue_user_jobs

# Long, because a phone replays its last unanswered write whenever it is next opened.
IDEMPOTENCY_RETENTION = timedelta(days=365)


async def enqueue_stalled_jobs(session: AsyncSession, now: datetime) -> None:
    """Enqueue the jobs that no worker is running: Redis lost them, or their worker died."""
    user_ids = select(EstimateJob.user_id)
    leased_user_ids = user_ids.where(EstimateJob.lease_expires_at > now)
    for user_id in await session.scalars(user_ids.except_(leased_user_ids)):
        enqueue_user_jobs(session, user_id)


async def delete_expired_rows(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    await session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= now - IDEMPOTENCY_RETENTION)
    )
