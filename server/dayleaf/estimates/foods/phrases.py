"""Step 2: splits the words of a meal into phrases with one quantity each."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.categories import FILLINGS, FLAVORS, INGREDIENTS, Category
from dayleaf.estimates.foods.descriptors import is_descriptor
from dayleaf.estimates.foods.matching import match_foods
from dayleaf.estimates.foods.quantities import find_quantity_spans, parse_quantity
from dayleaf.estimates.foods.words import Word

# Each merge parses the previous phrase again, so this bound keeps the time linear.
MAX_MERGED_WORD_COUNT = 24


class Link(Enum):
    """How a phrase relates to the one before it."""

    NONE = auto()
    COMMA = auto()
    AND = auto()
    WITH = auto()
    ON = auto()
    MADE_OF = auto()
    WITHOUT = auto()
    CONTEXT = auto()


SEPARATORS = {
    Link.NONE: ".|;|!|?|\n|)|i|we|then|later|plus|alongside|along with|followed by|as well"
    "|down with|paired with",
    Link.COMMA: ",",
    Link.AND: "and",
    Link.WITH: "with|accompanied by",
    Link.ON: "in|on|over|into|onto|atop|between|inside",
    Link.MADE_OF: "(|:|made with|made of|made from|out of|prepared with|cooked with|filled with"
    "|consisting of|consisted of|composed of|containing|contained|including|included|using",
    Link.WITHOUT: "no|without|not|didnt|skipped|minus|excluding|except|hold the|instead of",
    Link.CONTEXT: "at|from|for|to|as|that|which|while|whilst|during|after|before|because"
    "|in the|on the|in my|on my|with my|playing|watching",
}
LINKS_BY_TOKENS = {
    tuple(separator.split(" ")): link
    for link, separators in SEPARATORS.items()
    for separator in separators.split("|")
}
# What the first word of "leek and bacon soup" can be, by the category of the last.
COMPOUND_PARTS = {
    Category.BREADS: frozenset({Category.SEASONINGS}),
    Category.DISHES: FILLINGS,
    Category.SANDWICHES: FILLINGS,
    Category.SMOOTHIES: FLAVORS,
    Category.SNACKS: frozenset({Category.CONDIMENTS, Category.SEASONINGS}),
    Category.SOUPS: FILLINGS,
}


@dataclass(frozen=True, slots=True)
class Phrase:
    link: Link
    words: tuple[Word, ...]


def split_phrases(words: Sequence[Word], catalog: FoodCatalog) -> list[Phrase]:
    phrases: list[Phrase] = []
    for clause in _split_at_separators(words, catalog):
        for phrase in _split_at_quantities(clause, catalog):
            can_merge = bool(phrases) and len(phrases[-1].words) < MAX_MERGED_WORD_COUNT
            if can_merge and (
                _is_continuation(phrase, phrases[-1], catalog)
                or _is_compound_name(phrase, phrases[-1], catalog)
            ):
                phrases[-1] = replace(phrases[-1], words=phrases[-1].words + phrase.words)
            else:
                phrases.append(phrase)
    return phrases


def _split_at_separators(words: Sequence[Word], catalog: FoodCatalog) -> Iterator[Phrase]:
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
        if index > start_index or LINKS_BY_TOKENS[separator] not in (Link.COMMA, Link.AND):
            link = LINKS_BY_TOKENS[separator]
        if _names_person(words[index : index + 2], catalog):
            link = Link.CONTEXT
        start_index = index = index + len(separator)
    if start_index < len(words):
        yield Phrase(link, tuple(words[start_index:]))


def _names_person(words: Sequence[Word], catalog: FoodCatalog) -> bool:
    """Whether `words` read like "with Sarah": a capitalized word that names no food."""
    first, last = words[0], words[-1]
    is_capitalized = first.text == "with" and last.text.istitle() and not last.is_in_name
    return is_capitalized and match_foods(parse_quantity([last])[1], catalog).has_unknown_words


def _split_at_quantities(phrase: Phrase, catalog: FoodCatalog) -> Iterator[Phrase]:
    """Split a list without separators: "2 eggs 1 toast" or "chicken 200g rice 150g"."""
    words = phrase.words
    spans = [span for span in find_quantity_spans(words) if span.quantity.count is not None]
    edges = [0, *(index for _, start, end in spans for index in (start, end)), len(words)]
    # Entry i describes the words before span i, and the last entry those after the last span.
    has_food = [
        _has_food_word(words[start:end], catalog)
        for start, end in zip(edges[::2], edges[1::2], strict=True)
    ]
    is_quantity_last = has_food[0] and not has_food[-1]
    boundaries = [0] + [
        span.end_index if is_quantity_last else span.start_index
        for index, span in enumerate(spans)
        if has_food[index] and any(has_food[index + 1 :])
    ]
    for start, end in pairwise([*boundaries, len(words)]):
        yield Phrase(Link.COMMA if start else phrase.link, words[start:end])


def _is_continuation(phrase: Phrase, previous: Phrase, catalog: FoodCatalog) -> bool:
    """Whether one of the two only describes the other: "rice, 1 cup" or "egg, fried"."""
    quantity, previous_quantity = parse_quantity(phrase.words)[0], parse_quantity(previous.words)[0]
    is_adjacent = phrase.link in (Link.COMMA, Link.MADE_OF)
    if not _has_food_word(previous.words, catalog):
        is_linked = is_adjacent or phrase.link is Link.AND  # 1 oz roasted and salted peanuts
        return is_linked and previous_quantity.is_stated and not quantity.is_stated
    if phrase.link is Link.WITHOUT:
        return False
    if _has_food_word(phrase.words, catalog):
        return phrase.link is Link.COMMA and is_descriptor(phrase.words, previous.words, catalog)
    if quantity.unit and quantity.unit.is_precise:
        return True
    return is_adjacent and not (quantity.is_stated and previous_quantity.is_stated)


def _is_compound_name(phrase: Phrase, previous: Phrase, catalog: FoodCatalog) -> bool:
    """Whether "and" joins two ingredients of one dish, as in "kale and mango smoothie"."""
    if phrase.link is not Link.AND or previous.link in (Link.WITH, Link.ON):
        return False
    first, second, dish = (
        _find_last_category(words, catalog)
        for words in (previous.words, phrase.words[:1], phrase.words[-1:])
    )
    is_singular = previous.words[-1].token[-1] != "s"
    parts = COMPOUND_PARTS.get(dish, ()) if dish else ()
    return is_singular and first in parts and second in INGREDIENTS


def _find_last_category(words: Sequence[Word], catalog: FoodCatalog) -> Category | None:
    """Return the category of the name that ends `words`: "grilled cheese" is no cheese."""
    terms = (catalog.find_term(word.stem for word in words[-length:]) for length in (2, 1))
    return next((term.food.category for term in terms if term and term.food), None)


def _has_food_word(words: Sequence[Word], catalog: FoodCatalog) -> bool:
    """Whether any of `words` could name a food, known or not."""
    match = match_foods(parse_quantity(words)[1], catalog)
    return bool(match.foods) or match.has_unknown_words
