import socket

import pytest

from dayleaf.__main__ import create_services
from dayleaf.billing.verifier import InvalidReceiptError, ProductId
from dayleaf.settings import ProductionSettings, load_settings
from dev.provisioning import check_redis, create_database
from dev.settings import DevSettings

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.invalid/dayleaf",
    "REDIS_URL": "redis://redis.invalid",
    "SECRET_KEY": "k" * 32,
    "PHOTO_DIRECTORY": "photos",
    "SMTP_HOST": "smtp.invalid",
    "SMTP_SENDER": "hello@example.com",
    "LLM_BASE_URL": "https://model.invalid/v1",
    "LLM_MODEL": "model",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def refusing_address():
    """A port that is bound, so that nothing else takes it, but that does not listen."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_names_a_missing_variable(production_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


def test_production_refuses_a_short_secret_without_printing_it(production_environment, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32") as exit_info:
        load_settings(ProductionSettings)

    assert "hunter2" not in str(exit_info.value)


async def test_production_refuses_sandbox_receipts(production_environment):
    verifier = create_services(load_settings(ProductionSettings)).purchase_verifier

    with pytest.raises(InvalidReceiptError):
        await verifier.verify_receipt(ProductId.PREMIUM_MONTHLY, "sandbox:1")


@pytest.mark.parametrize(
    ("check", "scheme", "variable"),
    [(create_database, "postgresql", "DATABASE_URL"), (check_redis, "redis", "REDIS_URL")],
)
def test_the_dev_server_names_an_unreachable_address(refusing_address, check, scheme, variable):
    settings = DevSettings(**{variable.lower(): f"{scheme}://ada:hunter2@{refusing_address}/0"})

    with pytest.raises(SystemExit, match=rf"\A.*{refusing_address}.*{variable}\.\Z") as exit_info:
        check(settings)

    assert "hunter2" not in str(exit_info.value)


def test_the_dev_redis_namespace_follows_the_database_name():
    settings = DevSettings(database_url="postgresql://localhost/dayleaf_e2e")

    assert settings.redis_namespace == "dayleaf_e2e"
