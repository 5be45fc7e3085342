"""Fixtures on real PostgreSQL and Redis, at the dev server's DATABASE_URL and REDIS_URL.

Each run has a database of its own, and each test a Redis namespace. Requests really commit, so that
locks and events behave as in production; the rows are deleted after each test.
"""

import gc
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete, select

from dayleaf.accounts.models import User
from dayleaf.app import create_app
from dayleaf.auth.hashing import password_context
from dayleaf.auth.models import SignInCode
from dayleaf.jobs.runner import JobRunner
from dayleaf.services import Services
from dayleaf.settings import Settings
from dev.provisioning import delete_redis_keys, open_temporary_database
from dev.sandbox_verifier import SandboxPurchaseVerifier
from dev.template_assistant import TemplateAssistant
from tests.support.api import sign_up
from tests.support.fakes import FakeClock, FakeEstimator, FakeMailer

pytest_plugins = ["tests.support.model_server", "tests.support.live_server"]


@pytest.fixture(scope="session", autouse=True)
def frozen_imports():
    """Without it, every full garbage collection scans all imported modules."""
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashing():
    """Nearly every test signs up. The processes of tests/faults keep the real cost."""
    password_context.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session")
def run_settings():
    try:
        with open_temporary_database("dayleaf_test") as settings:
            yield settings
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def setting_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(run_settings, setting_overrides, tmp_path):
    namespace = f"dayleaf-test-{uuid4().hex}"
    values = run_settings.model_dump(include={"database_url", "redis_url", "secret_key"})
    yield Settings(
        **values | setting_overrides, redis_namespace=namespace, photo_directory=tmp_path / "photos"
    )
    delete_redis_keys(run_settings.redis_url, namespace)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def estimator():
    return FakeEstimator()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def assistant():
    return TemplateAssistant()


@pytest.fixture
def services(assistant, clock, mailer):
    return Services(
        assistant=assistant,
        clock=clock,
        mailer=mailer,
        purchase_verifier=SandboxPurchaseVerifier(clock),
    )


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.context.storage.session_factory.begin() as session:
            await session.execute(delete(User))
            await session.execute(delete(SignInCode))


@pytest.fixture
def storage(app):
    return app.state.context.storage


@pytest.fixture
def create_client(app):
    def create_asgi_client(address="127.0.0.1"):
        return AsyncClient(transport=ASGITransport(app, client=(address, 1)), base_url="http://api")

    return create_asgi_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def client(create_client):
    """A new free user in UTC, signed in."""
    return await sign_up(create_client())


@pytest.fixture
async def other_client(create_client):
    return await sign_up(create_client(), email="grace@example.com")


@pytest.fixture
def run_jobs(settings, storage, estimator, clock):
    """Run every pending estimate in this task, as the worker would."""
    runner = JobRunner(settings, storage, estimator, clock)

    async def run_pending_jobs():
        async with storage.session_factory() as session:
            user_ids = (await session.scalars(select(User.id))).all()
        for user_id in user_ids:
            await runner.run_user_jobs(user_id)

    return run_pending_jobs
