import pytest

from tests.support.api import create_habit, post_login, read_error
from tests.support.tcp_proxy import open_tcp_proxy
from tests.support.waiting import receive_event, wait_for_close_code


@pytest.fixture
async def redis_proxy(run_settings):
    async with open_tcp_proxy(run_settings.redis_url, default_port=6379) as proxy:
        yield proxy


@pytest.fixture
def setting_overrides(redis_proxy):
    return {"redis_url": redis_proxy.url, "password_rate_limit": "1/hour"}


async def test_a_user_can_sign_in_during_an_outage(client, redis_proxy):
    redis_proxy.start_outage()

    assert (await post_login(client)).status_code == 200


async def test_sign_in_stays_rate_limited_during_an_outage(client, redis_proxy):
    redis_proxy.start_outage()
    await post_login(client, password="first guess")

    assert read_error(await post_login(client, password="second guess")) == (429, "rate_limited")


async def test_an_outage_closes_sockets_so_that_clients_refetch(client, redis_proxy, open_socket):
    websocket = await open_socket(client)

    redis_proxy.start_outage()

    assert await wait_for_close_code(websocket) == 1013


async def test_events_resume_after_an_outage(client, redis_proxy, open_socket):
    first_websocket = await open_socket(client)
    redis_proxy.start_outage()
    await wait_for_close_code(first_websocket)
    redis_proxy.end_outage()

    websocket = await open_socket(client)
    await create_habit(client)

    assert (await receive_event(websocket))["topic"] == "habits"
