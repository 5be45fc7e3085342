"""Step 2: splits the words of a meal into phrases with one quantity each."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.quantities import find_quantity_spans, parse_quantity
from dayleaf.estimates.foods.words import Word


class Link(Enum):
    """How a phrase relates to the one before it."""

    NONE = auto()
    AND = auto()
    WITH = auto()
    MADE_OF = auto()
    WITHOUT = auto()
    CONTEXT = auto()


SEPARATORS = {
    Link.NONE: ".|;|!|?|\n|)|then|later|plus|alongside|along with|followed by|as well|down with",
    Link.AND: ",|and",
    Link.WITH: "with|in|on|over|onto|atop|accompanied by",
    Link.MADE_OF: "(|:|made with|made of|made from|out of|prepared with|cooked with|filled with"
    "|consisting of|consisted of|composed of|containing|contained|including|included|using",
    Link.WITHOUT: "no|without|not|didnt|skipped|minus|hold the|instead of",
    Link.CONTEXT: "at|from|for|while|whilst|during|after|before|because",
}
LINKS_BY_TOKENS = {
    tuple(separator.split(" ")): link
    for link, separators in SEPARATORS.items()
    for separator in separators.split("|")
}


@dataclass(frozen=True, slots=True)
class Phrase:
    link: Link
    words: tuple[Word, ...]


def split_phrases(words: Sequence[Word], catalog: FoodCatalog) -> list[Phrase]:
    phrases: list[Phrase] = []
    for clause in _split_at_separators(_unwrap_remarks(words)):
        for phrase in _split_at_quantities(clause, catalog):
            if phrases and _is_continuation(phrase, phrases[-1], catalog):
                phrases[-1] = replace(phrases[-1], words=phrases[-1].words + phrase.words)
            else:
                phrases.append(phrase)
    return phrases


def _unwrap_remarks(words: Sequence[Word]) -> list[Word]:
    """Remove the parentheses of "(56 g)" and "(black)", but keep those around a list."""
    removed_indexes: set[int] = set()
    open_index = None
    for index, word in enumerate(words):
        if word.token == "(":
            open_index = index
        elif word.token in (",", "and") and not word.is_in_name:
            open_index = None
        elif word.token == ")" and open_index is not None:
            removed_indexes |= {open_index, index}
    return [word for index, word in enumerate(words) if index not in removed_indexes]


def _split_at_separators(words: Sequence[Word]) -> Iterator[Phrase]:
    tokens = ["" if word.is_in_name else word.token for word in words]
    for _, start, end in find_quantity_spans(words):  # one and a half
        tokens[start:end] = [""] * (end - start)

    link, start_index, index = Link.NONE, 0, 0
    while index < len(words):
        candidates = (tuple(tokens[index : index + 2]), (tokens[index],))
        separator = next((key for key in candidates if key in LINKS_BY_TOKENS), None)
        if separator is None:
            index += 1
            continue
        if index > start_index:
            yield Phrase(link, tuple(words[start_index:index]))
        if index > start_index or LINKS_BY_TOKENS[separator] is not Link.AND:
            link = LINKS_BY_TOKENS[separator]
        start_index = index = index + len(separator)
    if start_index < len(words):
        yield Phrase(link, tuple(words[start_index:]))


def _split_at_quantities(phrase: Phrase, catalog: FoodCatalog) -> Iterator[Phrase]:
    """Split a list without separators: "2 eggs 1 toast" or "chicken 200g rice 150g"."""
    words = phrase.words
    spans = [span for span in find_quantity_spans(words) if span.quantity.count is not None]
    is_quantity_last = bool(spans) and not (
        _has_food_word(words[spans[-1].end_index :], catalog)
        or not _has_food_word(words[: spans[0].start_index], catalog)
    )
    boundaries = [0]
    for span in spans:
        index = span.end_index if is_quantity_last else span.start_index
        before, after = words[boundaries[-1] : index], words[index:]
        if _has_food_word(before, catalog) and _has_food_word(after, catalog):
            boundaries.append(index)
    for start, end in pairwise([*boundaries, len(words)]):
        yield Phrase(Link.AND if start else phrase.link, words[start:end])


def _is_continuation(phrase: Phrase, previous: Phrase, catalog: FoodCatalog) -> bool:
    """Whether `phrase` only describes the food before it: "rice, 1 cup" or "egg, fried"."""
    if phrase.link is Link.WITHOUT:
        return False
    if not _has_food_word(previous.words, catalog):  # 8 oz. steak
        return parse_quantity(previous.words)[0].unit is not None and not (
            parse_quantity(phrase.words)[0].is_stated or phrase.link is Link.WITH
        )
    if _has_food_word(phrase.words, catalog):
        return False
    unit = parse_quantity(phrase.words)[0].unit
    return phrase.link in (Link.AND, Link.MADE_OF) or (unit is not None and unit.is_precise)


def _has_food_word(words: Sequence[Word], catalog: FoodCatalog) -> bool:
    """Whether any of `words` could name a food, known or not."""
    for word in parse_quantity(words)[1]:
        term = catalog.find_term([word.stem])
        if word.is_in_name or term is None or term.food:
            return True
    return False
