"""API processes and workers of the production entry point, with a Redis of their own."""

import sys
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.child_process import (
    API_READY_MESSAGE,
    WORKER_READY_MESSAGE,
    ChildProcess,
    find_free_ports,
    run_processes,
)
from dev.provisioning import connect_to_database, open_temporary_database


class Deployment:
    def __init__(self, settings, directory, environment, replica_count):
        redis_port, *api_ports = find_free_ports(1 + replica_count)
        self._settings = settings
        self.redis_url = f"redis://127.0.0.1:{redis_port}"
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.events_urls = [f"ws://127.0.0.1:{port}/events" for port in api_ports]

        def create_replicas(command, ready_message):
            return [
                ChildProcess(
                    [sys.executable, "-m", "dayleaf", command],
                    environment | {"REDIS_URL": self.redis_url, "PORT": port},
                    directory / f"{command}-{index}.log",
                    ready_message,
                )
                for index, port in enumerate(api_ports)
            ]

        self.apis = create_replicas("api", API_READY_MESSAGE)
        self.workers = create_replicas("worker", WORKER_READY_MESSAGE)
        self.redis = ChildProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            {},
            directory / "redis.log",
            "Ready to accept connections",
        )
        self.processes = [self.redis, *self.apis, *self.workers]

    def execute_sql(self, statement):
        with connect_to_database(self._settings) as connection:
            connection.execute(statement)

    def read_logs(self):
        return "".join(process.read_log() for process in self.processes)


@contextmanager
def run_deployment(model_server, inbox, replica_count, llm_timeout_seconds):
    with open_temporary_database("dayleaf_test") as settings, TemporaryDirectory() as directory:
        environment = {
            "DATABASE_URL": settings.database_url,
            "DATABASE_POOL_SIZE": 3,
            "SECRET_KEY": "k" * 32,
            "PHOTO_DIRECTORY": directory,
            "HOST": "127.0.0.1",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": inbox.port,
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "hello@example.com",
            "LLM_BASE_URL": model_server.base_url,
            "LLM_MODEL": "test-model",
            "LLM_TIMEOUT_SECONDS": llm_timeout_seconds,
            "ESTIMATE_LEASE_SECONDS": 3,
            "ADDRESS_RATE_LIMIT": "10000/minute",
        }
        deployment = Deployment(settings, Path(directory), environment, replica_count)
        with run_processes(deployment.processes):
            yield deployment
