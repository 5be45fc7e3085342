"""The filter that every assistant text passes before it is stored or shown."""

import re
import unicodedata
from collections.abc import Awaitable, Callable, Sequence
from pathlib import Path

from dayleaf.llm.assistant import AssistantReply

MAX_ATTEMPT_COUNT = 2

ReplyWriter = Callable[[Sequence[str]], Awaitable[AssistantReply]]
"""Receives the banned phrases of the previous attempt."""

_LINES = Path(__file__).with_name("banned_phrases.txt").read_text(encoding="utf-8").splitlines()
_PATTERNS = [line for line in _LINES if line and not line.startswith("#")]
_BANNED_PHRASE = re.compile(rf"\b(?:{'|'.join(_PATTERNS)})\b")

# Apostrophes, emphasis marks and invisible characters.
_IGNORED_CHARACTERS = re.compile(r"['`*\u00ad\u00b4\u02bc\u2018\u2019\uff07\u200b-\u200d\u2060]")

_ENERGY = r"(?:k?cals?|(?:kilo)?calories?|kj|kilojoules?)"
_MACRO = r"(?:protein|carbs?|carbohydrates?|fat)\b(?! (?:free|powder|bar|milk|mince|yog))"
_MACRO_UNIT = r"(?:g|grams?|oz|%|percent)"
_LINK = r"(?:[ :(~]|\b(?:is|are|was|were|at|of|came|to|about|around|roughly|averaged?|total)\b)+"
_NUTRITION_FIGURE = re.compile(
    rf"(?:\d[\d,.]{{0,8}}k?|hundred|thousand) ?{_ENERGY}\b"
    rf"|\b{_ENERGY}{_LINK}\d+"
    rf"|\d{{1,4}} ?{_MACRO_UNIT} (?:of |from )?{_MACRO}"
    rf"|\b{_MACRO}{_LINK}[\d.,]+ ?{_MACRO_UNIT}(?!\w)"
)


def find_banned_phrases(text: str, *, hide_calories: bool = False) -> list[str]:
    """With `hide_calories`, energy and macronutrient figures are banned too."""
    text = unicodedata.normalize("NFKC", _IGNORED_CHARACTERS.sub("", text)).casefold()
    text = re.sub(r"[\s_\u2010-]+", " ", text)
    patterns = [_BANNED_PHRASE, _NUTRITION_FIGURE] if hide_calories else [_BANNED_PHRASE]
    return [match[0] for pattern in patterns for match in pattern.finditer(text)]


async def write_filtered_reply(
    write_reply: ReplyWriter, *, hide_calories: bool
) -> AssistantReply | None:
    """Return the first reply that passes the filter, or None after MAX_ATTEMPT_COUNT attempts."""
    banned_phrases: list[str] = []
    for _ in range(MAX_ATTEMPT_COUNT):
        reply = await write_reply(banned_phrases)
        full_text = ". ".join([reply.text, *reply.suggestions])
        banned_phrases = find_banned_phrases(full_text, hide_calories=hide_calories)
        if not banned_phrases:
            return reply
    return None
