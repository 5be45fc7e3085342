import asyncio
import gc
import signal
from collections.abc import Coroutine
from contextlib import suppress
from typing import Any

import uvloop


def run_until_signal(*coroutines: Coroutine[Any, Any, None]) -> None:
    """Run `coroutines` together, and cancel them on SIGINT or SIGTERM.

    uvicorn takes these signals first, finishes its open requests, and then raises them again.
    """

    async def run_all() -> None:
        tasks = asyncio.gather(*coroutines)
        loop = asyncio.get_running_loop()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            # A handler from loop.add_signal_handler would run alongside uvicorn's, not after it.
            signal.signal(signal_number, lambda *_: loop.call_soon_threadsafe(tasks.cancel))
        with suppress(asyncio.CancelledError):
            await tasks

    # Modules and the food catalog live until exit. Frozen, they add nothing to collection pauses.
    gc.freeze()
    uvloop.run(run_all())
