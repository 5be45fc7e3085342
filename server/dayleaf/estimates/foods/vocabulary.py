"""Word lists, and the normal form in which words are compared."""

import csv
import re
from functools import cache, lru_cache
from pathlib import Path

from dayleaf.estimates.foods.tokens import tokenize

DATA_DIRECTORY = Path(__file__).parent / "data"

# "greens" and "fries" name other foods than "green" and "fry" do.
IRREGULAR_STEMS = {
    "leaves": "leaf",
    "loaves": "loaf",
    "greens": "greens",
    "fries": "fries",
    "sweets": "sweets",
    "mints": "mints",
    "frosties": "frosties",
    "toasteds": "toasteds",
    "crunchie": "crunchie",
}
SUFFIX_RULES = (
    (re.compile(r"ie?s?$"), "y"),  # berries, cookie, chilli
    (re.compile(r"(ch|sh|ss|x|o)es?$"), r"\1"),  # peaches, quiche, tomatoes
    (re.compile(r"(?<!s)s$"), ""),
)


@lru_cache(maxsize=8192)
def get_stem(token: str) -> str:
    """Return the form that the singular and the plural of `token` share."""
    if token in IRREGULAR_STEMS or len(token) < 3:
        return IRREGULAR_STEMS.get(token, token)
    for suffix, replacement in SUFFIX_RULES:
        if suffix.search(token):
            return suffix.sub(replacement, token)
    return token


def replace_synonym(token: str) -> list[str]:
    """Return the catalog's wording for `token`: "wholemeal" gives "whole" and "wheat"."""
    return load_synonyms().get(get_stem(token), [token])


def get_stems(text: str) -> tuple[str, ...]:
    return tuple(get_stem(part) for token in tokenize(text) for part in replace_synonym(token))


@cache
def load_synonyms() -> dict[str, list[str]]:
    with (DATA_DIRECTORY / "words" / "synonyms.csv").open(encoding="utf-8", newline="") as file:
        return {get_stem(row["word"]): row["replacement"].split() for row in csv.DictReader(file)}


def load_word_list(name: str) -> list[str]:
    """Return the comma-separated entries of data/words/`name`.txt, without its # comments."""
    text = (DATA_DIRECTORY / "words" / f"{name}.txt").read_text(encoding="utf-8")
    entries = re.split(r"[,\n]", re.sub(r"#.*", "", text))
    return [entry.strip() for entry in entries if entry.strip()]
