import asyncio

import pytest

from tests.support.api import (
    TODAY,
    get_day,
    log_in,
    read_json,
    read_validation_message,
    update_metrics,
)


async def add_water(client, delta_ml):
    return read_json(await client.post(f"/metrics/{TODAY}/water", json={"deltaMl": delta_ml}))


async def test_simultaneous_water_taps_all_count(client):
    await asyncio.gather(*(add_water(client, 300) for _ in range(12)))

    assert (await get_day(client))["metrics"]["waterMl"] == 3600


async def test_water_is_clamped_at_zero(client):
    await add_water(client, 100)

    assert (await add_water(client, -250))["waterMl"] == 0


async def test_writes_from_two_devices_are_merged(client, anonymous_client):
    await add_water(await log_in(anonymous_client), 250)
    await add_water(client, 500)

    metrics = await update_metrics(client, sleepMin=420)

    assert (metrics["waterMl"], metrics["sleepMin"]) == (750, 420)


@pytest.mark.parametrize(
    ("updates", "expected"),
    [
        ([(4000, "device"), (3000, "device")], (4000, "device")),
        ([(4000, "device"), (4300, "health"), (4500, "health")], (4500, "health")),
        ([(5000, "device"), (4500, "health")], (4500, "health")),
        ([(4500, "health"), (5000, "device")], (4500, "health")),
        ([(4000, "device"), (0, "health")], (4000, "device")),
    ],
)
async def test_steps_keep_the_maximum_of_the_best_source(client, updates, expected):
    for steps, source in updates:
        await update_metrics(client, steps=steps, stepsSource=source)

    metrics = (await get_day(client))["metrics"]
    assert (metrics["steps"], metrics["stepsSource"]) == expected


@pytest.mark.parametrize(
    ("updates", "expected"),
    [
        ([(240, "health"), (450, "health")], (450, "health")),
        ([(450, "health"), (420, "manual")], (420, "manual")),
        ([(420, "manual"), (450, "health")], (420, "manual")),
        ([(0, "manual"), (450, "health")], (0, "manual")),
        ([(420, "manual"), (None, "manual")], (None, None)),
    ],
)
async def test_typed_sleep_wins_over_imported_sleep(client, updates, expected):
    for sleep_min, source in updates:
        await update_metrics(client, sleepMin=sleep_min, sleepSource=source)

    metrics = (await get_day(client))["metrics"]
    assert (metrics["sleepMin"], metrics["sleepSource"]) == expected


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ({"sleepMin": 25 * 60}, "sleepMin: Input should be less than or equal to 1440"),
        ({"steps": -1}, "steps: Input should be greater than or equal to 0"),
        ({"waterMl": 10**30}, "waterMl: Input should be less than or equal to 100000"),
    ],
)
async def test_an_impossible_value_is_refused(client, body, expected_message):
    response = await client.put(f"/metrics/{TODAY}", json=body)

    assert read_validation_message(response) == expected_message
