import pytest

from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account
from tests.support.api import build_auth_header, get_day, read_json


@pytest.fixture
async def demo_client(anonymous_client, settings, clock):
    await seed_demo_account(settings, clock())
    credentials = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}
    session = read_json(await anonymous_client.post("/auth/login", json=credentials))
    anonymous_client.headers.update(build_auth_header(session["token"]))
    return anonymous_client


async def test_demo_account_has_weeks_of_meals_workouts_and_routines(demo_client):
    summary = read_json(await demo_client.get("/summaries?period=month&startDate=2026-12-01"))
    routines = read_json(await demo_client.get("/routines"))

    assert 25 <= summary["loggedDayCount"] < 30
    assert 1500 < summary["averages"]["kcal"] < 2800
    assert summary["workoutCount"] > 10
    assert [len(routine["exercises"][0]["lastSets"]) for routine in routines] == [3, 3]


async def test_seeding_again_adds_only_the_missing_days(demo_client, settings, clock):
    seeded_day = await get_day(demo_client)
    clock.advance(days=1)

    await seed_demo_account(settings, clock())

    assert await get_day(demo_client) == seeded_day
    assert (await get_day(demo_client, "2027-01-13"))["entries"]
