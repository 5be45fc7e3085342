import json

import pytest

from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from dayleaf.estimates.factory import create_estimator
from dayleaf.estimates.nutrition import Nutrition
from tests.support.model_server import HttpResponse

PARTLY_KNOWN_MEAL = "a banana and zorblax"


def create_food_reply(*item_kcals):
    items = [
        {
            "name": "Stew",
            "quantity": "1 bowl",
            "grams": 300,
            "nutrition": kcal and {"kcal": kcal, "protein_g": 1, "carbs_g": 2, "fat_g": 3},
        }
        for kcal in item_kcals
    ]
    return {"kind": "food", "items": items}


@pytest.fixture
def estimator(model_server):
    return create_estimator(model_server.create_client())


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("two eggs and toast for breakfast", None),
        ("ran 5 km this afternoon", None),
        ("read for an hour", None),
        ("anything at all", EntryKind.LEISURE),
    ],
)
async def test_exact_catalog_result_makes_no_model_call(estimator, model_server, text, kind):
    await estimator.estimate_text(text, kind)

    assert model_server.requests == []


@pytest.mark.parametrize("text", [PARTLY_KNOWN_MEAL, "zorblax", "ran out of zorblax"])
async def test_model_answers_when_the_catalog_is_not_exact(estimator, model_server, text):
    model_server.set_responses(create_food_reply(140))

    estimate = await estimator.estimate_text(text, None)

    assert estimate.items == (EstimatedItem("Stew", "1 bowl", 300, Nutrition(140, 1, 2, 3)),)


async def test_prompt_carries_the_matching_catalog_rows(estimator, model_server):
    model_server.set_responses(create_food_reply(140))

    await estimator.estimate_text(PARTLY_KNOWN_MEAL, None)

    [reference] = model_server.get_user_data()["reference_foods"]
    assert reference["name"].lower() == "banana"
    assert reference["per_100_g"]["kcal"] == pytest.approx(90, abs=10)


async def test_unreachable_model_falls_back_to_the_catalog(estimator, model_server):
    model_server.set_responses(HttpResponse(503))

    estimate = await estimator.estimate_text(PARTLY_KNOWN_MEAL, None)

    assert [item.name.lower() for item in estimate.items] == ["banana", "zorblax"]


async def test_unreachable_model_fails_text_that_the_catalog_does_not_know(estimator, model_server):
    model_server.set_responses(HttpResponse(401))

    with pytest.raises(EstimateError):
        await estimator.estimate_text("zorblax", None)


@pytest.mark.parametrize(
    "response",
    [
        json.dumps(create_food_reply(140, 80))[:-20],
        create_food_reply(5001),
        create_food_reply(-1),
        create_food_reply(float("nan")),
        create_food_reply(*[10] * 51),
        create_food_reply(None),
        create_food_reply(),
        {"kind": "unknown"},
        {"kind": "activity", "duration_min": 2000},
    ],
)
async def test_unusable_model_output_fails_without_a_fallback(estimator, model_server, response):
    model_server.set_responses(response)

    with pytest.raises(EstimateError):
        await estimator.estimate_text(PARTLY_KNOWN_MEAL, None)


async def test_total_in_the_reply_is_ignored(estimator, model_server):
    model_server.set_responses({**create_food_reply(140, 80), "total_kcal": 500})

    estimate = await estimator.estimate_text("zorblax", None)

    assert sum(item.nutrition.kcal for item in estimate.items) == 220


async def test_food_that_the_model_does_not_know_has_no_estimate(estimator, model_server):
    model_server.set_responses(create_food_reply(140, None))

    estimate = await estimator.estimate_text("zorblax", None)

    assert estimate.items[1].nutrition is None


async def test_burned_kcal_comes_from_the_met_table(estimator, model_server):
    model_server.set_responses({"kind": "activity", "activity": "yoga", "duration_min": 60})

    estimate = await estimator.estimate_text("eine Stunde Sonnengruß", None)

    assert estimate == Estimate(EntryKind.ACTIVITY, duration_min=60, kcal_burned=175)


async def test_model_cannot_override_the_requested_kind(estimator, model_server):
    model_server.set_responses(create_food_reply(140))

    with pytest.raises(EstimateError):
        await estimator.estimate_text("zorblax", EntryKind.ACTIVITY)


async def test_photo_is_estimated_from_the_image_and_its_note(estimator, model_server):
    model_server.set_responses(create_food_reply(140))

    estimate = await estimator.estimate_photo(b"\xff\xd8\xff", "half eaten")

    text_part, image_part = model_server.get_user_content()
    assert json.loads(text_part["text"])["note"] == "half eaten"
    assert image_part["type"] == "image_url"
    assert estimate.items[0].name == "Stew"
