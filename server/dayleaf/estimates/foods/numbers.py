"""Reads numbers from the tokens of `tokens.tokenize`."""

import re
from collections.abc import Sequence
from typing import NamedTuple

MAX_NUMERAL_LENGTH = 12

SMALL_NUMBERS = {
    "zero": 0, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7,
    "eight": 8, "nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13,
    "fourteen": 14, "fifteen": 15, "sixteen": 16, "seventeen": 17, "eighteen": 18,
    "nineteen": 19,
}  # fmt: skip
TENS = {
    "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50,
    "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}  # fmt: skip
FRACTIONS = {"half": 1 / 2, "third": 1 / 3, "quarter": 1 / 4, "fourth": 1 / 4, "eighth": 1 / 8}
PLURAL_FRACTIONS = {"thirds": 1 / 3, "quarters": 1 / 4, "fourths": 1 / 4, "eighths": 1 / 8}
MULTIPLES = {"dozen": 12, "hundred": 100, "thousand": 1000}
VAGUE_COUNTS = {"couple": 2, "pair": 2, "few": 3, "several": 4}
NUMBER_WORDS: dict[str, float] = {**SMALL_NUMBERS, **TENS, **FRACTIONS, **MULTIPLES, **VAGUE_COUNTS}
ARTICLES = frozenset({"a", "an"})
RANGE_MARKS = frozenset({"-", "to", "or"})


class Number(NamedTuple):
    value: float
    end_index: int
    """Index of the first token after the number."""


def read_number(tokens: Sequence[str], index: int) -> Number | None:
    """Read the number that starts at `tokens[index]`; a range gives its midpoint.

    The value is finite and not negative. A lone article is not a number, but "a couple" is.
    """
    first = _read_mixed_number(tokens, index)
    if first is None or get_token(tokens, first.end_index) not in RANGE_MARKS:
        return first
    second = _read_mixed_number(tokens, first.end_index + 1)
    if second is None:
        return first
    if second.value > first.value:
        return Number((first.value + second.value) / 2, second.end_index)
    if tokens[first.end_index] == "-" and second.value < 1:  # 1-1/2, as recipes write it
        return Number(first.value + second.value, second.end_index)
    return first


def parse_numeral(token: str) -> float | None:
    """Parse "2", "1.5", "1,5", "10,000" or "3/4". Any other `token` gives None."""
    if len(token) > MAX_NUMERAL_LENGTH:
        return None
    if fraction := re.fullmatch(r"([0-9]+)/(0*[1-9][0-9]*)", token):
        return int(fraction[1]) / int(fraction[2])
    if re.fullmatch(r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]+)?", token):
        return float(token.replace(",", ""))
    if re.fullmatch(r"[0-9]*[.,]?[0-9]+", token):
        return float(token.replace(",", "."))
    return None


def _read_mixed_number(tokens: Sequence[str], index: int) -> Number | None:
    """Read a number with an optional fraction: "2", "1 1/2" or "two and a half"."""
    whole = _read_product(tokens, index)
    if whole is None or whole.value < 1:
        return whole
    following = get_token(tokens, whole.end_index)
    if following == "and":
        fraction = _read_product(tokens, whole.end_index + 1)
    elif "/" in following:
        fraction = _read_product(tokens, whole.end_index)
    else:
        return whole
    if fraction is None or fraction.value >= 1:
        return whole
    return Number(whole.value + fraction.value, fraction.end_index)


def _read_product(tokens: Sequence[str], index: int) -> Number | None:
    """Read a number with an optional multiplier: "three quarters" or "half a dozen"."""
    number = _read_simple_number(tokens, index)
    if number is None:
        return None
    value, end_index = number
    if get_token(tokens, end_index) in ARTICLES and get_token(tokens, end_index + 1) == "dozen":
        end_index += 1
    following = get_token(tokens, end_index)
    if following in PLURAL_FRACTIONS:
        return Number(value * PLURAL_FRACTIONS[following], end_index + 1)
    # "3 quarter" is 0.75, but "2 half pints" counts two of them.
    if following in FRACTIONS and value >= 1 and value * FRACTIONS[following] < 1:
        return Number(value * FRACTIONS[following], end_index + 1)
    if following == "hundred":
        return _add_remainder(tokens, Number(value * 100, end_index + 1))
    if following in MULTIPLES:
        return Number(value * MULTIPLES[following], end_index + 1)
    return number


def _add_remainder(tokens: Sequence[str], hundreds: Number) -> Number:
    """Add the "and fifty" of "two hundred and fifty"."""
    index = hundreds.end_index + (get_token(tokens, hundreds.end_index) == "and")
    remainder = _read_simple_number(tokens, index)
    if remainder is None or tokens[index] not in SMALL_NUMBERS | TENS:
        return hundreds
    return Number(hundreds.value + remainder.value, remainder.end_index)


def _read_simple_number(tokens: Sequence[str], index: int) -> Number | None:
    """Read a numeral or a number word: "1.5", "a couple" or "twenty five"."""
    token, following = get_token(tokens, index), get_token(tokens, index + 1)
    if token in ARTICLES and following in NUMBER_WORDS:
        return _read_simple_number(tokens, index + 1)
    if token in TENS and 0 < SMALL_NUMBERS.get(following, 0) < 10:
        return Number(TENS[token] + SMALL_NUMBERS[following], index + 2)
    value = NUMBER_WORDS.get(token) if token.isalpha() else parse_numeral(token)
    return None if value is None else Number(value, index + 1)


def get_token(tokens: Sequence[str], index: int) -> str:
    return tokens[index] if index < len(tokens) else ""
