import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from httpx import AsyncClient
from websockets.asyncio.client import ClientConnection, connect


@asynccontextmanager
async def connect_to_events(url: str, client: AsyncClient) -> AsyncIterator[ClientConnection]:
    """Open the WebSocket at `url` with the token of `client`, and wait until it is subscribed."""
    token = client.headers["Authorization"].removeprefix("Bearer ")
    async with connect(url, proxy=None) as websocket:
        await websocket.send(json.dumps({"token": token}))
        if (message := json.loads(await websocket.recv())) != {"type": "ready"}:
            raise ValueError(f"Expected a ready message, got {message}.")
        yield websocket
