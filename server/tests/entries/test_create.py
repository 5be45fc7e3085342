from uuid import uuid4

import pytest

from tests.support.api import (
    build_entry,
    build_item,
    create_entry,
    get_day,
    get_only_entry,
    get_usage,
    read_validation_message,
    sign_up,
)


async def test_text_becomes_a_pending_entry_for_one_credit(client):
    response = await client.post("/entries", json=build_entry())

    assert response.status_code == 201
    assert response.json()["status"] == "pending"
    assert response.json() == await get_only_entry(client)
    assert (await get_usage(client))["parses"] == 1


async def test_kind_auto_reads_as_food_until_it_is_estimated(client):
    assert (await create_entry(client, kind="auto"))["kind"] == "food"


async def test_surrounding_whitespace_is_removed(client):
    assert (await create_entry(client, rawText="  one banana\n"))["rawText"] == "one banana"


async def test_a_manual_entry_keeps_its_items_for_no_credit(client):
    entry = await create_entry(client, source="manual", items=[build_item(), build_item(kcal=50)])

    assert (entry["status"], entry["kcal"], entry["proteinG"]) == ("edited", 200, 17)
    assert (await get_usage(client))["parses"] == 0


async def test_a_manual_entry_with_a_distance_is_an_activity(client):
    entry = await create_entry(client, source="manual", kind="auto", distanceKm=5)

    assert (entry["kind"], entry["distanceKm"]) == ("activity", 5)


async def test_creating_with_the_same_id_again_returns_the_first_entry(client):
    entry = await create_entry(client, id=str(uuid4()))

    assert await create_entry(client, id=entry["id"], rawText="other text") == entry
    assert (await get_usage(client))["parses"] == 1


@pytest.mark.parametrize(
    ("time_zone", "time"), [("Europe/Berlin", "00:30"), ("America/Los_Angeles", "19:30")]
)
async def test_an_entry_keeps_its_local_date_and_time(anonymous_client, time_zone, time):
    client = await sign_up(anonymous_client, timeZone=time_zone)

    await create_entry(client, date="2027-01-12", time=time)

    assert (await get_only_entry(client, "2027-01-12"))["time"] == time


async def test_the_longest_text_is_stored_in_any_script(client):
    text = "".join(chr(0x20000 + index * 7) for index in range(1000))

    await create_entry(client, rawText=text, source="manual", items=[build_item()])

    assert (await get_only_entry(client))["rawText"] == text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"rawText": "  "}, "rawText: String should have at least 1 character"),
        ({"rawText": "a" * 1001}, "rawText: String should have at most 1000 characters"),
        ({"rawText": "egg\0"}, "rawText: String should not contain a NUL character"),
        ({"date": "2027-02-30"}, "date: Input should be a valid date"),
        ({"date": "9999-12-31"}, "date: Date should be between 2000-01-01 and 2100-12-31"),
        ({"date": 1799712000}, "date: Input should be a date in the format YYYY-MM-DD"),
        ({"time": "24:00"}, "time: Input should be a time from 00:00 to 23:59"),
        ({"items": [build_item(kcal=5001)]}, "items.0.kcal: Input should be less than or equal"),
        ({"items": [build_item()] * 51}, "items: List should have at most 50 items"),
        ({"items": [build_item()]}, "body: items, durationMin, distanceKm and kcalBurned need"),
    ],
)
async def test_invalid_input_is_refused_with_its_field_and_bound(client, fields, expected_message):
    response = await client.post("/entries", json=build_entry(**fields))

    assert read_validation_message(response).startswith(expected_message)
    assert (await get_day(client))["entries"] == []


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [("ran 5 km this morning", "activity"), ("read for an hour", "leisure"), ("zorblax", "food")],
)
async def test_the_kind_of_a_manual_entry_is_detected(client, text, expected_kind):
    assert (await create_entry(client, rawText=text, source="manual"))["kind"] == expected_kind
