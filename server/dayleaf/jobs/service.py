"""The API's side of estimate jobs."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.broker import send_after_commit
from dayleaf.entries.models import Entry, EntryStatus
from dayleaf.estimates.estimator import EntryKind
from dayleaf.jobs.models import EstimateJob
from dayleaf.usage.models import Counter
from dayleaf.usage.service import refund_credit, spend_credit

ESTIMATE_TASK_NAME = "run_user_jobs"


async def create_job(
    session: AsyncSession, user: User, entry: Entry, now: datetime, *, reuses_meal: bool
) -> None:
    """Make `entry` pending for one credit, or raise LimitReachedError."""
    entry.status = EntryStatus.PENDING
    is_photo_of_meal = entry.has_photo and entry.kind is EntryKind.FOOD
    counter = Counter.PHOTOS if is_photo_of_meal else Counter.PARSES
    credit = await spend_credit(session, user, counter, now)
    session.add(
        EstimateJob(
            user_id=user.id,
            entry=entry,
            credit_date=credit.date,
            credit_counter=credit.counter,
            reuses_meal=reuses_meal,
        )
    )
    enqueue_user_jobs(session, user.id)


async def cancel_job(session: AsyncSession, entry: Entry) -> None:
    """Delete the job of `entry`, if it has one, and refund its credit."""
    if job := await session.scalar(select(EstimateJob).where(EstimateJob.entry_id == entry.id)):
        await refund_credit(session, job.credit)
        await session.delete(job)


def enqueue_user_jobs(session: AsyncSession, user_id: UUID) -> None:
    send_after_commit(session, lambda broker: broker.redis.enqueue_job(ESTIMATE_TASK_NAME, user_id))
