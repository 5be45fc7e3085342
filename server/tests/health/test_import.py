from uuid import uuid4

import pytest

from tests.support.api import (
    TODAY,
    build_workout,
    get_day,
    get_only_entry,
    get_usage,
    import_health_data,
    update_entry,
)


async def test_a_workout_becomes_an_activity_for_no_credit(client):
    workout = build_workout(id=str(uuid4()))

    await import_health_data(client, [workout])

    expected = workout | {"kind": "activity", "source": "health", "status": "parsed"}
    assert (await get_only_entry(client)).items() >= expected.items()
    assert (await get_usage(client))["parses"] == 0


async def test_a_renamed_workout_is_not_imported_again(client):
    await import_health_data(client, [build_workout()])
    await update_entry(client, await get_only_entry(client), rawText="Park run")

    await import_health_data(client, [build_workout()])

    assert (await get_only_entry(client))["rawText"] == "Park run"


async def test_a_deleted_workout_stays_deleted(client):
    await import_health_data(client, [build_workout()])
    await client.delete(f"/entries/{(await get_only_entry(client))['id']}")

    await import_health_data(client, [build_workout()])

    assert (await get_day(client))["entries"] == []


async def test_a_workout_that_is_listed_twice_is_imported_once(client):
    await import_health_data(client, [build_workout(), build_workout()])

    assert len((await get_day(client))["entries"]) == 1


async def test_two_users_can_import_the_same_external_id(client, other_client):
    await import_health_data(client, [build_workout()])

    await import_health_data(other_client, [build_workout()])

    assert len((await get_day(other_client))["entries"]) == 1


@pytest.mark.parametrize("empty_value", [None, 0])
async def test_an_empty_reply_erases_neither_steps_nor_sleep(client, empty_value):
    await import_health_data(client, days=[{"date": TODAY, "steps": 4500, "sleepMin": 450}])

    empty_day = {"date": TODAY, "steps": empty_value, "sleepMin": empty_value}
    await import_health_data(client, days=[empty_day])

    assert (await get_day(client))["metrics"] == {
        "waterMl": 0,
        "steps": 4500,
        "stepsSource": "health",
        "sleepMin": 450,
        "sleepSource": "health",
    }
