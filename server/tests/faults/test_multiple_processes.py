import json

from dev.event_client import connect_to_events
from tests.faults.estimates import FOOD_REPLY, UNKNOWN_FOOD, list_statuses, wait_for_outcome
from tests.support.api import create_entry
from tests.support.model_server import NO_RESPONSE
from tests.support.waiting import receive_change, wait_for_close_code


async def test_an_entry_posted_to_one_api_reaches_a_socket_on_the_other(deployment, live_client):
    async with connect_to_events(deployment.events_urls[1], live_client) as websocket:
        await create_entry(live_client)

        await receive_change(websocket, "entries")
        await receive_change(websocket, "entries")

    assert await list_statuses(live_client) == ["parsed"]


async def test_signing_out_at_one_api_closes_the_socket_on_the_other(deployment, live_client):
    async with connect_to_events(deployment.events_urls[1], live_client) as websocket:
        await live_client.post("/auth/logout")

        assert await wait_for_close_code(websocket) == 4401


async def test_two_workers_estimate_one_users_entries_in_order(model_server, live_client):
    texts = [f"{UNKNOWN_FOOD} {index}" for index in range(10)]
    model_server.set_responses(FOOD_REPLY)
    model_server.responding.clear()
    for text in texts:
        await create_entry(live_client, rawText=text)
    await model_server.wait_for_request()
    assert list_estimated_texts(model_server) == texts[:1]

    model_server.responding.set()
    await wait_for_outcome(live_client)

    assert list_estimated_texts(model_server) == texts


async def test_a_slow_estimate_does_not_block_another_user(model_server, create_live_client):
    # One more slow user than there are workers.
    slow_clients = [await create_live_client() for _ in range(3)]
    other_client = await create_live_client()
    model_server.set_responses(NO_RESPONSE)
    for client in slow_clients:
        await create_entry(client, rawText=UNKNOWN_FOOD)
    await model_server.wait_for_request()

    await create_entry(other_client)

    assert (await wait_for_outcome(other_client)).statuses == ["parsed"]
    assert [await list_statuses(client) for client in slow_clients] == [["pending"]] * 3


def list_estimated_texts(model_server):
    """A call that is repeated after an expired lease is listed once."""
    contents = (request.body["messages"][1]["content"] for request in model_server.requests)
    return list(dict.fromkeys(json.loads(content)["text"] for content in contents))
