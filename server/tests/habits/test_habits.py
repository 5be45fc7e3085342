import pytest

from tests.support.api import (
    TODAY,
    check_habit,
    create_habit,
    get_day,
    read_json,
    read_validation_message,
)


async def update_habit(client, habit, **fields):
    return read_json(await client.patch(f"/habits/{habit['id']}", json=fields))


async def test_habits_are_listed_in_creation_order_with_archived_ones(client):
    first_habit = await create_habit(client, name="Walk")
    second_habit = await create_habit(client, name="Read", time="21:30", reminder=True)

    first_habit = await update_habit(client, first_habit, archived=True)

    assert read_json(await client.get("/habits")) == [first_habit, second_habit]


async def test_creating_with_the_same_id_again_returns_the_first_habit(client):
    habit = await create_habit(client)

    assert await create_habit(client, id=habit["id"], name="Other") == habit


async def test_weekdays_are_sorted_without_duplicates(client):
    assert (await create_habit(client, days=[6, 0, 6]))["days"] == [0, 6]


async def test_a_habit_without_a_time_has_no_reminder(client):
    assert (await create_habit(client, reminder=True))["reminder"] is False


async def test_clearing_the_time_turns_the_reminder_off(client):
    habit = await create_habit(client, time="08:00", reminder=True)

    assert await update_habit(client, habit, time=None) == habit | {"time": None, "reminder": False}


async def test_renaming_keeps_the_other_fields(client):
    habit = await create_habit(client, time="08:00", reminder=True)

    assert await update_habit(client, habit, name="Yoga") == habit | {"name": "Yoga"}


@pytest.mark.parametrize("done", [True, False])
async def test_a_check_sets_a_value_and_does_not_toggle(client, done):
    habit = await create_habit(client)
    await check_habit(client, habit)

    await check_habit(client, habit, done=done)

    expected = [{"habitId": habit["id"], "date": TODAY, "done": done}]
    assert (await get_day(client))["habitChecks"] == expected


@pytest.mark.parametrize("fields", [{"archived": True}, {"days": [5]}])
async def test_a_past_day_keeps_its_checks_after_the_habit_changes(client, fields):
    habit = await create_habit(client)
    check = await check_habit(client, habit, "2027-01-05")

    await update_habit(client, habit, **fields)

    assert (await get_day(client, "2027-01-05"))["habitChecks"] == [check]


async def test_deleting_a_habit_deletes_its_checks(client):
    habit = await create_habit(client)
    await check_habit(client, habit)

    await client.delete(f"/habits/{habit['id']}")

    assert (await get_day(client))["habitChecks"] == []


async def test_a_range_of_checks_includes_both_ends(client):
    habit = await create_habit(client)
    checks = [await check_habit(client, habit, f"2027-01-{day}") for day in (10, 11, 17, 18)]

    response = await client.get("/habit-checks?startDate=2027-01-11&endDate=2027-01-17")

    assert read_json(response) == checks[1:3]


async def test_a_reversed_range_is_refused(client):
    response = await client.get("/habit-checks?startDate=2027-01-17&endDate=2027-01-11")

    assert "endDate should be 0 to 366 days after startDate" in read_validation_message(response)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"days": []}, "days: List should have at least 1 item"),
        ({"days": [7]}, "days.0: Input should be less than or equal to 6"),
        ({"name": "a" * 81}, "name: String should have at most 80 characters"),
    ],
)
async def test_an_invalid_habit_is_refused(client, fields, expected_message):
    response = await client.post("/habits", json={"name": "Walk", "days": [1]} | fields)

    assert read_validation_message(response).startswith(expected_message)
