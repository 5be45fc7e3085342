from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator

from dayleaf.database import parse_database_url
from dayleaf.settings import DatabaseUrl, RateLimit, RedisUrl, Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    """Defaults for everything, so that the dev server starts without an environment."""

    database_url: DatabaseUrl = "postgresql://localhost:5432/dayleaf"
    redis_url: RedisUrl = "redis://localhost:6379"
    secret_key: SecretStr = SecretStr("development-only-key-that-is-not-secret")
    photo_directory: Path = SERVER_DIRECTORY / "var" / "photos"
    # All interfaces, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    # End-to-end tests sign up many accounts from one address.
    address_rate_limit: RateLimit = "10000/minute"
    llm_base_url: str | None = None
    llm_model: str | None = None

    @model_validator(mode="after")
    def derive_redis_namespace(self) -> Self:
        """Keep dev servers that have different databases from taking each other's jobs."""
        if "redis_namespace" not in self.model_fields_set:
            self.redis_namespace = str(parse_database_url(self.database_url).database)
        return self
