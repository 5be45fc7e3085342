import pytest

from tests.faults.deployment import run_deployment
from tests.faults.estimates import UNKNOWN_FOOD, Outcome, wait_for_outcome
from tests.support.api import create_entry, get_usage, read_error
from tests.support.assistant_api import post_message
from tests.support.model_server import NO_RESPONSE


@pytest.fixture(scope="module")
def shared_deployment(shared_model_server, inbox):
    with run_deployment(
        shared_model_server, inbox, replica_count=1, llm_timeout_seconds=0.3
    ) as deployment:
        yield deployment


@pytest.fixture(autouse=True)
def hanging_model(model_server):
    model_server.set_responses(NO_RESPONSE)


async def test_an_entry_that_needs_the_model_fails_and_is_refunded(live_client):
    await create_entry(live_client, rawText=UNKNOWN_FOOD)

    assert await wait_for_outcome(live_client) == Outcome(["failed"], credit_count=0)


async def test_the_next_entry_gets_the_estimate_of_the_catalog(live_client):
    await create_entry(live_client, rawText=UNKNOWN_FOOD)
    await create_entry(live_client, rawText=f"a banana and {UNKNOWN_FOOD}")

    assert await wait_for_outcome(live_client) == Outcome(["failed", "parsed"], credit_count=1)


async def test_a_chat_message_fails_and_is_refunded(live_client):
    assert read_error(await post_message(live_client)) == (503, "assistant_unavailable")
    assert (await get_usage(live_client))["chats"] == 0
