from redis.asyncio import Redis

from dev.child_process import kill_processes, start_processes
from tests.faults.estimates import FOOD_REPLY, UNKNOWN_FOOD, Outcome, wait_for_outcome
from tests.support.api import create_entry
from tests.support.model_server import NO_RESPONSE
from tests.support.waiting import wait_until


async def test_an_estimate_survives_a_killed_worker(deployment, model_server, live_client):
    model_server.set_responses(NO_RESPONSE, FOOD_REPLY)
    await create_entry(live_client, rawText=UNKNOWN_FOOD)
    await model_server.wait_for_request()

    kill_processes(deployment.workers)
    start_processes(deployment.workers)

    assert await wait_for_outcome(live_client) == Outcome(["parsed"], credit_count=1)


async def test_a_queued_estimate_survives_a_redis_flush(deployment, live_client):
    kill_processes(deployment.workers)
    async with Redis.from_url(deployment.redis_url) as redis:
        await redis.flushall()
        await create_entry(live_client)
        assert await wait_until(redis.dbsize)

        await redis.flushall()
    start_processes(deployment.workers)

    assert await wait_for_outcome(live_client) == Outcome(["parsed"], credit_count=1)


async def test_a_running_estimate_survives_a_redis_restart(deployment, model_server, live_client):
    model_server.set_responses(FOOD_REPLY)
    model_server.responding.clear()
    await create_entry(live_client, rawText=UNKNOWN_FOOD)
    await model_server.wait_for_request()

    deployment.redis.kill()
    start_processes([deployment.redis])
    model_server.responding.set()

    assert await wait_for_outcome(live_client) == Outcome(["parsed"], credit_count=1)


async def test_an_entry_sent_while_redis_is_down_is_estimated_afterwards(deployment, live_client):
    deployment.redis.kill()

    await create_entry(live_client)
    start_processes([deployment.redis])

    assert await wait_for_outcome(live_client) == Outcome(["parsed"], credit_count=1)
