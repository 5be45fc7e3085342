"""Fixtures for tests that need real sockets or the real arq worker."""

import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn

from dayleaf.worker import run_worker
from dev.event_client import connect_to_events


@pytest.fixture
async def events_url(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
    server.should_exit = True
    await serving


@pytest.fixture
async def open_socket(events_url):
    async with AsyncExitStack() as stack:
        yield lambda client: stack.enter_async_context(connect_to_events(events_url, client))


@pytest.fixture
async def worker(app, settings, estimator, clock):
    task = asyncio.create_task(run_worker(settings, estimator, clock))
    yield
    task.cancel()
    await asyncio.wait([task])
