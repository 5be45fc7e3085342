import pytest

from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from tests.support.api import get_day, post_login, read_json, use_session


@pytest.fixture
async def demo_client(anonymous_client, settings, clock):
    await seed_demo_account(settings, clock())
    response = await post_login(anonymous_client, email=DEMO_EMAIL, password=DEMO_PASSWORD)
    return use_session(anonymous_client, response)


async def test_demo_account_has_weeks_of_meals_and_workouts(demo_client):
    summary = read_json(await demo_client.get("/summaries?period=month&startDate=2026-12-01"))

    assert 25 <= summary["loggedDayCount"] < 30
    assert 1500 < summary["averages"]["kcal"] < 2800
    assert summary["workoutCount"] > 10


async def test_demo_routines_have_a_last_session(demo_client):
    routines = read_json(await demo_client.get("/routines"))

    assert [len(routine["exercises"][0]["lastSets"]) for routine in routines] == [3, 3]


async def test_seeding_again_adds_only_the_missing_days(demo_client, settings, clock):
    seeded_day = await get_day(demo_client)
    clock.advance(days=1)

    await seed_demo_account(settings, clock())

    assert await get_day(demo_client) == seeded_day
    assert (await get_day(demo_client, "2027-01-13"))["entries"]
