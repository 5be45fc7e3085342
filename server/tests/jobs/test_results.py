import asyncio
import math
from datetime import datetime

import pytest

from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from tests.support.api import (
    build_workout,
    create_entry,
    create_gym_session,
    get_day,
    get_only_entry,
    get_usage,
    import_health_data,
    read_validation_message,
    request_estimate,
    update_entry,
)
from tests.support.fakes import EGGS_AND_TOAST, build_meal_estimate

UNKNOWN_ITEM = EstimatedItem("zorblax", "", None, None)


async def test_an_entry_is_parsed_with_totals_that_sum_its_items(client, run_jobs):
    await create_entry(client)

    await run_jobs()

    entry = await get_only_entry(client)
    assert entry["status"] == "parsed"
    assert [item["kcal"] for item in entry["items"]] == [140, 80]
    assert [entry[key] for key in ("kcal", "proteinG", "carbsG", "fatG")] == [220, 15.3, 15.4, 10.5]


async def test_kind_auto_takes_the_kind_of_the_estimate(client, estimator, run_jobs):
    estimator.result = Estimate(EntryKind.ACTIVITY, duration_min=30, distance_km=5, kcal_burned=340)
    await create_entry(client, rawText="ran 5 km this afternoon", time="20:00")

    await run_jobs()

    entry = await get_only_entry(client)
    assert (entry["kind"], entry["distanceKm"], entry["time"]) == ("activity", 5, "15:00")


async def test_a_chosen_kind_is_passed_to_the_estimator(client, estimator, run_jobs):
    await create_entry(client, rawText="squash", kind="food")

    await run_jobs()

    assert estimator.text_calls == [("squash", EntryKind.FOOD)]


async def test_numbers_are_rounded(client, estimator, run_jobs):
    estimator.result = build_meal_estimate(kcal=99.6, protein_g=1.26)
    await create_entry(client)

    await run_jobs()

    [item] = (await get_only_entry(client))["items"]
    assert (item["kcal"], item["proteinG"]) == (100, 1.3)


async def test_an_unknown_food_stays_visible_beside_known_ones(client, estimator, run_jobs):
    estimator.result = Estimate(EntryKind.FOOD, (*EGGS_AND_TOAST.items, UNKNOWN_ITEM))
    await create_entry(client)

    await run_jobs()

    item = (await get_only_entry(client))["items"][-1]
    assert (item["name"], item["kcal"], item["estimated"]) == ("zorblax", 0, False)


@pytest.mark.parametrize(
    "result",
    [
        EstimateError("no food was recognized"),
        RuntimeError("a defect"),
        Estimate(EntryKind.FOOD, (UNKNOWN_ITEM,)),
        Estimate(EntryKind.ACTIVITY, duration_min=-5),
        build_meal_estimate(kcal=5001),
        build_meal_estimate(kcal=-1),
        build_meal_estimate(kcal=math.nan),
        build_meal_estimate(fat_g=math.inf),
    ],
)
async def test_an_unusable_estimate_fails_and_is_refunded(client, estimator, run_jobs, result):
    estimator.result = result
    pending_entry = await create_entry(client)

    await run_jobs()

    assert await get_only_entry(client) == pending_entry | {"status": "failed"}
    assert (await get_usage(client))["parses"] == 0


@pytest.mark.parametrize("setting_overrides", [{"estimate_timeout_seconds": 0.01}])
async def test_an_estimator_that_hangs_fails_the_entry(client, estimator, run_jobs):
    estimator.during_next_call = asyncio.Event().wait
    await create_entry(client)

    await run_jobs()

    assert (await get_only_entry(client))["status"] == "failed"


async def test_retrying_a_failed_entry_costs_one_credit_in_all(client, estimator, run_jobs):
    estimator.result = EstimateError()
    entry = await create_entry(client)
    await run_jobs()

    estimator.result = EGGS_AND_TOAST
    await request_estimate(client, entry)
    await run_jobs()

    assert (await get_only_entry(client))["status"] == "parsed"
    assert (await get_usage(client))["parses"] == 1


async def test_a_failed_re_estimate_keeps_the_earlier_numbers(client, estimator, run_jobs):
    entry = await create_entry(client)
    await run_jobs()

    estimator.result = EstimateError()
    await request_estimate(client, entry)
    await run_jobs()

    entry = await get_only_entry(client)
    assert (entry["status"], entry["kcal"]) == ("failed", 220)


async def test_requesting_an_estimate_for_a_pending_entry_is_free(client):
    await request_estimate(client, await create_entry(client))

    assert (await get_usage(client))["parses"] == 1


async def test_time_words_move_an_entry_and_its_first_day_says_where(client, run_jobs):
    await create_entry(client, rawText="had lentil soup for dinner yesterday")

    await run_jobs()

    entry = await get_only_entry(client, "2027-01-11")
    assert entry["time"] >= "18:00"
    assert (await get_day(client))["movedEntries"] == [
        {"id": entry["id"], "date": "2027-01-11", "time": entry["time"]}
    ]


async def test_a_re_estimate_does_not_move_the_entry_again(client, run_jobs):
    entry = await create_entry(client, rawText="toast yesterday")
    await run_jobs()

    await request_estimate(client, entry)
    await run_jobs()

    assert (await get_only_entry(client, "2027-01-11"))["id"] == entry["id"]


async def test_a_time_that_the_user_set_wins_over_time_words(client, run_jobs):
    await update_entry(client, await create_entry(client, rawText="toast yesterday"), time="09:15")

    await run_jobs()

    assert (await get_only_entry(client))["time"] == "09:15"


async def test_time_words_never_move_an_entry_out_of_the_date_range(client, run_jobs):
    await create_entry(client, rawText="toast yesterday", date="2000-01-01")

    await run_jobs()

    assert (await get_only_entry(client, "2000-01-01"))["status"] == "parsed"


@pytest.mark.parametrize("date", ["2027-01-12", "2027-01-11"], ids=["today", "previous day"])
async def test_dinner_that_is_logged_after_midnight_is_on_the_previous_date(
    client, clock, run_jobs, date
):
    clock.now = datetime.fromisoformat("2027-01-12 00:30+01:00")
    await client.patch("/account", json={"timeZone": "Europe/Berlin"})
    await create_entry(client, rawText="pasta for dinner", date=date, time="00:30")

    await run_jobs()

    assert (await get_only_entry(client, "2027-01-11"))["time"] == "19:00"


@pytest.mark.parametrize(
    "create_workout",
    [create_gym_session, lambda client: import_health_data(client, [build_workout()])],
    ids=["gym session", "health import"],
)
async def test_a_measured_workout_cannot_be_estimated(client, create_workout):
    await create_workout(client)
    entry = await get_only_entry(client)

    response = await client.post(f"/entries/{entry['id']}/estimate")

    assert "cannot be estimated" in read_validation_message(response)
