import pytest
from websockets.asyncio.client import connect

from tests.support.api import (
    TODAY,
    create_entry,
    create_gym_session,
    create_habit,
    create_routine,
    get_only_entry,
    log_in,
    purchase_premium,
    update_entry,
    update_metrics,
)
from tests.support.waiting import receive_change, receive_event, wait_for_close_code


@pytest.mark.parametrize(
    ("write", "topic", "date"),
    [
        (create_entry, "entries", TODAY),
        (create_entry, "account", None),
        (lambda client: update_metrics(client, steps=10), "metrics", TODAY),
        (create_habit, "habits", None),
        (create_routine, "routines", None),
        (create_gym_session, "routines", None),
        (purchase_premium, "account", None),
    ],
)
async def test_a_write_sends_its_topic_and_date(client, open_socket, write, topic, date):
    websocket = await open_socket(client)

    await write(client)

    expected = {"type": "changed", "topic": topic, "date": date}
    assert await receive_change(websocket, topic) == expected


async def test_the_workers_event_arrives_after_the_estimate_is_stored(client, open_socket, worker):
    websocket = await open_socket(client)
    await create_entry(client)

    await receive_change(websocket, "entries")
    await receive_change(websocket, "entries")

    assert (await get_only_entry(client))["status"] == "parsed"


async def test_a_moved_entry_sends_both_dates(client, open_socket):
    websocket = await open_socket(client)
    entry = await create_entry(client, source="manual")
    await receive_event(websocket)

    await update_entry(client, entry, date="2027-01-10")

    assert {(await receive_event(websocket))["date"] for _ in range(2)} == {TODAY, "2027-01-10"}


async def test_another_users_changes_are_not_sent(client, other_client, open_socket):
    websocket, other_websocket = await open_socket(client), await open_socket(other_client)
    await create_routine(other_client)
    await receive_event(other_websocket)

    await create_habit(client)

    assert (await receive_event(websocket))["topic"] == "habits"


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not json", b"\x00"])
async def test_a_first_message_without_a_valid_token_closes_with_4401(events_url, message):
    async with connect(events_url, proxy=None) as websocket:
        await websocket.send(message)

        assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
async def test_a_revoked_token_closes_with_4401(client, open_socket, method, path):
    websocket = await open_socket(client)

    await client.request(method, path)

    assert await wait_for_close_code(websocket) == 4401


async def test_signing_out_leaves_other_devices_connected(client, anonymous_client, open_socket):
    websocket = await open_socket(client)
    await (await log_in(anonymous_client)).post("/auth/logout")

    await create_habit(client)

    assert (await receive_event(websocket))["topic"] == "habits"
