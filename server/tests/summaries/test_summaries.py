import pytest

from tests.support.api import (
    TODAY,
    build_item,
    check_habit,
    create_entry,
    create_habit,
    create_photo_entry,
    read_error,
    read_json,
    update_entry,
    update_metrics,
)


async def get_summary(client, period="week", start_date=TODAY):
    params = {"period": period, "startDate": start_date}
    return read_json(await client.get("/summaries", params=params))


async def log_meal(client, kcal, **fields):
    await create_entry(client, source="manual", items=[build_item(kcal=kcal)], **fields)


@pytest.mark.parametrize(
    ("period", "date", "expected"),
    [
        ("day", "2027-01-12", ("2027-01-12", "2027-01-12", 1)),
        ("week", "2027-01-01", ("2026-12-28", "2027-01-03", 7)),
        ("week", "2000-01-01", ("1999-12-27", "2000-01-02", 7)),
        ("month", "2027-02-10", ("2027-02-01", "2027-02-28", 28)),
        ("month", "2028-02-01", ("2028-02-01", "2028-02-29", 29)),
    ],
)
async def test_period_covers_each_calendar_date(client, period, date, expected):
    summary = await get_summary(client, period, date)

    assert (summary["startDate"], summary["endDate"], len(summary["days"])) == expected


async def test_empty_period_has_no_averages_and_no_best_day(client):
    summary = await get_summary(client)

    assert (summary["loggedDayCount"], summary["bestDay"]) == (0, None)
    assert (summary["averages"]["kcal"], summary["averages"]["sleepMin"]) == (0, None)


async def test_day_combines_entries_metrics_and_habits(client):
    await log_meal(client, 300)
    await log_meal(client, 500)
    await create_entry(client, source="manual", kind="activity", kcalBurned=250)
    await update_metrics(client, waterMl=750, steps=4000, sleepMin=420)
    await check_habit(client, await create_habit(client))
    await check_habit(client, await create_habit(client), done=False)

    summary = await get_summary(client)

    assert summary["workoutCount"] == 1
    assert summary["days"][1] == {
        "date": TODAY,
        "entryCount": 3,
        "kcal": 800,
        "proteinG": 17,
        "carbsG": 22.8,
        "fatG": 16,
        "kcalBurned": 250,
        "waterMl": 750,
        "steps": 4000,
        "sleepMin": 420,
        "habitsDone": 1,
    }


async def test_averages_skip_days_without_entries(client):
    await log_meal(client, 1000, date="2027-01-11")
    await log_meal(client, 2000, date="2027-01-14")
    await update_metrics(client, "2027-01-11", waterMl=1000)
    await update_metrics(client, "2027-01-12", waterMl=3000)

    summary = await get_summary(client)

    assert summary["loggedDayCount"] == 2
    assert (summary["averages"]["kcal"], summary["averages"]["waterMl"]) == (1500, 500)


async def test_night_without_a_record_does_not_lower_average_sleep(client):
    await log_meal(client, 100, date="2027-01-11")
    await log_meal(client, 100)
    await update_metrics(client, sleepMin=480)

    assert (await get_summary(client))["averages"]["sleepMin"] == 480


async def test_sunday_and_monday_are_in_different_weeks(client):
    await log_meal(client, 100, date="2027-01-10")
    await log_meal(client, 200, date="2027-01-11")

    summary = await get_summary(client, "week", "2027-01-10")

    assert [day["kcal"] for day in summary["days"]] == [0, 0, 0, 0, 0, 0, 100]


@pytest.mark.parametrize(
    ("period", "first_date", "last_date"),
    [("week", "2026-12-31", "2027-01-01"), ("month", "2028-02-01", "2028-02-29")],
)
async def test_average_spans_new_year_and_a_leap_day(client, period, first_date, last_date):
    await log_meal(client, 100, date=first_date)
    await log_meal(client, 300, date=last_date)

    assert (await get_summary(client, period, first_date))["averages"]["kcal"] == 200


async def test_best_day_ranks_habits_above_steps(client):
    await update_metrics(client, "2027-01-11", steps=20_000)
    await check_habit(client, await create_habit(client))

    assert (await get_summary(client))["bestDay"] == TODAY


@pytest.mark.parametrize(("later_steps", "expected"), [(5001, "2027-01-13"), (5000, "2027-01-11")])
async def test_best_day_tie_goes_to_steps_and_then_to_the_earlier_day(
    client, later_steps, expected
):
    habit = await create_habit(client)
    for date, steps in (("2027-01-13", later_steps), ("2027-01-11", 5000)):
        await check_habit(client, habit, date)
        await update_metrics(client, date, steps=steps)

    assert (await get_summary(client))["bestDay"] == expected


async def test_only_a_day_has_kcal_by_hour(client):
    for kcal, time in ((50, "00:10"), (100, "08:00"), (200, "08:59"), (400, "23:59")):
        await log_meal(client, kcal, time=time)

    assert (await get_summary(client, "day"))["kcalByHour"] == [50, *[0] * 7, 300, *[0] * 14, 400]
    assert (await get_summary(client, "week"))["kcalByHour"] == []


async def test_photo_entry_counts_once_it_is_confirmed(client, run_jobs):
    entry = await create_photo_entry(client)
    await run_jobs()
    assert (await get_summary(client))["loggedDayCount"] == 0

    await update_entry(client, entry, confirmed=True)

    assert (await get_summary(client))["averages"]["kcal"] == 220


async def test_summary_excludes_other_users(client, other_client):
    empty_summary = await get_summary(client, "day")
    await log_meal(other_client, 500)
    await update_metrics(other_client, steps=1000)
    await check_habit(other_client, await create_habit(other_client))

    assert await get_summary(client, "day") == empty_summary


@pytest.mark.parametrize(
    "query", ["period=year&startDate=2027-01-01", "period=day&startDate=2027-02-30"]
)
async def test_invalid_period_or_date_is_refused(client, query):
    assert read_error(await client.get(f"/summaries?{query}")) == (422, "validation")
