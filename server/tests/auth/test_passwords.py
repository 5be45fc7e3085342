import asyncio

import pytest
from sqlalchemy import select

from dayleaf.accounts.models import User
from tests.support.api import (
    EMAIL,
    PASSWORD,
    build_signup,
    get_account,
    log_in,
    post_login,
    read_error,
    read_json,
    read_validation_message,
    sign_up,
)

NEW_PASSWORD = "battery staple"


async def post_signup(client, **fields):
    return await client.post("/auth/signup", json=build_signup(**fields))


async def put_password(client, **fields):
    return await client.put("/account/password", json={"newPassword": NEW_PASSWORD} | fields)


async def test_signing_in_returns_the_account(client, anonymous_client):
    assert read_json(await post_login(anonymous_client))["user"] == await get_account(client)


async def test_an_email_is_trimmed_and_case_insensitive(anonymous_client):
    await sign_up(anonymous_client, email="  Ada@Example.COM ")

    response = await post_login(anonymous_client, email="ADA@example.com")

    assert read_json(response)["user"]["email"] == EMAIL


async def test_the_password_is_stored_as_an_argon2_hash(client, storage):
    async with storage.session_factory() as session:
        assert (await session.scalar(select(User.password_hash))).startswith("$argon2id$")


async def test_simultaneous_sign_ups_with_one_email_create_one_account(anonymous_client):
    responses = await asyncio.gather(*(post_signup(anonymous_client) for _ in range(3)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "email_taken")] * 2


async def test_sign_up_needs_the_disclaimer(anonymous_client):
    response = await post_signup(anonymous_client, disclaimerAccepted=False)

    assert read_error(response) == (422, "disclaimer_required")


async def test_a_short_password_is_refused_without_being_echoed(anonymous_client):
    response = await post_signup(anonymous_client, password="hunter2")

    assert read_validation_message(response) == "password: String should have at least 8 characters"


async def test_a_wrong_password_and_an_unknown_email_get_the_same_response(client):
    wrong_password = await post_login(client, password="wrong password")
    unknown_email = await post_login(client, email="nobody@example.com")

    assert read_error(wrong_password) == read_error(unknown_email) == (401, "invalid_credentials")
    assert wrong_password.json() == unknown_email.json()


async def test_a_changed_password_replaces_the_old_one(client):
    await put_password(client, currentPassword=PASSWORD)

    assert (await post_login(client, password=PASSWORD)).status_code == 401
    assert (await post_login(client, password=NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize("fields", [{}, {"currentPassword": "wrong password"}])
async def test_changing_the_password_needs_the_current_one(client, fields):
    assert read_error(await put_password(client, **fields)) == (403, "wrong_password")


async def test_changing_the_password_signs_out_only_the_other_devices(client, anonymous_client):
    other_device = await log_in(anonymous_client)

    await put_password(client, currentPassword=PASSWORD)

    assert (await other_device.get("/account")).status_code == 401
    assert (await client.get("/account")).status_code == 200
