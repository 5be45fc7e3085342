"""The engine, the declarative base, and look-ups that are scoped to a user."""

import enum
from datetime import datetime
from typing import Annotated, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import URL, DateTime, Enum, ForeignKey, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from dayleaf.errors import NotFoundError
from dayleaf.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# Without it, a query to a host that has vanished waits for about 15 minutes of TCP retries.
TCP_USER_TIMEOUT_MS = 10_000
# Without it, a frozen process keeps its user locks, and waiting writes fill the pools.
IDLE_TRANSACTION_TIMEOUT_MS = 20_000
CONNECTION_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""The owner column. Account deletion relies on its cascade."""


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: Settings) -> AsyncEngine:
    url = parse_database_url(settings.database_url)
    options = f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}"
    return create_async_engine(
        url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
            "client_encoding": "utf8",
            "options": f"{options} {url.query.get('options', '')}",
        },
    )


class OwnedRow(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def user_id(self) -> UUID: ...


RowT = TypeVar("RowT", bound=OwnedRow)


async def find_owned_row(
    session: AsyncSession, model: type[RowT], user_id: UUID, row_id: UUID | None
) -> RowT | None:
    """Return None if `row_id` is unused. Raises NotFoundError if it belongs to another user."""
    row = await session.get(model, row_id) if row_id else None
    if row is not None and row.user_id != user_id:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist.")
    return row


async def get_owned_row(
    session: AsyncSession, model: type[RowT], user_id: UUID, row_id: UUID
) -> RowT:
    """Return the user's row, or raise NotFoundError."""
    row = await find_owned_row(session, model, user_id, row_id)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist.")
    return row
