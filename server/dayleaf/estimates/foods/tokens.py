"""Splits text into lowercase words, numerals and punctuation marks."""

import re
import unicodedata

TOKEN_PATTERN = re.compile(
    r"""
      [0-9]+(?:\.[0-9]+)?%                         # 2%
    | [0-9]+/[0-9]+                                # 1/2
    | [0-9]{1,3}(?:,[0-9]{3})+(?:\.[0-9]+)?(?![0-9])  # 10,000
    | [0-9]+(?:[.,][0-9]+)?                        # 2, 1.5 or 1,5
    | (?<![\w.])\.[0-9]+                           # .5
    | (?:[^\W\d_]|[\u0900-\u0eff])+                # a word, with Indic and Thai vowel signs
    | [\u2615\U0001f32d-\U0001f37f\U0001f950-\U0001f96f]  # a food emoji
    | (?<=[0-9])-(?=[0-9])                         # the dash of 2-3
    | [,;:.!?()\n]
    """,
    re.VERBOSE,
)

REPLACEMENTS = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"[\u0300-\u036f'\u2019`]", ""),  # Latin accents and apostrophes
        (r"\u2044", "/"),  # the fraction slash that NFKD puts into ½
        (r"(?<=[0-9]) ?[-\u2013\u2014] ?(?=[0-9])", "-"),
        (r"(?<=[0-9]) ?(?:%|percent\b|per cent\b|pct\b)", "% "),
        (r"(?<=[0-9]) ?/ ?(?=[0-9])", "/"),
        (r"\b(fl|oz|lbs?|tbsp?|tsp|pcs?|pkg|med|lg|approx|dr|mrs?|jr)\.", r"\1 "),
        (r'(?<=[0-9])(?:["\u201d]|-?in\b\.?)', " inch "),
        (r"(?<=[a-z])\(e?s\)", ""),  # cup(s)
        (r"\bw/o(?:ut)?\b", " without "),
        (r"\bw/", " with "),
        (r"[&+]", " and "),
        (r"\u00d7", " x "),
    )
)


def tokenize(text: str) -> list[str]:
    """Return the tokens of `text`: "2x Café, 1½oz" gives 2, x, cafe, ",", 1, 1/2 and oz."""
    # The space keeps NFKD from turning 1½ into 11/2.
    text = re.sub(r"[\u00bc-\u00be\u2150-\u215e]", r" \g<0> ", text)
    text = unicodedata.normalize("NFKD", text).lower()
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return TOKEN_PATTERN.findall(unicodedata.normalize("NFC", text))
