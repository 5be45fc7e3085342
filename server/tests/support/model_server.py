"""A local chat-completions server that returns scripted responses over real HTTP."""

import asyncio
import json
import threading
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from dayleaf.llm.client import LlmClient


@dataclass(frozen=True)
class HttpResponse:
    status: int
    body: str = "{}"
    headers: dict = field(default_factory=dict)


NO_RESPONSE = object()
DISCONNECT = object()


def create_completion(content):
    message = {"role": "assistant", "content": content}
    return HttpResponse(200, json.dumps({"choices": [{"message": message}]}))


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1/"
        self.received = threading.Event()
        self.stopped = threading.Event()
        # While this event is cleared, requests are recorded but not answered.
        self.responding = threading.Event()
        self.reset_state()

    def reset_state(self):
        self.requests = []
        self.responses = [HttpResponse(400)]
        self.received.clear()
        self.responding.set()

    def set_responses(self, *responses):
        """Script the next responses; the last one repeats.

        A response is a dict (the reply object), a str (the message content), an HttpResponse,
        NO_RESPONSE or DISCONNECT.
        """
        self.responses = list(responses)

    def create_client(self, api_key="test-key", timeout_seconds=10):
        return LlmClient(self.base_url, "test-model", api_key, timeout_seconds)

    async def wait_for_request(self):
        assert await asyncio.to_thread(self.received.wait, timeout=30)

    def get_system_prompt(self):
        return self.requests[-1].body["messages"][0]["content"]

    def get_user_content(self):
        return self.requests[-1].body["messages"][1]["content"]

    def get_user_data(self):
        return json.loads(self.get_user_content())


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(self)
        responses = self.server.responses
        response = responses.pop(0) if len(responses) > 1 else responses[0]
        self.server.received.set()
        self.server.responding.wait()
        if response is NO_RESPONSE:
            self.server.stopped.wait()
        elif response is not DISCONNECT:
            self.write_response(response)

    def write_response(self, response):
        if isinstance(response, dict):
            response = json.dumps(response)
        if isinstance(response, str):
            response = create_completion(response)
        self.send_response(response.status)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body.encode())

    def log_message(self, *_arguments):
        """Disable the access log."""


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.005], daemon=True).start()
        yield server
        server.stopped.set()
        server.responding.set()
        server.shutdown()


@pytest.fixture
def model_server():
    with run_model_server() as server:
        yield server
