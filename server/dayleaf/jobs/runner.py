"""The worker's side of estimate jobs.

A job takes two short transactions, one to lease it and one to finish it. The Estimator runs between
them, with no database connection held.
"""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from dayleaf.accounts.locking import lock_user
from dayleaf.clock import Clock
from dayleaf.database import CONNECTION_ERRORS
from dayleaf.entries.schemas import EntryNumbers
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimateError, Estimator
from dayleaf.jobs.models import EstimateJob
from dayleaf.jobs.results import JobResult, convert_estimate, finish_job
from dayleaf.meals.service import find_latest_items
from dayleaf.settings import Settings
from dayleaf.storage import Storage
from dayleaf.usage.models import Counter

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
"""A job that has outlived this many leases probably kills its worker, and fails instead."""


@dataclass(frozen=True)
class JobRunner:
    settings: Settings
    storage: Storage
    estimator: Estimator
    clock: Clock

    async def run_user_jobs(self, user_id: UUID) -> None:
        """Run the user's jobs oldest first. Returns at once if another worker is running them."""
        while job := await self._lease_oldest_job(user_id):
            result = await self._reuse_meal(job)
            if result is None and job.attempt_count <= MAX_ATTEMPT_COUNT:
                result = await self._estimate_under_lease(job)
            await self._store_result(job, result)

    async def _lease_oldest_job(self, user_id: UUID) -> EstimateJob | None:
        async with self.storage.session_factory.begin() as session:
            await lock_user(session, user_id)
            job = await session.scalar(
                select(EstimateJob)
                .where(EstimateJob.user_id == user_id)
                .order_by(EstimateJob.id)
                .limit(1)
            )
            if job is None or (job.lease_expires_at and self.clock() < job.lease_expires_at):
                return None
            job.attempt_count += 1
            job.lease_expires_at = self._compute_lease_expiry()
            return job

    async def _reuse_meal(self, job: EstimateJob) -> JobResult | None:
        if not job.reuses_meal or job.entry.kind is not EntryKind.FOOD:
            return None
        async with self.storage.session_factory() as session:
            items = await find_latest_items(session, job.user_id, job.entry.raw_text)
        return JobResult(EntryKind.FOOD, EntryNumbers(items=items)) if items else None

    async def _estimate_under_lease(self, job: EstimateJob) -> JobResult | None:
        async with asyncio.TaskGroup() as tasks:
            estimate = tasks.create_task(self._estimate_entry(job))
            while True:
                await asyncio.wait([estimate], timeout=self.settings.estimate_lease_seconds / 3)
                if estimate.done():
                    return estimate.result()
                await self._renew_lease(job)

    async def _estimate_entry(self, job: EstimateJob) -> JobResult | None:
        kind = None if job.entry.detects_kind else job.entry.kind
        try:
            async with asyncio.timeout(self.settings.estimate_timeout_seconds):
                return convert_estimate(await self._call_estimator(job, kind), kind)
        except (EstimateError, TimeoutError) as error:
            logger.info("No estimate for entry %s: %r", job.entry_id, error)
        except Exception:
            # A defect must fail this entry alone, not block the user's later ones.
            logger.exception("The estimator crashed on entry %s", job.entry_id)
        return None

    async def _call_estimator(self, job: EstimateJob, kind: EntryKind | None) -> Estimate:
        if job.credit_counter is Counter.PHOTOS and kind is EntryKind.FOOD:
            jpeg = await self.storage.photo_store.read_photo(job.user_id, job.entry_id)
            return await self.estimator.estimate_photo(jpeg, job.entry.raw_text)
        return await self.estimator.estimate_text(job.entry.raw_text, kind)

    async def _renew_lease(self, job: EstimateJob) -> None:
        try:
            async with self.storage.session_factory.begin() as session:
                await session.execute(
                    update(EstimateJob)
                    .where(EstimateJob.id == job.id)
                    .values(lease_expires_at=self._compute_lease_expiry())
                )
        except CONNECTION_ERRORS:
            # At worst a second worker repeats the estimate; only one result is stored.
            logger.warning("Could not renew the lease of job %s", job.id)

    async def _store_result(self, leased_job: EstimateJob, result: JobResult | None) -> None:
        async with self.storage.session_factory.begin() as session:
            await lock_user(session, leased_job.user_id)
            job = await session.get(EstimateJob, leased_job.id)
            if job is None:
                return
            if job.entry.revision == leased_job.entry.revision:
                await finish_job(session, job, result, self.clock())
            else:
                # The entry was edited meanwhile. The next iteration estimates the new revision.
                job.lease_expires_at = None
                job.attempt_count = 0

    def _compute_lease_expiry(self) -> datetime:
        return self.clock() + timedelta(seconds=self.settings.estimate_lease_seconds)
