import asyncio

import pytest
from sqlalchemy import select

from dayleaf.jobs.models import EstimateJob
from dayleaf.jobs.runner import MAX_ATTEMPT_COUNT
from tests.support.api import (
    build_item,
    create_entry,
    get_day,
    get_only_entry,
    get_usage,
    update_entry,
)
from tests.support.waiting import wait_until


@pytest.fixture
async def start_blocked_worker(estimator, run_jobs):
    """Start a worker that stays inside its first estimate until the test ends."""
    tasks = []

    async def start_worker():
        started = asyncio.Event()

        async def block_estimate():
            started.set()
            await asyncio.Event().wait()

        estimator.during_next_call = block_estimate
        tasks.append(asyncio.create_task(run_jobs()))
        await started.wait()
        return tasks[-1]

    yield start_worker
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def test_entries_are_estimated_in_the_order_they_were_sent(client, estimator, run_jobs):
    for text, time in [("soup", "20:00"), ("toast", "07:00"), ("salad", "12:00")]:
        await create_entry(client, rawText=text, time=time)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    assert [text for text, _ in estimator.text_calls] == ["soup", "toast", "salad"]


async def test_a_late_estimate_never_overwrites_an_edit(client, estimator, run_jobs):
    entry = await create_entry(client)
    estimator.during_next_call = lambda: update_entry(client, entry, items=[build_item(kcal=150)])

    await run_jobs()

    entry = await get_only_entry(client)
    assert (entry["status"], entry["kcal"]) == ("edited", 150)


async def test_text_that_changes_mid_estimate_is_estimated_again_free(client, estimator, run_jobs):
    entry = await create_entry(client, rawText="toast")
    estimator.during_next_call = lambda: update_entry(client, entry, rawText="bagel")

    await run_jobs()

    assert [text for text, _ in estimator.text_calls] == ["toast", "bagel"]
    assert (await get_usage(client))["parses"] == 1


async def test_an_entry_that_is_deleted_mid_estimate_stays_deleted(client, estimator, run_jobs):
    entry = await create_entry(client)
    estimator.during_next_call = lambda: client.delete(f"/entries/{entry['id']}")

    await run_jobs()

    assert (await get_day(client))["entries"] == []


async def test_no_connection_is_held_during_an_estimate(client, storage, start_blocked_worker):
    await create_entry(client)

    await start_blocked_worker()

    assert storage.session_factory().bind.pool.checkedout() == 0


async def test_a_slow_estimate_does_not_hold_up_another_user(
    client, other_client, start_blocked_worker, run_jobs
):
    await create_entry(client)
    await start_blocked_worker()
    await create_entry(other_client)

    await run_jobs()

    assert (await get_only_entry(client))["status"] == "pending"
    assert (await get_only_entry(other_client))["status"] == "parsed"


async def test_a_dead_workers_job_runs_again_after_its_lease(
    client, settings, clock, start_blocked_worker, run_jobs
):
    await create_entry(client)
    (await start_blocked_worker()).cancel()

    clock.advance(seconds=settings.estimate_lease_seconds)
    await run_jobs()

    assert (await get_only_entry(client))["status"] == "parsed"
    assert (await get_usage(client))["parses"] == 1


async def test_a_job_that_keeps_killing_workers_fails_and_is_refunded(
    client, settings, clock, start_blocked_worker, run_jobs
):
    await create_entry(client)
    for _ in range(MAX_ATTEMPT_COUNT):
        (await start_blocked_worker()).cancel()
        clock.advance(seconds=settings.estimate_lease_seconds)

    await run_jobs()

    assert (await get_only_entry(client))["status"] == "failed"
    assert (await get_usage(client))["parses"] == 0


@pytest.mark.parametrize("setting_overrides", [{"estimate_lease_seconds": 0.1}])
async def test_a_running_worker_renews_its_lease(client, storage, clock, start_blocked_worker):
    async def is_leased():
        async with storage.session_factory() as session:
            return await session.scalar(select(EstimateJob.lease_expires_at)) > clock.now

    await create_entry(client)
    await start_blocked_worker()

    clock.advance(minutes=1)

    assert await wait_until(is_leased)
