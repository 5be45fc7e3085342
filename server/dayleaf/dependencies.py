"""FastAPI dependencies that every domain uses. They are async to stay off the thread pool."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.rate_limiter import RateLimiter
from dayleaf.events.hub import EventHub
from dayleaf.services import Services
from dayleaf.settings import Settings
from dayleaf.storage import Storage


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the API process."""

    settings: Settings
    services: Services
    storage: Storage
    event_hub: EventHub
    rate_limiter: RateLimiter


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the endpoint returns, and roll back when it raises.

    An endpoint commits earlier to release its connection and locks before a slow call.
    """
    async with context.storage.session_factory() as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent; the default scope commits after it.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_current_time(context: Context) -> datetime:
    return context.services.clock()


Now = Annotated[datetime, Depends(get_current_time)]

PathId = Annotated[UUID, Path(alias="id")]
