import asyncio
import json

POLL_INTERVAL_SECONDS = 0.02
TIMEOUT_SECONDS = 20


async def wait_until(condition):
    """Return whether the coroutine function `condition` becomes true before the timeout."""
    for _ in range(round(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if await condition():
            return True
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return False


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_change(websocket, topic):
    """Return the next ChangeEvent of `topic`, skipping the others."""
    while (event := await receive_event(websocket))["topic"] != topic:
        pass
    return event


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
