"""Reduces a model's Markdown to what the app renders: **bold**, "- " bullets and "1. " steps."""

import re

_REPLACEMENTS = [
    (re.compile(pattern, re.MULTILINE), replacement)
    for pattern, replacement in (
        (r"[^\S\n]+", " "),
        (r"^ | $", ""),
        (r"^```.*\n?|`", ""),  # code
        (r"<br ?/?>|</(?:p|li)>", "\n"),
        (r"</?[a-zA-Z][^<>]*>", ""),  # HTML tags
        (r"!?\[([^\[\]]*)\]\([^()]*\)", r"\1"),  # links and images
        (r"^[-*_= |:]{3,}$\n?", ""),  # rules and table dividers
        (r"^\| ?(.*?) ?\|$", r"- \1"),  # table rows
        (r" \| ", ", "),
        (r"^> ?", ""),  # quotes
        (r"^#{1,6} (?:\*\*)?(.*?)(?:\*\*)?$", r"**\1**"),  # headings
        (r"^[*+\u2022] ", "- "),
        (r"^(\d+)\) ", r"\1. "),
        (r"\*{3}|__", "**"),
        (r"(?<![\w*])([*_])(?![\s*])([^*_\n]+)\1(?![\w*])", r"\2"),  # italics
        (r"~~", ""),
        (r"\n{3,}", "\n\n"),
    )
]


def simplify_markup(text: str) -> str:
    for pattern, replacement in _REPLACEMENTS:
        text = pattern.sub(replacement, text)
    lines = (line.replace("**", "") if line.count("**") % 2 else line for line in text.split("\n"))
    return "\n".join(lines).strip()
