"""Model replies on their whole path: over HTTP, through the production estimator, to the entry."""

import json

import pytest

from dayleaf.estimates.factory import create_estimator
from tests.support.api import create_entry, get_only_entry, get_usage


def encode_reply(*item_kcals, **fields):
    item = {"name": "Stew", "quantity": "1 bowl", "grams": 300}
    macros = {"protein_g": 1, "carbs_g": 2, "fat_g": 3}
    items = [item | {"nutrition": macros | {"kcal": kcal}} for kcal in item_kcals]
    return json.dumps({"kind": "food", "items": items} | fields)


@pytest.fixture
def estimator(model_server):
    return create_estimator(model_server.create_client())


@pytest.mark.parametrize(
    ("reply", "expected_status", "expected_kcal", "expected_parse_count"),
    [
        pytest.param(f"Sure!\n```json\n{encode_reply(140)}\n```", "parsed", 140, 1, id="fenced"),
        pytest.param(encode_reply(140, 80, total_kcal=500), "parsed", 220, 1, id="wrong total"),
        pytest.param(encode_reply(140)[:-10], "failed", 0, 0, id="truncated"),
        pytest.param(encode_reply(5001), "failed", 0, 0, id="out of range"),
    ],
)
async def test_only_a_usable_reply_is_stored_and_charged(
    client, model_server, run_jobs, reply, expected_status, expected_kcal, expected_parse_count
):
    model_server.set_responses(reply)
    await create_entry(client, rawText="zorblax")

    await run_jobs()

    entry = await get_only_entry(client)
    assert (entry["status"], entry["kcal"]) == (expected_status, expected_kcal)
    assert (await get_usage(client))["parses"] == expected_parse_count
