import pytest

from tests.support.api import get_account, read_json, read_validation_message


async def test_a_new_account_has_the_defaults(client):
    expected = {
        "displayName": "",
        "units": "metric",
        "waterTapMl": 250,
        "healthLinked": False,
        "tier": "free",
        "premiumUntil": None,
        "timeZone": "UTC",
        "hideCalories": False,
        "remindersEnabled": True,
        "aiConsentAccepted": False,
    }

    assert (await get_account(client)).items() >= expected.items()


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "Ada", "units": "imperial", "waterTapMl": 300, "aiConsentAccepted": True},
        {"healthLinked": True, "hideCalories": True, "remindersEnabled": False},
    ],
)
async def test_an_update_changes_only_the_given_fields(client, fields):
    account = await get_account(client)

    await client.patch("/account", json=fields)

    assert await get_account(client) == account | fields


async def test_consent_can_be_withdrawn(client):
    await client.patch("/account", json={"aiConsentAccepted": True})

    response = await client.patch("/account", json={"aiConsentAccepted": False})

    assert read_json(response)["aiConsentAccepted"] is False


async def test_an_update_cannot_grant_premium(client):
    await client.patch("/account", json={"tier": "premium", "premiumUntil": "2099-01-01T00:00:00Z"})

    account = await get_account(client)
    assert (account["tier"], account["premiumUntil"]) == ("free", None)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"waterTapMl": 75}, "waterTapMl: Input should be a multiple of 50"),
        ({"waterTapMl": 1050}, "waterTapMl: Input should be less than or equal to 1000"),
        ({"timeZone": "Berlin"}, "timeZone: Input should be an IANA time zone"),
    ],
)
async def test_an_invalid_value_is_refused(client, fields, expected_message):
    response = await client.patch("/account", json=fields)

    assert read_validation_message(response).startswith(expected_message)
