import pytest

from tests.support.api import (
    build_gym_session,
    build_set,
    create_gym_session,
    create_routine,
    get_only_entry,
    get_usage,
    read_json,
    read_validation_message,
)


@pytest.fixture
async def routine(client):
    """Has the exercises Squat and Lunge."""
    return await create_routine(client)


async def get_only_routine(client):
    [routine] = read_json(await client.get("/routines"))
    return routine


async def put_exercises(client, routine, exercises):
    body = {"name": routine["name"], "exercises": exercises}
    return await client.put(f"/routines/{routine['id']}", json=body)


async def log_sets(client, routine, weights, exercise_index=0, **fields):
    exercise = routine["exercises"][exercise_index]
    sets = [
        build_set(exerciseId=exercise["id"], setNo=number, weightKg=weight)
        for number, weight in enumerate(weights, start=1)
    ]
    return await create_gym_session(client, routineId=routine["id"], sets=sets, **fields)


async def get_last_weights(client):
    exercises = (await get_only_routine(client))["exercises"]
    return {
        exercise["name"]: [last_set["weightKg"] for last_set in exercise["lastSets"]]
        for exercise in exercises
    }


async def test_a_new_routine_has_no_last_session(client, routine):
    assert routine["lastSessionDate"] is None
    assert await get_last_weights(client) == {"Squat": [], "Lunge": []}


async def test_creating_with_the_same_id_again_returns_the_first_routine(client, routine):
    assert await create_routine(client, id=routine["id"], name="Other") == routine


async def test_exercises_can_be_reordered_added_and_removed(client, routine):
    await put_exercises(client, routine, [routine["exercises"][1], {"name": "Deadlift"}])

    exercises = (await get_only_routine(client))["exercises"]

    assert [(item["order"], item["name"]) for item in exercises] == [(0, "Lunge"), (1, "Deadlift")]


async def test_an_exercise_id_cannot_appear_twice(client, routine):
    response = await put_exercises(client, routine, [routine["exercises"][0]] * 2)

    assert read_validation_message(response).startswith("exercises: Each exercise should have")


async def test_a_session_becomes_an_activity_with_set_logs_for_no_credit(client):
    sets = [build_set(setNo=1), build_set(setNo=2, weightKg=0)]

    await create_gym_session(client, sets=sets)

    entry = await get_only_entry(client)
    assert (entry["kind"], entry["source"], entry["setLogs"]) == ("activity", "routine", sets)
    assert (await get_usage(client))["parses"] == 0


async def test_burned_kcal_need_a_duration(client):
    assert (await create_gym_session(client, durationMin=45))["kcalBurned"] > 0
    assert (await create_gym_session(client, durationMin=None))["kcalBurned"] is None


async def test_the_last_session_is_the_latest_by_date_not_by_upload(client, routine):
    await log_sets(client, routine, [60, 60, 62.5], date="2027-01-10")

    await log_sets(client, routine, [50], date="2027-01-03")

    assert (await get_last_weights(client))["Squat"] == [60, 60, 62.5]
    assert (await get_only_routine(client))["lastSessionDate"] == "2027-01-10"


async def test_a_skipped_exercise_keeps_the_sets_of_an_earlier_session(client, routine):
    await log_sets(client, routine, [20], exercise_index=1, date="2027-01-03")

    await log_sets(client, routine, [60], exercise_index=0, date="2027-01-10")

    assert await get_last_weights(client) == {"Squat": [60], "Lunge": [20]}


async def test_a_renamed_exercise_keeps_its_last_sets(client, routine):
    await log_sets(client, routine, [60])

    await put_exercises(client, routine, [routine["exercises"][0] | {"name": "Back squat"}])

    assert await get_last_weights(client) == {"Back squat": [60]}


async def test_history_survives_the_deletion_of_its_routine(client, routine):
    entry = await log_sets(client, routine, [60])

    await client.delete(f"/routines/{routine['id']}")

    assert read_json(await client.get("/routines")) == []
    assert await get_only_entry(client) == entry


async def test_another_users_sets_never_appear_as_last_sets(client, other_client, routine):
    await log_sets(other_client, routine, [100])

    assert await get_only_routine(client) == routine


@pytest.mark.parametrize("pounds", [2.5, 45, 135])
async def test_a_weight_in_pounds_survives_storage_in_kilograms(client, routine, pounds):
    kilograms_per_pound = 0.45359237

    await log_sets(client, routine, [pounds * kilograms_per_pound])

    [weight_kg] = (await get_last_weights(client))["Squat"]
    assert round(weight_kg / kilograms_per_pound, 2) == pounds


async def test_negative_reps_are_refused(client):
    response = await client.post("/gym-sessions", json=build_gym_session(sets=[build_set(reps=-1)]))

    expected = "sets.0.reps: Input should be greater than or equal to 0"
    assert read_validation_message(response) == expected
