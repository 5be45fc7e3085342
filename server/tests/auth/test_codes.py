import asyncio

import pytest

from dayleaf.auth.models import SignInCode
from tests.support.api import (
    EMAIL,
    PASSWORD,
    get_account,
    post_login,
    read_error,
    read_json,
    use_session,
)


@pytest.fixture
def request_code(anonymous_client, mailer):
    async def post_code_request(email=EMAIL):
        response = await anonymous_client.post("/auth/code/request", json={"email": email})
        assert response.status_code == 204
        return mailer.get_code(email)

    return post_code_request


@pytest.fixture
def verify_code(anonymous_client):
    async def post_verification(code, **fields):
        body = {"email": EMAIL, "code": code, "disclaimerAccepted": True} | fields
        return await anonymous_client.post("/auth/code/verify", json=body)

    return post_verification


@pytest.fixture
def sign_in_with_code(create_client, request_code, verify_code):
    async def sign_in():
        return use_session(create_client(), await verify_code(await request_code()))

    return sign_in


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


async def put_password(client):
    return await client.put("/account/password", json={"newPassword": PASSWORD})


async def test_a_code_for_an_unknown_address_creates_an_account(request_code, verify_code):
    user = read_json(await verify_code(await request_code(), timeZone="Asia/Tokyo"))["user"]

    assert (user["email"], user["timeZone"], user["hasPassword"]) == (EMAIL, "Asia/Tokyo", False)


async def test_a_code_stays_usable_until_the_disclaimer_is_accepted(request_code, verify_code):
    code = await request_code()

    first_response = await verify_code(code, disclaimerAccepted=False)

    assert read_error(first_response) == (422, "disclaimer_required")
    assert (await verify_code(code)).status_code == 200


async def test_an_existing_account_needs_no_disclaimer(client, request_code, verify_code):
    account = await get_account(client)

    response = await verify_code(await request_code(), disclaimerAccepted=False)

    assert read_json(response)["user"]["id"] == account["id"]


async def test_a_code_is_not_stored_in_plain_text(request_code, storage):
    code = await request_code()

    async with storage.session_factory() as session:
        assert code not in (await session.get_one(SignInCode, EMAIL)).code_hash


async def test_a_code_works_once_even_if_sent_simultaneously(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_a_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = await request_code()

    clock.advance(minutes=10)

    assert read_error(await verify_code(code)) == (401, "invalid_code")


async def test_a_code_is_valid_for_its_own_address_only(request_code, verify_code):
    code = await request_code("grace@example.com")

    assert read_error(await verify_code(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_five_simultaneous_wrong_attempts_end_a_code(
    request_code, verify_code, wrong_count, expected_status
):
    code = await request_code()

    await asyncio.gather(*(verify_code(get_wrong_code(code)) for _ in range(wrong_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_a_new_code_works_after_the_attempts_of_the_last_ran_out(request_code, verify_code):
    wrong_code = get_wrong_code(await request_code())
    for _ in range(5):
        await verify_code(wrong_code)

    assert (await verify_code(await request_code())).status_code == 200


async def test_the_first_code_sign_in_revokes_earlier_credentials(client, sign_in_with_code):
    await sign_in_with_code()

    assert (await client.get("/account")).status_code == 401
    assert (await post_login(client)).status_code == 401


async def test_a_later_code_sign_in_keeps_tokens_and_the_password(sign_in_with_code):
    first_device = await sign_in_with_code()
    await put_password(first_device)

    await sign_in_with_code()

    assert (await first_device.get("/account")).status_code == 200
    assert (await post_login(first_device)).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(15, 204), (16, 403)])
async def test_a_code_sign_in_can_reset_the_password_for_fifteen_minutes(
    sign_in_with_code, clock, minutes, expected_status
):
    await put_password(await sign_in_with_code())
    client = await sign_in_with_code()

    clock.advance(minutes=minutes)

    assert (await put_password(client)).status_code == expected_status


async def test_an_account_without_a_password_can_set_one_at_any_time(sign_in_with_code, clock):
    client = await sign_in_with_code()
    clock.advance(days=3)

    await put_password(client)

    assert (await get_account(client))["hasPassword"] is True
