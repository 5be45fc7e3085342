"""Entries that need the model, and the outcome of their estimates."""

from typing import NamedTuple

from tests.support.api import get_day, get_usage
from tests.support.waiting import wait_until

UNKNOWN_FOOD = "zorblax"
"""The catalog lacks it, so its estimate calls the model."""

FOOD_REPLY = {
    "kind": "food",
    "items": [
        {"name": "Zorblax", "nutrition": {"kcal": 300, "protein_g": 10, "carbs_g": 40, "fat_g": 11}}
    ],
}


class Outcome(NamedTuple):
    statuses: list[str]
    credit_count: int


async def list_statuses(client):
    return [entry["status"] for entry in (await get_day(client))["entries"]]


async def wait_for_outcome(client):
    """Return once no entry is pending, or at the timeout."""

    async def is_finished():
        return "pending" not in await list_statuses(client)

    await wait_until(is_finished)
    return Outcome(await list_statuses(client), (await get_usage(client))["parses"])
