import asyncio
from uuid import UUID

import pytest

from dayleaf.llm.llm_assistant import LlmAssistant
from dayleaf.readings.models import Reading
from dayleaf.readings.service import NEUTRAL_TEXT
from tests.support.api import (
    build_item,
    create_entry,
    get_usage,
    read_error,
    request_estimate,
    update_entry,
    update_metrics,
)
from tests.support.assistant_api import create_reading, get_reading, post_reading


@pytest.fixture
def assistant(model_server):
    model_server.set_responses({"text": "A **steady** day."}, {"text": "A calm day."})
    return LlmAssistant(model_server.create_client())


@pytest.fixture(autouse=True)
async def entry(client):
    return await log_meal(client, 600)


async def log_meal(client, kcal, **fields):
    return await create_entry(client, source="manual", items=[build_item(kcal=kcal)], **fields)


async def count_spent_credits(client):
    return (await get_usage(client))["readings"]


async def test_period_has_no_reading_at_first(client):
    assert await get_reading(client) is None


async def test_reading_is_stored_as_plain_text_for_one_credit(client):
    reading = await create_reading(client)

    assert (reading["text"], reading["outdated"]) == ("A steady day.", False)
    assert await get_reading(client) == reading
    assert await count_spent_credits(client) == 1


async def test_reopening_by_any_date_of_the_period_is_free(client):
    reading = await create_reading(client, period="week")

    assert await create_reading(client, period="week", startDate="2027-01-17") == reading
    assert await count_spent_credits(client) == 1


async def test_regenerating_replaces_the_reading_for_a_credit(client):
    await create_reading(client)

    await create_reading(client, regenerate=True)

    assert (await get_reading(client))["text"] == "A calm day."
    assert await count_spent_credits(client) == 2


async def test_replayed_regeneration_is_free(client):
    client.headers["Idempotency-Key"] = "key-1"
    reading = await create_reading(client, regenerate=True)

    assert await create_reading(client, regenerate=True) == reading
    assert await count_spent_credits(client) == 1


async def test_simultaneous_requests_share_one_reading(client):
    first, second = await asyncio.gather(create_reading(client), create_reading(client))

    assert first == second
    assert await count_spent_credits(client) == 1


async def test_limit_blocks_new_readings_but_not_reopening(client):
    reading = await create_reading(client)
    await create_reading(client, period="week")

    assert read_error(await post_reading(client, period="month")) == (429, "limit")
    assert await create_reading(client) == reading


async def test_empty_period_costs_nothing(client):
    response = await post_reading(client, period="week", startDate="2027-01-10")

    assert read_error(response) == (422, "empty_period")
    assert await count_spent_credits(client) == 0


async def test_failed_regeneration_keeps_the_reading_and_the_credit(client, model_server):
    reading = await create_reading(client)
    model_server.set_responses("nonsense")

    assert read_error(await post_reading(client, regenerate=True)) == (503, "assistant_unavailable")
    assert await get_reading(client) == reading
    assert await count_spent_credits(client) == 1


@pytest.mark.parametrize(
    ("text", "hide_calories"), [("You should eat less.", False), ("About 600 kcal.", True)]
)
async def test_twice_rejected_reading_is_neutral_and_free(
    client, model_server, text, hide_calories
):
    await client.patch("/account", json={"hideCalories": hide_calories})
    model_server.set_responses({"text": text})

    assert (await create_reading(client))["text"] == NEUTRAL_TEXT.format(period="day")
    assert await count_spent_credits(client) == 0


@pytest.mark.parametrize(("date", "expected"), [("2027-01-12", True), ("2027-01-11", False)])
async def test_new_entry_outdates_only_the_reading_of_its_period(client, date, expected):
    await create_reading(client)

    await log_meal(client, 100, date=date)

    assert (await get_reading(client))["outdated"] is expected


async def test_edited_entry_outdates_the_reading(client, entry):
    await create_reading(client)

    await update_entry(client, entry, items=[build_item(kcal=900)])

    assert (await get_reading(client))["outdated"] is True


async def test_re_estimated_entry_outdates_the_reading(client, clock, run_jobs):
    entry = await create_entry(client)
    await run_jobs()
    await create_reading(client)
    clock.advance(minutes=1)

    await request_estimate(client, entry)
    await run_jobs()

    assert (await get_reading(client))["outdated"] is True


async def test_past_day_is_compared_with_the_logged_days_of_the_week_before(client, model_server):
    for kcal, date in ((5000, "2027-01-03"), (2000, "2027-01-04"), (1000, "2027-01-11")):
        await log_meal(client, kcal, date=date)

    await create_reading(client, startDate="2027-01-11")

    data = model_server.get_user_data()
    assert (data["recent_day_count"], data["recent_averages"]["energy"]) == (1, "2,000 kcal")
    assert data["compared_with_recent_days"] == {"energy": "lower"}


async def test_unfinished_day_is_not_called_lower(client, model_server):
    await log_meal(client, 2000, date="2027-01-11")

    await create_reading(client)

    assert model_server.get_user_data()["compared_with_recent_days"] == {}


@pytest.fixture
async def week_facts(client, model_server, clock):
    """Sent on Friday, for a week with a meal and a run on Monday and a meal on Tuesday."""
    clock.advance(days=3)
    await log_meal(client, 5000, date="2027-01-10")
    await log_meal(client, 1000, date="2027-01-11", rawText="Two eggs and toast for lunch")
    await create_entry(client, source="manual", kind="activity", date="2027-01-11", rawText="run")
    await update_metrics(client, steps=12_400)

    await create_reading(client, period="week")
    return model_server.get_user_data()


async def test_week_averages_cover_its_logged_days(week_facts):
    assert week_facts["logged_day_count"] == 2
    assert week_facts["daily_averages"]["energy"] == "800 kcal"


async def test_week_prompt_names_the_best_day(week_facts):
    assert week_facts["best_day"]["date"] == "Tuesday 12 January"


async def test_only_past_days_count_as_days_without_entries(week_facts):
    assert week_facts["dates_without_entries"] == ["Wednesday 13 January", "Thursday 14 January"]


async def test_repeated_meals_are_counted_without_their_time_words(week_facts):
    assert week_facts["repeated_entries"]["food"] == {"two eggs and toast": 2}


async def test_workout_days_are_compared_with_the_other_days(week_facts):
    assert week_facts["workout_days_compared_with_others"] == {"energy": "higher"}


@pytest.mark.parametrize("period", ["day", "month"])
async def test_hidden_calories_are_not_sent_to_the_model(client, model_server, period):
    await client.patch("/account", json={"hideCalories": True})
    await log_meal(client, 100, date="2027-01-11")

    await create_reading(client, period=period)

    content = model_server.get_user_content()
    assert [word for word in ("kcal", "energy", "protein") if word in content] == []


async def test_reported_text_survives_regeneration(client, storage, clock):
    reading = await create_reading(client)
    await client.post(f"/readings/{reading['id']}/report")

    await create_reading(client, regenerate=True)

    async with storage.session_factory() as session:
        row = await session.get(Reading, UUID(reading["id"]))
    assert (row.text, row.reported_at) == (reading["text"], clock())


async def test_reading_is_invisible_to_another_user(client, other_client):
    reading_id = (await create_reading(client))["id"]

    assert await get_reading(other_client) is None
    assert (await post_reading(other_client, id=reading_id)).status_code == 404
