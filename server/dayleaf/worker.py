"""The arq worker. PostgreSQL holds the jobs; an arq job only says whose jobs to look at."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from arq import Worker, cron, func
from arq.cron import CronJob
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.broker import REDIS_ERRORS, cancel_tasks
from dayleaf.clock import Clock
from dayleaf.estimates.estimator import Estimator
from dayleaf.jobs.maintenance import delete_expired_rows, enqueue_stalled_jobs
from dayleaf.jobs.runner import JobRunner
from dayleaf.jobs.service import ESTIMATE_TASK_NAME
from dayleaf.llm.metering import refund_expired_calls
from dayleaf.settings import Settings
from dayleaf.storage import open_storage

logger = logging.getLogger(__name__)

# arq's default of 0.5 s would be most of the time that a card stays pending.
POLL_DELAY_SECONDS = 0.02
# Jobs mostly wait for the model, so many users' jobs run at once.
MAX_CONCURRENT_JOB_COUNT = 100
JOB_TIMEOUT_SECONDS = 3600
SWEEP_INTERVAL_SECONDS = 5
RESTART_DELAY_SECONDS = 1


async def run_worker(settings: Settings, estimator: Estimator, clock: Clock) -> None:
    """Run until cancelled. arq exits when it loses Redis, so this loop starts it again."""
    async with open_storage(settings) as storage:
        runner = JobRunner(settings, storage, estimator, clock)
        logger.info("Worker started on queue %s", storage.broker.redis.default_queue_name)
        while True:
            try:
                await _run_arq_worker(runner)
            except REDIS_ERRORS as error:
                logger.warning("The worker lost Redis: %s", type(error).__name__)
            await asyncio.sleep(RESTART_DELAY_SECONDS)


async def _run_arq_worker(runner: JobRunner) -> None:
    async def run_user_jobs(ctx: dict[Any, Any], user_id: UUID) -> None:
        await _log_failure(runner.run_user_jobs(user_id))

    sweep_seconds = set(range(0, 60, SWEEP_INTERVAL_SECONDS))
    worker = Worker(
        functions=[func(run_user_jobs, name=ESTIMATE_TASK_NAME)],
        cron_jobs=[
            _create_cron_job(runner, enqueue_stalled_jobs, minute=None, second=sweep_seconds),
            _create_cron_job(runner, refund_expired_calls, minute=None, second={0}),
            _create_cron_job(runner, delete_expired_rows, minute=0, second={0}),
        ],
        redis_pool=runner.storage.broker.redis,
        queue_name=runner.storage.broker.redis.default_queue_name,
        poll_delay=POLL_DELAY_SECONDS,
        max_jobs=MAX_CONCURRENT_JOB_COUNT,
        job_timeout=JOB_TIMEOUT_SECONDS,
        keep_result=0,
        handle_signals=False,
    )
    polling = asyncio.create_task(worker.main())
    try:
        await asyncio.shield(polling)
    finally:
        await cancel_tasks([polling])
        await cancel_tasks(worker.tasks.values())


def _create_cron_job(
    runner: JobRunner,
    task: Callable[[AsyncSession, datetime], Awaitable[None]],
    minute: int | None,
    second: set[int],
) -> CronJob:
    async def run_in_transaction() -> None:
        async with runner.storage.session_factory.begin() as session:
            await task(session, runner.clock())

    async def run_task(ctx: dict[Any, Any]) -> None:
        await _log_failure(run_in_transaction())

    # arq derives job ids from the name, and job ids are global in Redis, not per queue.
    name = f"{runner.settings.redis_namespace}:{task.__name__}"
    return cron(run_task, name=name, minute=minute, second=second, run_at_startup=True)


async def _log_failure(task: Awaitable[None]) -> None:
    # arq would log the exception's message, which can quote journal text.
    try:
        await task
    except Exception:
        logger.exception("A worker task failed; the next sweep runs it again")
