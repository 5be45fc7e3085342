"""Fixtures for tests that need real sockets or the real arq worker."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dayleaf.worker import run_worker
from tests.support.waiting import receive_event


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
    """Connect to /events with the token of an HTTP client."""
    async with AsyncExitStack() as stack:

        async def open_with_token(client):
            websocket = await stack.enter_async_context(connect(events_url, proxy=None))
            token = client.headers.get("Authorization", "").removeprefix("Bearer ")
            await websocket.send(json.dumps({"token": token}))
            assert await receive_event(websocket) == {"type": "ready"}
            return websocket

        yield open_with_token


@pytest.fixture
async def worker(app, settings, estimator, clock):
    task = asyncio.create_task(run_worker(settings, estimator, clock))
    yield
    task.cancel()
    await asyncio.wait([task])
