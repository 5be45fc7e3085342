"""The dev entry point: `python -m dev` runs the API and the worker in one process."""

import argparse
import asyncio

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dayleaf.app import create_app, serve_app
from dayleaf.clock import get_system_time
from dayleaf.estimates.catalog_estimator import CatalogEstimator
from dayleaf.estimates.estimator import Estimator
from dayleaf.estimates.factory import create_estimator
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.llm.client import LlmClient
from dayleaf.logs import configure_logging
from dayleaf.process import run_until_signal
from dayleaf.settings import load_settings
from dayleaf.worker import run_worker
from dev.demo_account import seed_demo_account
from dev.provisioning import provision_storage
from dev.sample_photo_estimator import SamplePhotoEstimator
from dev.services import create_dev_services
from dev.settings import DevSettings


def create_llm_client(settings: DevSettings) -> LlmClient | None:
    base_url, model = settings.llm_base_url, settings.llm_model
    if not base_url or not model:
        return None
    return LlmClient(base_url, model, settings.llm_api_key, settings.llm_timeout_seconds)


def create_dev_estimator(client: LlmClient | None) -> Estimator:
    if client:
        return create_estimator(client)
    print(
        "LLM_BASE_URL and LLM_MODEL are not set: the food catalog estimates text, "
        "photos get a labelled sample, and a stand-in assistant writes readings and chat replies.",
        flush=True,
    )
    return SamplePhotoEstimator(CatalogEstimator(load_catalog()))


def create_dev_app(settings: DevSettings, client: LlmClient | None) -> FastAPI:
    app = create_app(settings, create_dev_services(client))
    # The browser preview has another origin. Phones send no Origin, so production needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("process", nargs="?", choices=["all", "api", "worker"], default="all")
    process = parser.parse_args().process
    settings = load_settings(DevSettings)
    provision_storage(settings)
    configure_logging()

    client = create_llm_client(settings)
    coroutines = []
    if process == "all":
        asyncio.run(seed_demo_account(settings, get_system_time().astimezone()))
    if process in ("all", "worker"):
        coroutines.append(run_worker(settings, create_dev_estimator(client), get_system_time))
    if process in ("all", "api"):
        coroutines.append(serve_app(create_dev_app(settings, client), settings))
    run_until_signal(*coroutines)


if __name__ == "__main__":
    main()
