import contextlib
import math
from dataclasses import astuple
from datetime import datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dayleaf.estimates.catalog_estimator import CatalogEstimator
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.estimates.kind_detection import detect_kind
from dayleaf.estimates.time_words import resolve_entry_time

FRAGMENTS = (
    "ran|read|egg|pizza|at|for|in|and|a|half|of|x|per|km|m|h|min|mph|g|pm|ago|days|lunch|last night"
    "|on Monday|after|quarter to|0|1|12|59|999999999999|1/0|1,5|:|.|-|/|½"
)
ENTRY_TEXTS = st.text() | st.builds(
    str.join,
    st.sampled_from([" ", ""]),
    st.lists(st.sampled_from(FRAGMENTS.split("|")) | st.text(max_size=2), max_size=10),
)
PROPERTY_SETTINGS = settings(derandomize=True, max_examples=300, deadline=None)


@pytest.fixture(scope="module")
def estimator():
    return CatalogEstimator(load_catalog())


@pytest.mark.parametrize(
    "text",
    [
        "a bowl of oatmeal with banana and a latte",
        "runner beans",
        "hot dog",
        "protein shake after the gym",
        "after my 5k run I had a banana",
        "post-workout banana",
        "banana at the gym",
        "popcorn while watching a film",
        "watched a film and ate popcorn",
        "movie popcorn",
        "pancakes swimming in butter",
        "butternut squash",
        "chicken and squash roasted for 40 minutes",
        "banana playing golf",
        "coffee with friends",
    ],
)
def test_food_is_detected(text):
    assert detect_kind(text, load_catalog()) is EntryKind.FOOD


@pytest.mark.parametrize(
    "text",
    [
        "ran 5 km this afternoon",
        "walked the dog for half an hour",
        "5k run",
        "5 km",
        "1h30 yoga",
        "went to the gym",
        "an hour at the gym",
        "walked to the coffee shop",
        "a walk after pizza",
        "played squash",
        "running club",
        "hot yoga",
        "squash for 40 minutes",
        "open water swim",
        "salsa dancing",
        "had a good run",
        "push ups, dips and planks",
        "walked to the shop for milk and bread",
        "ran 5k, no banana",
    ],
)
async def test_activity_is_detected(estimator, text):
    assert (await estimator.estimate_text(text, None)).kind is EntryKind.ACTIVITY


@pytest.mark.parametrize(
    ("text", "expected_min"),
    [
        ("read for an hour", 60),
        ("meditated 10 min before breakfast", 10),
        ("watched football for 2 hours", 120),
        ("sat in the park for 30 minutes", 30),
        ("date night at the cinema", None),
        ("netflix marathon", None),
        ("read a book about bread", None),
        ("a nap 2 hours ago", None),
    ],
)
async def test_leisure_is_detected_with_its_duration(estimator, text, expected_min):
    expected = Estimate(EntryKind.LEISURE, duration_min=expected_min)

    assert await estimator.estimate_text(text, None) == expected


async def test_any_text_is_valid_as_leisure(estimator):
    assert await estimator.estimate_text("qwerty", EntryKind.LEISURE) == Estimate(EntryKind.LEISURE)


@pytest.mark.parametrize("suffix", ["at 8", "for lunch yesterday", "after the gym"])
async def test_time_words_and_context_do_not_change_a_meal(estimator, suffix):
    expected = await estimator.estimate_text("a banana", None)

    assert await estimator.estimate_text(f"a banana {suffix}", None) == expected


@pytest.mark.parametrize(
    ("text", "expected_activity"),
    [
        ("ran 5k, then ate a banana", "Ran 5k"),
        ("ate a banana then ran 5,5 km", "Ran 5,5 km"),
        ("banana and 30 min yoga", "30 min yoga"),
        ("walked to the shop and had a banana", "Walked to the shop"),
        ("read for an hour with a banana", "Read for an hour"),
    ],
)
async def test_an_activity_beside_a_meal_is_an_item_without_an_estimate(
    estimator, text, expected_activity
):
    [banana] = (await estimator.estimate_text("a banana", None)).items

    estimate = await estimator.estimate_text(text, None)

    assert estimate.items == (banana, EstimatedItem(expected_activity, "", None, None))


async def test_the_activity_kind_keeps_the_workout_of_a_mixed_text(estimator):
    estimate = await estimator.estimate_text("ran 5k, then ate a banana", EntryKind.ACTIVITY)

    assert estimate.distance_km == 5


async def test_unknown_food_beside_a_known_one_has_no_estimate(estimator):
    estimate = await estimator.estimate_text("a banana and zorblax", None)

    assert [item.nutrition is None for item in estimate.items] == [False, True]


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("zorblax", None),
        ("zorblax after the gym", None),
        ("yesterday", None),
        ("ran 5 km", EntryKind.FOOD),
        ("a banana", EntryKind.ACTIVITY),
        ("2 kg of butter", None),
        ("ran for 30 hours", None),
        ("cycled 5000 km in an hour", None),
    ],
)
async def test_unrecognized_or_out_of_range_text_fails(estimator, text, kind):
    with pytest.raises(EstimateError):
        await estimator.estimate_text(text, kind)


async def test_photo_fails(estimator):
    with pytest.raises(EstimateError):
        await estimator.estimate_photo(b"jpeg", "a banana")


@PROPERTY_SETTINGS
@given(text=ENTRY_TEXTS, kind=st.sampled_from([None, *EntryKind]))
def test_any_text_gives_a_valid_estimate_or_an_estimate_error(estimator, text, kind):
    with contextlib.suppress(EstimateError):
        estimate = estimator.parse_text(text, kind).estimate

        values = [estimate.duration_min, estimate.distance_km, estimate.kcal_burned]
        for item in estimate.items:
            values += astuple(item.nutrition) if item.nutrition else []
        assert kind in (None, estimate.kind)
        assert all(0 <= value < math.inf for value in values if value is not None)


@PROPERTY_SETTINGS
@given(text=ENTRY_TEXTS)
def test_any_text_resolves_to_the_written_date_or_an_earlier_one(text):
    written_at = datetime.fromisoformat("2027-01-12 00:00")

    assert resolve_entry_time(text, written_at, written_at.date()) < written_at + timedelta(days=1)
