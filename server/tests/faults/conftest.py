"""Fixtures for tests against real processes. They share one deployment, but no accounts."""

from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from httpx import AsyncClient

from dev.child_process import find_free_ports, start_processes
from tests.faults.deployment import run_deployment
from tests.support.api import sign_up
from tests.support.inbox import Inbox
from tests.support.model_server import run_model_server
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture(scope="package")
def inbox():
    inbox = Inbox()
    [inbox.port] = find_free_ports(1)
    controller = Controller(
        inbox, "127.0.0.1", inbox.port, server_hostname="localhost", ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture(scope="package")
def shared_model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture(scope="package")
def shared_deployment(shared_model_server, inbox):
    # The timeout is longer than a test, so that a suspended model call cannot end by itself.
    with run_deployment(
        shared_model_server, inbox, replica_count=2, llm_timeout_seconds=100
    ) as deployment:
        yield deployment


@pytest.fixture
def model_server(shared_model_server):
    shared_model_server.reset_state()
    return shared_model_server


@pytest.fixture
def deployment(shared_deployment, model_server):
    """Every process is running, including those that an earlier test killed."""
    start_processes(shared_deployment.processes)
    yield shared_deployment
    # A job that is left over would take the model responses of the next test.
    shared_deployment.execute_sql("DELETE FROM users")


@pytest.fixture
async def create_live_client(deployment):
    """Sign up a new free user at the first API process."""
    async with AsyncExitStack() as stack:

        async def sign_up_user():
            client = AsyncClient(
                base_url=deployment.api_urls[0],
                # A kept-alive connection can be reused just as uvicorn closes it.
                headers={"Connection": "close"},
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
            )
            await stack.enter_async_context(client)
            return await sign_up(client, email=f"{uuid4().hex}@example.com")

        yield sign_up_user


@pytest.fixture
async def live_client(create_live_client):
    return await create_live_client()
