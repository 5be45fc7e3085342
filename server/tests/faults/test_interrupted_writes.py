"""A client retries each write with its Idempotency-Key, as the app does, while a fault occurs."""

import asyncio
from contextlib import suppress
from random import Random

import httpx
import pytest

from dev.child_process import start_processes
from tests.faults.estimates import Outcome, wait_for_outcome
from tests.support.api import TODAY, build_entry, get_day
from tests.support.waiting import wait_until

WRITE_COUNT = 12
SEED = 8


async def post_until_acknowledged(client, path, body, key):
    async def is_acknowledged():
        with suppress(httpx.TransportError):
            response = await client.post(path, json=body, headers={"Idempotency-Key": key})
            assert response.status_code in (200, 201, 503), response.text
            return response.is_success

    assert await wait_until(is_acknowledged)


def start_writes(client):
    """Every call sends the same writes, with the same keys."""
    requests = [("/entries", build_entry()), (f"/metrics/{TODAY}/water", {"deltaMl": 250})]
    return [
        asyncio.create_task(post_until_acknowledged(client, path, body, key=str(index)))
        for index, (path, body) in enumerate(requests * WRITE_COUNT)
    ]


async def drop_database_connections(deployment):
    random = Random(SEED)
    for _ in range(30):
        await asyncio.to_thread(
            deployment.execute_sql,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()",
        )
        await asyncio.sleep(random.uniform(0, 0.08))


async def restart_api_process(deployment):
    deployment.apis[0].kill()
    start_processes(deployment.apis)


@pytest.mark.parametrize("inject_fault", [drop_database_connections, restart_api_process])
async def test_each_write_is_applied_exactly_once(deployment, live_client, inject_fault):
    writes = start_writes(live_client)
    await asyncio.wait(writes, return_when=asyncio.FIRST_COMPLETED)

    await inject_fault(deployment)
    await asyncio.gather(*writes)
    # As if every response had been lost as well.
    await asyncio.gather(*start_writes(live_client))

    assert await wait_for_outcome(live_client) == Outcome(["parsed"] * WRITE_COUNT, WRITE_COUNT)
    assert (await get_day(live_client))["metrics"]["waterMl"] == 250 * WRITE_COUNT
