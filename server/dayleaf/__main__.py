"""The production entry point: `python -m dayleaf api` or `python -m dayleaf worker`."""

import argparse

from dayleaf.app import create_app, serve_app
from dayleaf.auth.mailer import SmtpMailer
from dayleaf.billing.verifier import RejectingPurchaseVerifier
from dayleaf.clock import get_system_time
from dayleaf.estimates.factory import create_estimator
from dayleaf.llm.client import LlmClient
from dayleaf.llm.llm_assistant import LlmAssistant
from dayleaf.logs import configure_logging
from dayleaf.process import run_until_signal
from dayleaf.services import Services
from dayleaf.settings import ProductionSettings, load_settings
from dayleaf.worker import run_worker


def create_services(settings: ProductionSettings) -> Services:
    return Services(
        assistant=LlmAssistant(create_llm_client(settings)),
        clock=get_system_time,
        mailer=SmtpMailer(settings),
        purchase_verifier=RejectingPurchaseVerifier(),
    )


def create_llm_client(settings: ProductionSettings) -> LlmClient:
    return LlmClient(
        settings.llm_base_url,
        settings.llm_model,
        settings.llm_api_key,
        settings.llm_timeout_seconds,
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dayleaf")
    parser.add_argument("process", choices=["api", "worker"])
    process = parser.parse_args().process
    settings = load_settings(ProductionSettings)
    configure_logging()
    if process == "api":
        run_until_signal(serve_app(create_app(settings, create_services(settings)), settings))
    else:
        estimator = create_estimator(create_llm_client(settings))
        run_until_signal(run_worker(settings, estimator, get_system_time))


if __name__ == "__main__":
    main()
