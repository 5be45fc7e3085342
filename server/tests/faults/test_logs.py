import re

import pytest

from dayleaf.logs import RedactingFormatter
from dev.event_client import connect_to_events
from tests.faults.estimates import FOOD_REPLY, UNKNOWN_FOOD, wait_for_outcome
from tests.support.api import (
    PASSWORD,
    create_entry,
    create_photo_entry,
    get_account,
    read_json,
    use_session,
)
from tests.support.assistant_api import post_message, post_reading
from tests.support.model_server import HttpResponse


async def test_a_crash_is_logged_with_its_stack_but_without_journal_text(
    client, estimator, run_jobs, caplog
):
    caplog.handler.setFormatter(RedactingFormatter())
    entry = await create_entry(client, rawText="a private note")
    estimator.result = KeyError(entry["rawText"])
    estimator.result.__cause__ = ValueError(entry["rawText"])

    await run_jobs()

    assert all(part in caplog.text for part in ("KeyError", "ValueError", "in estimate_text"))
    assert "private" not in caplog.text


@pytest.mark.parametrize(
    "model_response",
    [FOOD_REPLY | {"text": UNKNOWN_FOOD}, {"kind": UNKNOWN_FOOD}, HttpResponse(400, UNKNOWN_FOOD)],
    ids=["valid reply", "invalid reply", "error that quotes the request"],
)
async def test_process_logs_hold_no_journal_text(
    deployment, model_server, live_client, model_response
):
    model_server.set_responses(model_response)

    entry = await create_entry(live_client, rawText=UNKNOWN_FOOD)
    await create_photo_entry(live_client, note=UNKNOWN_FOOD)
    await live_client.patch(f"/entries/{entry['id']}", json={"rawText": f"{UNKNOWN_FOOD}\0"})
    await post_message(live_client, UNKNOWN_FOOD)
    await post_reading(live_client)
    await wait_for_outcome(live_client)

    logs = deployment.read_logs()
    assert entry["id"] in logs
    assert UNKNOWN_FOOD not in logs.lower()


async def test_process_logs_hold_no_credentials(deployment, inbox, live_client):
    email = (await get_account(live_client))["email"]

    await live_client.post("/auth/code/request", json={"email": email})
    code = re.search(r"code is (\d{6})", inbox.envelopes[-1].content.decode())[1]
    response = await live_client.post("/auth/code/verify", json={"email": email, "code": code})
    async with connect_to_events(deployment.events_urls[0], use_session(live_client, response)):
        await live_client.post("/auth/logout")

    logs = deployment.read_logs()
    assert "/auth/code/verify" in logs
    for secret in (email, PASSWORD, code, read_json(response)["token"]):
        assert not re.search(rf"\b{re.escape(secret)}(?!\w)", logs)
