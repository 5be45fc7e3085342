"""Client for an OpenAI-compatible chat-completions endpoint.

Exceptions and log records never contain request or reply text, which is private journal data.
"""

import asyncio
import base64
import json
import logging
import re
from collections.abc import Mapping
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from dayleaf.llm.prompts import load_prompt
from dayleaf.llm.reply_schema import build_reply_schema

logger = logging.getLogger(__name__)

RETRY_DELAYS_SECONDS = (0.2, 0.6)
_RETRYABLE_CLIENT_STATUSES = {408, 409, 429}
_FENCED_OBJECT = re.compile(r"```(?:json)?\s*(\{.*\})\s*```", re.DOTALL)
_BARE_OBJECT = re.compile(r"(\{.*\})", re.DOTALL)

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class LlmError(Exception):
    """The call produced no valid reply."""


class LlmUnreachableError(LlmError):
    """The model produced no output: a connection error, a timeout or an HTTP error status."""


class LlmUnusableReplyError(LlmError):
    """The model produced output that does not match the reply schema."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class LlmClient:
    """`timeout_seconds` bounds a whole call, including its retries."""

    def __init__(
        self, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        # Loading the CA bundle blocks the event loop, so all calls share one context.
        self._ssl_context = httpx.create_ssl_context()

    async def request_reply(
        self,
        prompt_name: str,
        data: Mapping[str, object],
        reply_type: type[ReplyT],
        jpeg: bytes | None = None,
    ) -> ReplyT:
        """Run the prompt `prompt_name` on `data` and an optional image. Raises LlmError."""
        body = self._build_body(prompt_name, data, reply_type, jpeg)
        try:
            return _parse_reply(await self._post_body(body), reply_type)
        except LlmError as error:
            logger.warning("Model call with prompt %s failed: %s", prompt_name, error)
            raise

    def _build_body(
        self,
        prompt_name: str,
        data: Mapping[str, object],
        reply_type: type[BaseModel],
        jpeg: bytes | None,
    ) -> dict[str, object]:
        schema = build_reply_schema(reply_type)
        # llama.cpp does not show response_format to the model, so the prompt repeats the schema.
        prompt = "\n".join([load_prompt("rules"), load_prompt(prompt_name), json.dumps(schema)])
        # Reasoning models reject temperature and max_tokens, so neither is sent.
        return {
            "model": self._model,
            "messages": [
                {"role": "system", "content": prompt},
                {"role": "user", "content": _build_user_content(data, jpeg)},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": prompt_name, "schema": schema, "strict": True},
            },
        }

    async def _post_body(self, body: dict[str, object]) -> httpx.Response:
        try:
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx.AsyncClient(verify=self._ssl_context, timeout=None) as http_client,
            ):
                return await self._post_with_retries(http_client, body)
        except TimeoutError:
            raise LlmUnreachableError(f"no reply within {self._timeout_seconds} s") from None

    async def _post_with_retries(
        self, http_client: httpx.AsyncClient, body: dict[str, object]
    ) -> httpx.Response:
        retry_after_seconds = 0
        for delay_seconds in (0, *RETRY_DELAYS_SECONDS):
            await asyncio.sleep(max(delay_seconds, retry_after_seconds))
            try:
                response = await http_client.post(self._url, json=body, headers=self._headers)
            except httpx.RequestError as error:
                failure = type(error).__name__
                continue
            if response.is_success:
                return response
            failure = f"HTTP status {response.status_code}"
            retry_after_seconds = _read_retry_after_seconds(response)
            if not _is_retryable(response) or retry_after_seconds >= self._timeout_seconds:
                break
        raise LlmUnreachableError(f"request failed with {failure}")


def _build_user_content(data: Mapping[str, object], jpeg: bytes | None) -> object:
    document = json.dumps(data, ensure_ascii=False)
    if jpeg is None:
        return document
    image_url = f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
    return [
        {"type": "text", "text": document},
        {"type": "image_url", "image_url": {"url": image_url}},
    ]


def _is_retryable(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code in _RETRYABLE_CLIENT_STATUSES


def _read_retry_after_seconds(response: httpx.Response) -> int:
    header = response.headers.get("Retry-After", "")
    return int(header) if header.isdecimal() else 0


def _parse_reply(response: httpx.Response, reply_type: type[ReplyT]) -> ReplyT:
    content = _validate_json(response.text, _Completion).choices[0].message.content
    # Self-hosted reasoning models can prefix the answer with a <think> block.
    answer = content.rpartition("</think>")[2]
    match = _FENCED_OBJECT.search(answer) or _BARE_OBJECT.search(answer)
    if match is None:
        raise LlmUnusableReplyError("reply contains no JSON object")
    return _validate_json(match[1], reply_type)


def _validate_json(document: str, model_type: type[ReplyT]) -> ReplyT:
    try:
        return model_type.model_validate_json(document)
    except ValidationError as error:
        # A ValidationError quotes its input, so it is not chained.
        detail = error.errors()[0]
        location = ".".join([model_type.__name__, *map(str, detail["loc"])])
        raise LlmUnusableReplyError(f"{location} is invalid: {detail['type']}") from None
