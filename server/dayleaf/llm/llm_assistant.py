"""The assistant that asks a language model."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from dayleaf.llm.assistant import (
    DEFAULT_SUGGESTIONS,
    SUGGESTION_COUNT,
    AssistantReply,
    AssistantUnavailableError,
)
from dayleaf.llm.client import LlmClient, LlmError, ReplyT
from dayleaf.llm.facts import ChatFacts, ReadingFacts
from dayleaf.llm.markup import simplify_markup
from dayleaf.llm.reply_schema import ReplyText

MAX_REPLY_LENGTH = 6000
MAX_SUGGESTION_LENGTH = 60

DisplayText = Annotated[
    ReplyText,
    Field(max_length=MAX_REPLY_LENGTH),
    AfterValidator(simplify_markup),
    Field(min_length=1),
]


class ReadingReply(BaseModel):
    text: DisplayText


class ChatReply(BaseModel):
    text: DisplayText
    suggestions: list[ReplyText] = []


@dataclass(frozen=True)
class LlmAssistant:
    client: LlmClient

    async def write_reading(
        self, facts: ReadingFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        reply = await self._request_reply("reading", facts, rejected_phrases, ReadingReply)
        return AssistantReply(reply.text.replace("**", ""))

    async def write_chat_reply(
        self, facts: ChatFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        reply = await self._request_reply("chat", facts, rejected_phrases, ChatReply)
        return AssistantReply(reply.text, _select_suggestions(reply.suggestions))

    async def _request_reply(
        self,
        prompt_name: str,
        facts: ReadingFacts | ChatFacts,
        rejected_phrases: Sequence[str],
        reply_type: type[ReplyT],
    ) -> ReplyT:
        data = {"rejected_phrases": rejected_phrases, **asdict(facts)}
        try:
            return await self.client.request_reply(prompt_name, data, reply_type)
        except LlmError as error:
            raise AssistantUnavailableError from error


def _select_suggestions(candidates: list[str]) -> tuple[str, ...]:
    """Return SUGGESTION_COUNT distinct suggestions, padding with the defaults."""
    texts = (simplify_markup(candidate).replace("**", "") for candidate in candidates)
    usable = [text for text in texts if 0 < len(text) <= MAX_SUGGESTION_LENGTH]
    return tuple(dict.fromkeys([*usable, *DEFAULT_SUGGESTIONS]))[:SUGGESTION_COUNT]
