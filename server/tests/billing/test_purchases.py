from tests.support.api import (
    create_entry,
    get_account,
    get_only_entry,
    purchase_premium,
    read_error,
    sign_up,
)

RECEIPT = "sandbox:1"


async def post_receipt(client, receipt):
    body = {"productId": "premium_monthly", "receipt": receipt}
    return await client.post("/billing/purchases", json=body)


async def test_a_verified_receipt_grants_premium_until_its_expiry(client):
    account = await purchase_premium(client, productId="premium_yearly")

    assert (account["tier"], account["premiumUntil"]) == ("premium", "2028-01-12T12:00:00Z")
    assert account["limits"] == account["tierLimits"]["premium"]


async def test_a_rejected_receipt_grants_nothing(client):
    assert read_error(await post_receipt(client, "unknown")) == (422, "invalid_receipt")
    assert (await get_account(client))["tier"] == "free"


async def test_sending_a_receipt_again_adds_no_time(client, clock):
    first_account = await purchase_premium(client, receipt=RECEIPT)
    clock.advance(days=10)

    second_account = await purchase_premium(client, receipt=RECEIPT, productId="premium_yearly")

    assert second_account["premiumUntil"] == first_account["premiumUntil"]


async def test_a_shorter_purchase_takes_no_time_away(client):
    yearly_account = await purchase_premium(client, productId="premium_yearly")

    monthly_account = await purchase_premium(client, productId="premium_monthly")

    assert monthly_account["premiumUntil"] == yearly_account["premiumUntil"]


async def test_a_receipt_belongs_to_one_account(client, other_client):
    await purchase_premium(client, receipt=RECEIPT)

    assert read_error(await post_receipt(other_client, RECEIPT)) == (409, "receipt_in_use")


async def test_a_deleted_accounts_receipt_can_be_restored(client):
    await purchase_premium(client, receipt=RECEIPT)
    await client.delete("/account")

    account = await purchase_premium(await sign_up(client), receipt=RECEIPT)

    assert account["tier"] == "premium"


async def test_expiry_returns_the_account_to_free_and_keeps_its_data(client, clock):
    await purchase_premium(client)
    entry = await create_entry(client)

    clock.advance(days=30)

    assert (await get_account(client))["tier"] == "free"
    assert await get_only_entry(client) == entry
