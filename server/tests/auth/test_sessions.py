import jwt

from tests.support.api import build_auth_header, log_in, read_error


async def test_signing_out_revokes_only_that_token(client, anonymous_client):
    other_device = await log_in(anonymous_client)

    await client.post("/auth/logout")

    assert read_error(await client.get("/account")) == (401, "unauthorized")
    assert (await other_device.get("/account")).status_code == 200


async def test_a_token_expires_after_ninety_idle_days(client, clock):
    clock.advance(days=90)

    assert read_error(await client.get("/account")) == (401, "unauthorized")


async def test_an_active_user_stays_signed_in(client, clock):
    for _ in range(6):
        clock.advance(days=80)

        assert (await client.get("/account")).status_code == 200


async def test_a_token_signed_with_another_key_is_refused(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    other_token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    response = await client.get("/account", headers=build_auth_header(other_token))

    assert read_error(response) == (401, "unauthorized")
