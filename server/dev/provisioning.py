"""Prepares PostgreSQL and Redis for the dev server and the tests, or exits with one line."""

from urllib.parse import urlsplit

import psycopg
import redis
from alembic import command
from alembic.config import Config
from psycopg import sql

from dayleaf.broker import REDIS_ERRORS, REDIS_TIMEOUT_SECONDS
from dayleaf.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from dayleaf.settings import Settings
from dev.settings import SERVER_DIRECTORY


def check_redis(settings: Settings) -> None:
    client = redis.Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    try:
        with client:
            client.ping()
    except REDIS_ERRORS as error:
        address = urlsplit(settings.redis_url).netloc.rpartition("@")[2]
        raise SystemExit(
            f"Cannot use Redis at {address} ({type(error).__name__}). Start it, or set REDIS_URL."
        ) from None


def create_database(settings: Settings) -> None:
    """Create the database of DATABASE_URL unless it exists."""
    url = parse_database_url(settings.database_url)
    try:
        with _connect_to_server(settings) as connection:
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


def drop_database(settings: Settings) -> None:
    name = sql.Identifier(str(parse_database_url(settings.database_url).database))
    with _connect_to_server(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def provision_storage(settings: Settings) -> None:
    create_database(settings)
    check_redis(settings)
    command.upgrade(create_alembic_config(settings), "head")


def _connect_to_server(settings: Settings) -> psycopg.Connection:
    url = parse_database_url(settings.database_url).set(drivername="postgresql")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
