import json
import math

import pytest

from tests.support.api import build_entry, build_item, build_signup, read_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/entries", build_entry(rawText="egg \ud83e")),
        ("/entries", build_entry(id="\ud83e")),
        ("/entries", build_entry(kind="\ud83e")),
        ("/entries", build_entry(source="manual", distanceKm=math.nan)),
        ("/entries", build_entry(source="manual", distanceKm=10**400)),
        ("/entries", build_entry(source="manual", items=[build_item(kcal=math.inf)])),
        ("/entries", build_entry(source="manual", items=[build_item(quantity="\0")])),
        ("/entries", ["not", "an", "object"]),
        ("/auth/signup", build_signup(email="\ud83e@example.com")),
        ("/auth/signup", build_signup(email="a\0@example.com")),
        ("/auth/signup", build_signup(password="password\ud83e")),
        ("/auth/signup", build_signup(timeZone="\0")),
        ("/billing/purchases", {"productId": "premium_monthly", "receipt": "sandbox:\ud83e"}),
    ],
)
async def test_a_value_that_cannot_be_stored_is_a_validation_error(client, path, body):
    response = await client.post(path, content=json.dumps(body), headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation")


@pytest.mark.parametrize(
    "content",
    [b'{"rawText": ', b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["truncated", "binary", "deeply nested", "huge integer"],
)
async def test_a_body_that_cannot_be_parsed_is_a_validation_error(client, content):
    response = await client.post("/entries", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (422, "validation")


async def test_a_password_with_a_nul_character_is_merely_wrong(client):
    response = await client.post("/auth/login", json=build_signup(password="pass\0word"))

    assert read_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({"Content-Length": str(100 * 2**18)}, 0), ({}, 5)]
)
async def test_an_oversized_body_is_refused_before_it_is_read(
    client, headers, expected_chunk_count
):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(100):
            chunk_count += 1
            yield b" " * 2**18

    response = await client.post("/entries", content=generate_chunks(), headers=headers)

    assert read_error(response) == (413, "too_large")
    assert chunk_count == expected_chunk_count


async def test_an_unknown_path_gets_the_standard_error_body(client):
    assert read_error(await client.get("/unknown")) == (404, "not_found")
