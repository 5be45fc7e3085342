"""The interface between the API and whatever writes readings and chat replies."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from dayleaf.errors import ApiError
from dayleaf.llm.facts import ChatFacts, ReadingFacts

SUGGESTION_COUNT = 3
DEFAULT_SUGGESTIONS = ("What could I cook?", "Describe my day", "A snack idea")


@dataclass(frozen=True)
class AssistantReply:
    text: str
    suggestions: tuple[str, ...] = ()


class AssistantUnavailableError(ApiError):
    status_code = 503
    code = "assistant_unavailable"

    def __init__(self) -> None:
        super().__init__("The assistant returned no usable reply. No credit was spent.")


class Assistant(Protocol):
    """`rejected_phrases` are the tone filter's matches in the previous attempt, if there was one.

    Both methods raise AssistantUnavailableError.
    """

    async def write_reading(
        self, facts: ReadingFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        """Return paragraphs without markup, and no suggestions."""

    async def write_chat_reply(
        self, facts: ChatFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        """Return text in the markup of `simplify_markup`, and SUGGESTION_COUNT suggestions."""
