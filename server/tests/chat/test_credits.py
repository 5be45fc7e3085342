import asyncio
from uuid import uuid4

import pytest

from dayleaf.llm.metering import CALL_EXPIRY, refund_expired_calls
from tests.support.api import get_usage, read_error, read_json
from tests.support.assistant_api import build_model_reply, get_chat_page, post_message, send_message
from tests.support.model_server import NO_RESPONSE, HttpResponse

MESSAGE_ID = str(uuid4())


@pytest.fixture
async def running_request(client, model_server):
    """A request for MESSAGE_ID that waits for the model until `responding` is set."""
    model_server.responding.clear()
    task = asyncio.create_task(post_message(client, id=MESSAGE_ID))
    await model_server.wait_for_request()
    yield task
    model_server.responding.set()
    await asyncio.wait([task])


async def count_spent_credits(client):
    return (await get_usage(client))["chats"]


async def test_simultaneous_messages_spend_exactly_the_limit(client, model_server):
    responses = await asyncio.gather(*(post_message(client) for _ in range(13)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(429, "limit")] * 3
    assert len(model_server.requests) == await count_spent_credits(client) == 10


@pytest.mark.parametrize(
    ("response", "timeout_seconds"),
    [("nonsense", 30), (build_model_reply("```"), 30), (HttpResponse(401), 30), (NO_RESPONSE, 0.1)],
)
async def test_model_failure_stores_and_costs_nothing(client, model_server, response):
    model_server.set_responses(response)

    assert read_error(await post_message(client)) == (503, "assistant_unavailable")
    assert (await get_chat_page(client))["messages"] == []
    assert await count_spent_credits(client) == 0


async def test_failed_message_can_be_resent_for_one_credit(client, model_server):
    model_server.set_responses("nonsense", build_model_reply())
    await post_message(client, id=MESSAGE_ID)

    await send_message(client, id=MESSAGE_ID)

    assert await count_spent_credits(client) == 1


@pytest.mark.parametrize(
    ("fields", "headers"), [({"id": MESSAGE_ID}, {}), ({}, {"Idempotency-Key": "key-1"})]
)
async def test_replay_returns_the_stored_reply_for_free(client, fields, headers):
    client.headers.update(headers)
    reply = await send_message(client, **fields)

    assert await send_message(client, **fields) == reply
    assert await count_spent_credits(client) == 1


async def test_resend_during_the_first_request_waits_for_its_reply(
    client, model_server, running_request
):
    resend = asyncio.create_task(send_message(client, id=MESSAGE_ID))
    await asyncio.wait([resend], timeout=0.1)
    model_server.responding.set()

    assert await resend == read_json(await running_request)
    assert len(model_server.requests) == await count_spent_credits(client) == 1


async def test_cancelled_request_is_refunded(client, running_request):
    running_request.cancel()
    await asyncio.wait([running_request])

    assert await count_spent_credits(client) == 0


async def test_call_that_outlives_its_expiry_is_refunded_once(
    client, storage, clock, running_request
):
    async with storage.session_factory.begin() as session:
        await refund_expired_calls(session, clock() + CALL_EXPIRY)
    assert await count_spent_credits(client) == 0

    running_request.cancel()
    await asyncio.wait([running_request])

    assert await count_spent_credits(client) == 0


@pytest.mark.parametrize("setting_overrides", [{"database_pool_size": 1}])
async def test_no_connection_is_held_during_the_model_call(client, running_request):
    assert await count_spent_credits(client) == 1


async def test_account_deleted_during_the_model_call_gets_no_reply(
    client, model_server, running_request
):
    await client.delete("/account")
    model_server.responding.set()

    assert read_error(await running_request) == (401, "unauthorized")
