"""Prepares PostgreSQL and Redis for development, tests and benchmarks, or exits with one line."""

from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import redis
from alembic import command
from alembic.config import Config
from psycopg import sql

from dayleaf.broker import REDIS_ERRORS, REDIS_TIMEOUT_SECONDS
from dayleaf.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from dayleaf.settings import Settings
from dev.settings import SERVER_DIRECTORY, DevSettings


def check_redis(settings: Settings) -> None:
    client = redis.Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    try:
        with client:
            client.ping()
    except REDIS_ERRORS as error:
        address = urlsplit(settings.redis_url).netloc.rpartition("@")[2]
        reason = str(error).rstrip(".").rpartition(". ")[2]
        raise SystemExit(
            f"Cannot use Redis at {address} ({reason}). Start it, or set REDIS_URL."
        ) from None


def delete_redis_keys(redis_url: str, namespace: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{namespace}:*", count=10_000):
            client.delete(key)


def create_database(settings: Settings) -> None:
    """Create the database of DATABASE_URL unless it exists."""
    url = parse_database_url(settings.database_url)
    try:
        with connect_to_database(settings, "postgres") as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if not connection.execute(query, [url.database]).fetchone():
                statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                connection.execute(statement.format(sql.Identifier(str(url.database))))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot use PostgreSQL at {url.host or 'localhost'}:{url.port or 5432} ({reason}). "
            "Start it, or set DATABASE_URL."
        ) from None


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def provision_storage(settings: Settings) -> None:
    create_database(settings)
    check_redis(settings)
    command.upgrade(create_alembic_config(settings), "head")


@contextmanager
def open_temporary_database(name_prefix: str) -> Iterator[DevSettings]:
    """Create and migrate a database on the server of DATABASE_URL, and drop it on exit."""
    name = f"{name_prefix}_{uuid4().hex}"
    url = parse_database_url(DevSettings().database_url).set(database=name)
    settings = DevSettings(
        database_url=url.render_as_string(hide_password=False), redis_namespace=name
    )
    create_database(settings)
    try:
        provision_storage(settings)
        yield settings
        delete_redis_keys(settings.redis_url, settings.redis_namespace)
    finally:
        with connect_to_database(settings, "postgres") as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


def connect_to_database(settings: Settings, name: str | None = None) -> psycopg.Connection:
    """Connect in autocommit mode to the database of `settings`, or to `name` on its server."""
    url = parse_database_url(settings.database_url).set(drivername="postgresql", database=name)
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
