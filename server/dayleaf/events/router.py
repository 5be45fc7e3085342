import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from dayleaf.auth.sessions import authenticate_token
from dayleaf.database import CONNECTION_ERRORS
from dayleaf.dependencies import AppContext, Context
from dayleaf.errors import UnauthorizedError
from dayleaf.events.hub import PayloadQueue
from dayleaf.events.schemas import ChangeEvent, TokenMessage
from dayleaf.events.service import REVOCATION_PAYLOAD

TOKEN_TIMEOUT_SECONDS = 10
WS_4401_UNAUTHORIZED = 4401

router = APIRouter()
webhooks = APIRouter()


@webhooks.post("events", operation_id="receive_event", responses={"default": {}})
def describe_event(event: ChangeEvent) -> None:
    """A message of the WebSocket at /events, listed here because OpenAPI has no WebSockets.

    The client sends `{"token": "..."}`. The server answers `{"type": "ready"}` and then sends a
    ChangeEvent after each commit. It closes with 4401 if the token is invalid or revoked, and with
    1013 if events may have been lost.
    """


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _forward_events(websocket, context, await _receive_token(websocket))
        except (UnauthorizedError, ValidationError):
            await websocket.close(WS_4401_UNAUTHORIZED)
        except (TimeoutError, ConnectionError, *CONNECTION_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return TokenMessage.model_validate_json(message.get("text") or "").token


async def _forward_events(websocket: WebSocket, context: AppContext, token: str) -> None:
    user_id = await _authenticate_socket(context, token)
    async with context.event_hub.subscribe_user(user_id) as queue:
        # A revocation that was published before the subscription began is not in the queue.
        await _authenticate_socket(context, token)
        await websocket.send_json({"type": "ready"})
        disconnect = asyncio.create_task(_wait_for_disconnect(websocket, queue))
        try:
            while (payload := await queue.get()) and not disconnect.done():
                if payload == REVOCATION_PAYLOAD:
                    await _authenticate_socket(context, token)
                else:
                    await websocket.send_text(payload)
            if not disconnect.done():
                raise ConnectionError("The Redis subscription was lost.")
        finally:
            disconnect.cancel()


async def _authenticate_socket(context: AppContext, token: str) -> UUID:
    async with context.storage.session_factory() as session:
        now = context.services.clock()
        return (await authenticate_token(session, context.settings, token, now)).user_id


async def _wait_for_disconnect(websocket: WebSocket, queue: PayloadQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.put_nowait(None)
