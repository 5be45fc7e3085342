import asyncio

from tests.support.api import (
    TODAY,
    build_entry,
    create_entry,
    get_day,
    get_only_entry,
    get_usage,
    update_entry,
)

KEY = {"Idempotency-Key": "0b0c1c6e-7a53-4a0e-9d53-6f1f0c2f7d11"}


async def post_entry(client):
    return await client.post("/entries", json=build_entry(rawText="one banana"), headers=KEY)


async def post_water(client):
    return await client.post(f"/metrics/{TODAY}/water", json={"deltaMl": 250}, headers=KEY)


async def test_two_retries_after_a_lost_response_give_one_entry_and_one_credit(client):
    responses = [await post_entry(client) for _ in range(3)]

    assert [response.json() for response in responses] == [await get_only_entry(client)] * 3
    assert (await get_usage(client))["parses"] == 1


async def test_simultaneous_replays_are_applied_once(client):
    responses = await asyncio.gather(*(post_water(client) for _ in range(8)))

    assert [response.json()["waterMl"] for response in responses] == [250] * 8


async def test_a_replay_does_not_restore_a_deleted_entry(client):
    entry = (await post_entry(client)).json()
    await client.delete(f"/entries/{entry['id']}")

    assert (await post_entry(client)).status_code == 204
    assert (await get_day(client))["entries"] == []


async def test_a_replayed_edit_does_not_undo_a_later_one(client):
    entry = await create_entry(client)
    path = f"/entries/{entry['id']}"
    await client.patch(path, json={"rawText": "first edit"}, headers=KEY)
    await update_entry(client, entry, rawText="second edit")

    response = await client.patch(path, json={"rawText": "first edit"}, headers=KEY)

    assert response.json()["rawText"] == "second edit"


async def test_a_replayed_delete_does_not_remove_a_restored_entry(client):
    entry = await create_entry(client)
    await client.delete(f"/entries/{entry['id']}", headers=KEY)
    await create_entry(client, id=entry["id"])

    await client.delete(f"/entries/{entry['id']}", headers=KEY)

    assert (await get_only_entry(client))["id"] == entry["id"]


async def test_a_replayed_re_estimate_costs_no_second_credit(client, run_jobs):
    entry = await create_entry(client, source="manual")

    for _ in range(2):
        await client.post(f"/entries/{entry['id']}/estimate", headers=KEY)
        await run_jobs()

    assert (await get_usage(client))["parses"] == 1


async def test_two_users_can_send_the_same_key(client, other_client):
    await post_water(client)

    assert (await post_water(other_client)).json()["waterMl"] == 250
