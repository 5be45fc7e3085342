from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dayleaf.broker import Broker
from dayleaf.database import create_engine
from dayleaf.photos.store import PhotoStore
from dayleaf.settings import Settings


@dataclass(frozen=True)
class Storage:
    """One process's access to PostgreSQL, Redis and the photo directory."""

    session_factory: async_sessionmaker[AsyncSession]
    broker: Broker
    photo_store: PhotoStore


@asynccontextmanager
async def open_storage(settings: Settings) -> AsyncIterator[Storage]:
    """Connections open on first use, so a process starts while PostgreSQL or Redis is down."""
    engine = create_engine(settings)
    try:
        async with aclosing(Broker(settings)) as broker:
            factory = async_sessionmaker(engine, expire_on_commit=False, info={"broker": broker})
            yield Storage(factory, broker, PhotoStore(settings.photo_directory))
    finally:
        await engine.dispose()
