"""The API's factory, and the server that runs it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from sqlalchemy import select

from dayleaf.accounts.router import router as accounts_router
from dayleaf.auth.rate_limiter import RateLimiter
from dayleaf.auth.router import router as auth_router
from dayleaf.billing.router import router as billing_router
from dayleaf.body_limit import BodyLimitMiddleware
from dayleaf.chat.router import router as chat_router
from dayleaf.days.router import router as days_router
from dayleaf.dependencies import AppContext, Session
from dayleaf.entries.router import router as entries_router
from dayleaf.error_handlers import add_error_handlers
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.events.hub import open_event_hub
from dayleaf.events.router import router as events_router
from dayleaf.events.router import webhooks
from dayleaf.exports.router import router as exports_router
from dayleaf.habits.router import router as habits_router
from dayleaf.health.router import router as health_router
from dayleaf.meals.router import router as meals_router
from dayleaf.metrics.router import router as metrics_router
from dayleaf.photos.router import MAX_UPLOAD_BYTES, UPLOAD_PATH
from dayleaf.photos.router import router as photos_router
from dayleaf.readings.router import router as readings_router
from dayleaf.routines.router import router as routines_router
from dayleaf.schemas import ErrorResponse
from dayleaf.services import Services
from dayleaf.settings import Settings
from dayleaf.storage import open_storage
from dayleaf.summaries.router import router as summaries_router

MAX_JSON_BYTES = 2**20
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10

ROUTERS = (
    auth_router,
    accounts_router,
    photos_router,
    entries_router,
    meals_router,
    days_router,
    metrics_router,
    habits_router,
    routines_router,
    health_router,
    summaries_router,
    readings_router,
    chat_router,
    billing_router,
    exports_router,
    events_router,
)


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def open_context(app: FastAPI) -> AsyncIterator[None]:
        # Manual entries need it to detect their kind, and loading it would stall a request.
        load_catalog()
        async with open_storage(settings) as storage, open_event_hub(storage.broker) as event_hub:
            rate_limiter = RateLimiter(settings, storage.broker)
            app.state.context = AppContext(settings, services, storage, event_hub, rate_limiter)
            yield

    app = FastAPI(
        title="Dayleaf",
        version="1.0.0",
        lifespan=open_context,
        webhooks=webhooks,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # These records would carry exception messages to an OpenTelemetry exporter.
        telemetry={"logs": False},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_JSON_BYTES,
        max_bytes_by_path={UPLOAD_PATH: MAX_UPLOAD_BYTES},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.add_api_route("/healthz", check_readiness)
    return app


async def check_readiness(session: Session) -> dict[str, str]:
    """Succeeds while PostgreSQL answers. The API accepts writes without Redis."""
    await session.execute(select(1))
    return {"status": "ok"}


async def serve_app(app: FastAPI, settings: Settings) -> None:
    config = uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        log_config=None,
        # A phone's HTTP stack would keep responses on disk, where they outlive sign-out.
        headers=[("Cache-Control", "no-store")],
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # A compression context per socket costs more memory than the short events save.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    await uvicorn.Server(config).serve()
