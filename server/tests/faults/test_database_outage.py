import asyncio

import pytest
from sqlalchemy import select

from dayleaf import database
from dayleaf.accounts.models import User
from tests.support.api import build_entry, read_error
from tests.support.tcp_proxy import open_tcp_proxy
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
async def database_proxy(run_settings):
    async with open_tcp_proxy(run_settings.database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture
def setting_overrides(database_proxy):
    return {"database_url": database_proxy.url}


@pytest.mark.parametrize("path", ["/account", "/healthz"])
async def test_a_request_during_an_outage_is_answered_with_503(client, database_proxy, path):
    database_proxy.start_outage()
    response = await client.get(path)
    database_proxy.end_outage()

    assert read_error(response) == (503, "unavailable")


async def test_the_first_write_after_dropped_connections_succeeds(client, database_proxy):
    database_proxy.start_outage()
    database_proxy.end_outage()

    assert (await client.post("/entries", json=build_entry())).status_code == 201


async def test_a_frozen_process_does_not_keep_a_users_lock(client, settings, monkeypatch):
    monkeypatch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_MS", 2000)
    frozen_engine = database.create_engine(settings)
    frozen_connection = await frozen_engine.connect()
    await frozen_connection.execute(select(User).with_for_update())

    response = await asyncio.wait_for(client.post("/entries", json=build_entry()), TIMEOUT_SECONDS)

    await frozen_connection.invalidate()
    await frozen_connection.close()
    assert response.status_code == 201
