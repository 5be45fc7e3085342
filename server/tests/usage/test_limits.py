import asyncio
from collections import Counter
from datetime import UTC, datetime

import pytest

from tests.support.api import (
    build_entry,
    create_entry,
    get_account,
    get_day,
    get_usage,
    purchase_premium,
    read_error,
    sign_up,
)


@pytest.fixture
async def client_at_limit(client):
    for _ in range(15):
        await create_entry(client, date="2027-01-01")
    return client


async def set_time_zone(client, time_zone):
    assert (await client.patch("/account", json={"timeZone": time_zone})).is_success


async def test_the_account_states_the_limits_of_both_tiers(client):
    assert (await get_account(client))["tierLimits"] == {
        "free": {"parses": 15, "photos": 3, "chats": 10, "readings": 2},
        "premium": {"parses": 100, "photos": 20, "chats": 100, "readings": 10},
    }


async def test_thirty_simultaneous_entries_spend_exactly_fifteen_credits(client):
    bodies = [build_entry(date=f"2026-12-{day:02}") for day in range(1, 31)]

    responses = await asyncio.gather(*(client.post("/entries", json=body) for body in bodies))

    assert Counter(response.status_code for response in responses) == {201: 15, 429: 15}
    assert (await get_usage(client))["parses"] == 15


async def test_text_over_the_limit_is_refused_and_not_stored(client_at_limit):
    response = await client_at_limit.post("/entries", json=build_entry())

    assert read_error(response) == (429, "limit")
    assert (await get_day(client_at_limit))["entries"] == []


async def test_refused_text_saves_as_manual_under_the_same_key(client_at_limit):
    client_at_limit.headers["Idempotency-Key"] = "key"
    await client_at_limit.post("/entries", json=build_entry())

    entry = await create_entry(client_at_limit, source="manual")

    assert (entry["source"], entry["kcal"]) == ("manual", 0)


async def test_premium_raises_the_limit_at_once(client_at_limit):
    await purchase_premium(client_at_limit)

    assert (await create_entry(client_at_limit))["status"] == "pending"


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 0)])
async def test_counters_reset_at_local_midnight(anonymous_client, clock, minutes, expected_count):
    clock.now = datetime(2027, 1, 12, 22, 0, tzinfo=UTC)
    client = await sign_up(anonymous_client, timeZone="Europe/Berlin")
    await create_entry(client)

    clock.advance(minutes=minutes)

    assert (await get_usage(client))["parses"] == expected_count


async def test_the_reset_time_follows_daylight_saving(anonymous_client, clock):
    clock.now = datetime(2027, 3, 27, 23, 30, tzinfo=UTC)

    usage = await get_usage(await sign_up(anonymous_client, timeZone="Europe/Berlin"))

    assert (usage["date"], usage["resetsAt"]) == ("2027-03-28", "2027-03-28T22:00:00Z")


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
async def test_changing_the_time_zone_brings_no_credits(client_at_limit, time_zone):
    await set_time_zone(client_at_limit, time_zone)

    assert read_error(await client_at_limit.post("/entries", json=build_entry())) == (429, "limit")


async def test_after_moving_west_the_day_ends_at_the_new_midnight(client, clock):
    await create_entry(client)
    await set_time_zone(client, "America/New_York")

    clock.now = datetime(2027, 1, 13, 1, 0, tzinfo=UTC)

    usage = await get_usage(client)
    assert (usage["parses"], usage["resetsAt"]) == (1, "2027-01-13T05:00:00Z")


async def test_a_refund_after_midnight_leaves_the_new_day_unchanged(client, clock):
    entry = await create_entry(client)
    clock.advance(days=1)
    await create_entry(client)

    await client.delete(f"/entries/{entry['id']}")

    assert (await get_usage(client))["parses"] == 1
