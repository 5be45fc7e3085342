"""Replaces each value of a valid request in turn, which reaches code that random input does not."""

import json
import math
from uuid import uuid4

import pytest

from dev.write_openapi import read_operations
from tests.support import api
from tests.support.routes import create_row_for_path

EXTREME_STRINGS = ["eight\0chars", "eight\ud83echars", "\U0001f95a" * 255, "9999-12-31"]
EXTREME_NUMBERS = [-1, 2**31, 10**400, 5e-324, math.nan]
EXTREME_DATES = ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31", "%00", "%ED%A0%BE"]

ACTIVITY = {"durationMin": 30, "distanceKm": 5, "kcalBurned": 300}
ENTRY = api.build_entry(source="manual", writtenOn=api.TODAY, items=[api.build_item()], **ACTIVITY)
HABIT = {"name": "Walk", "time": "08:00", "days": [1]}
ROUTINE = {"name": "Leg day", "exercises": [{"id": str(uuid4()), "name": "Squat"}]}
BODY_BY_ROUTE = {
    "POST /auth/signup": api.build_signup(email="grace@example.com", timeZone="UTC"),
    "POST /auth/login": {"email": api.EMAIL, "password": api.PASSWORD},
    "POST /auth/code/request": {"email": api.EMAIL},
    "POST /auth/code/verify": {"email": api.EMAIL, "code": "123456", "timeZone": "UTC"},
    "PUT /account/password": {"newPassword": api.PASSWORD, "currentPassword": api.PASSWORD},
    "PATCH /account": {"displayName": "Ada", "waterTapMl": 300, "timeZone": "UTC"},
    "POST /entries": ENTRY,
    "PATCH /entries/{id}": ENTRY,
    "PUT /metrics/{date}": {"waterMl": 250, "steps": 100, "sleepMin": 400},
    "POST /metrics/{date}/water": {"deltaMl": 250},
    "POST /habits": HABIT,
    "PATCH /habits/{id}": HABIT,
    "PUT /habits/{id}/checks/{date}": {"done": True},
    "POST /routines": ROUTINE,
    "PUT /routines/{id}": ROUTINE,
    "POST /gym-sessions": api.build_gym_session(),
    "POST /health/imports": {
        "workouts": [api.build_workout()],
        "days": [{"date": api.TODAY, "steps": 100, "sleepMin": 400}],
    },
    "POST /readings": {"period": "week", "startDate": api.TODAY},
    "POST /chat": {"text": "Hello"},
    "POST /billing/purchases": {"productId": "premium_monthly", "receipt": "sandbox:1"},
}
JSON_ROUTES = [
    route
    for route, operation in read_operations().items()
    if "application/json" in operation.get("requestBody", {}).get("content", {})
]


def generate_mutations(value):
    """Yield copies of `value` that each have one leaf replaced by an extreme value."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))
    else:
        yield from EXTREME_STRINGS if isinstance(value, str) else EXTREME_NUMBERS


@pytest.mark.parametrize(("method", "path"), JSON_ROUTES)
async def test_no_extreme_value_in_a_body_causes_a_server_error(client, method, path):
    row = await create_row_for_path(client, path) if "{id}" in path else {}
    url = path.format(id=row.get("id"), date=api.TODAY)
    headers = {"Content-Type": "application/json"}

    for body in generate_mutations(BODY_BY_ROUTE[f"{method} {path}"]):
        response = await client.request(method, url, content=json.dumps(body), headers=headers)

        assert response.status_code < 500, body


@pytest.mark.parametrize(
    "url",
    [
        "/days/{date}",
        "/habit-checks?startDate={date}&endDate={date}",
        "/readings?period=week&startDate={date}",
        "/summaries?period=week&startDate={date}",
        "/summaries?period=month&startDate={date}",
    ],
)
async def test_an_extreme_date_in_a_url_is_answered_or_refused(client, url):
    responses = [await client.get(url.format(date=date)) for date in EXTREME_DATES]

    assert [response.status_code for response in responses] == [422, 200, 200, 422, 422, 422]
