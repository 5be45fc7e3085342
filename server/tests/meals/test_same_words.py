import pytest

from tests.support.api import (
    build_item,
    create_entry,
    create_photo_entry,
    get_only_entry,
    get_usage,
    request_estimate,
    update_entry,
)
from tests.support.fakes import build_meal_estimate

LATER_DATE = "2027-01-20"


@pytest.fixture
async def first_entry(client, estimator, run_jobs):
    """A "chicken wrap" of 450 kcal. From then on the estimator answers 700."""
    estimator.result = build_meal_estimate(kcal=450)
    entry = await create_entry(client, rawText="chicken wrap")
    await run_jobs()
    estimator.result = build_meal_estimate(kcal=700)
    return entry


@pytest.fixture
def estimate_kcal(run_jobs):
    async def estimate_entry(client, text):
        await create_entry(client, rawText=text, date=LATER_DATE, time="21:00")
        await run_jobs()
        return (await get_only_entry(client, LATER_DATE))["kcal"]

    return estimate_entry


@pytest.mark.parametrize("text", ["chicken wrap", "Chicken   WRAP.", "chicken wrap for lunch"])
async def test_the_same_words_get_the_same_numbers(client, first_entry, estimate_kcal, text):
    assert await estimate_kcal(client, text) == 450


async def test_repeated_text_costs_a_credit_but_no_estimator_call(
    client, first_entry, estimate_kcal, estimator
):
    await estimate_kcal(client, "chicken wrap")

    assert (len(estimator.text_calls), (await get_usage(client))["parses"]) == (1, 2)


async def test_a_correction_to_an_older_entry_wins(client, first_entry, estimate_kcal, run_jobs):
    await create_entry(client, rawText="chicken wrap", date="2027-01-15")
    await run_jobs()

    await update_entry(client, first_entry, items=[build_item(kcal=520)])

    assert await estimate_kcal(client, "chicken wrap") == 520


async def test_a_re_estimate_bypasses_earlier_meals(client, first_entry, run_jobs):
    await request_estimate(client, first_entry)
    await run_jobs()

    assert (await get_only_entry(client))["kcal"] == 700


async def test_another_users_meal_is_not_reused(other_client, first_entry, estimate_kcal):
    assert await estimate_kcal(other_client, "chicken wrap") == 700


async def test_items_are_not_reused_for_text_that_was_changed_afterwards(
    client, first_entry, estimate_kcal
):
    await update_entry(client, first_entry, rawText="two chicken wraps")

    assert await estimate_kcal(client, "two chicken wraps") == 700


async def test_an_entry_without_an_estimate_is_not_reused(client, first_entry, estimate_kcal):
    await create_entry(client, rawText="chicken wrap", source="manual")

    assert await estimate_kcal(client, "chicken wrap") == 450


async def test_a_photos_items_are_not_reused_for_its_note(client, first_entry, estimate_kcal):
    photo_entry = await create_photo_entry(client, note="ketchup")
    await update_entry(client, photo_entry, items=[build_item(kcal=900)], confirmed=True)

    assert await estimate_kcal(client, "ketchup") == 700
