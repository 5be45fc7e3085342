import pytest

from dayleaf.llm.llm_assistant import LlmAssistant
from tests.support.assistant_api import build_model_reply


@pytest.fixture
def timeout_seconds():
    return 30


@pytest.fixture
def assistant(model_server, timeout_seconds):
    model_server.set_responses(build_model_reply())
    return LlmAssistant(model_server.create_client(timeout_seconds=timeout_seconds))
