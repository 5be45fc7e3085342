"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

import limits
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


def _validate_rate_limit(notation: str) -> str:
    limits.parse_many(notation)
    return notation


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://", repr=False)]


class DatabaseSettings(BaseSettings):
    """All that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """What the API and the worker need, whichever services they are given."""

    secret_key: SecretStr = Field(min_length=32)
    redis_url: RedisUrl
    redis_namespace: str = "dayleaf"
    photo_directory: Path
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    database_pool_size: int = Field(default=10, ge=1)
    llm_api_key: str | None = Field(default=None, repr=False)
    llm_timeout_seconds: float = Field(default=30, gt=0)
    estimate_timeout_seconds: float = Field(default=120, gt=0)
    estimate_lease_seconds: float = Field(default=15, gt=0)
    address_rate_limit: RateLimit = "60/15 minutes"
    password_rate_limit: RateLimit = "10/15 minutes"
    code_rate_limit: RateLimit = "5/15 minutes;20/day"


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    smtp_sender: str = Field(pattern="@")


class ProductionSettings(SmtpSettings, Settings):
    llm_base_url: str = Field(pattern=r"^https?://")
    llm_model: str


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
