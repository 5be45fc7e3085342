"""What the text says about each food, before its weight is worked out."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import dropwhile

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.matching import match_foods
from dayleaf.estimates.foods.phrases import Link, Phrase
from dayleaf.estimates.foods.quantities import Quantity, parse_quantity
from dayleaf.estimates.foods.words import Word

MAX_NAME_LENGTH = 80


@dataclass(frozen=True, slots=True)
class Mention:
    name: str
    food: Food | None
    quantity: Quantity
    link: Link = Link.NONE
    stems: tuple[str, ...] = ()
    is_plural: bool = False
    default_measure: str = ""
    """Replaces the serving when no quantity is stated: a splash of the milk in a coffee."""
    multiplier: float = 1
    """Number of dishes that each hold this food: 2 for the brie of "2 brie sandwiches"."""


def read_mentions(phrase: Phrase, catalog: FoodCatalog) -> tuple[list[Mention], bool]:
    """Return the foods of `phrase`, and whether all its words matched exactly."""
    quantity, words = parse_quantity(phrase.words)
    match = match_foods(words, catalog)
    foods, link = list(match.foods), phrase.link

    if link is Link.WITHOUT:
        # "no milk or sugar" excludes both, but "no sugar yogurt" is a yogurt.
        has_alternative = any(word.token in ("or", "nor") for word in words)
        foods, link = [] if has_alternative else foods[1:], Link.NONE
    elif not foods and not match.is_exact and link is not Link.CONTEXT:
        return [Mention(_format_name(words, catalog), None, quantity, link)], False

    later_link = Link.AND
    if len(foods) > 1 and foods[-1].food.base_name:  # "brie sandwich" is "sandwich with brie"
        foods, later_link = [foods[-1], *foods[:-1]], Link.MADE_OF
    mentions = [
        Mention(
            name=item.food.name,
            food=item.food,
            quantity=Quantity() if index else quantity,
            link=later_link if index else link,
            stems=item.stems,
            is_plural=item.is_plural,
        )
        for index, item in enumerate(foods)
    ]
    return mentions, match.is_exact


def _format_name(words: Sequence[Word], catalog: FoodCatalog) -> str:
    """Name an unknown food in the user's own words, without the fillers around it."""

    def is_filler(word: Word) -> bool:
        term = catalog.find_term([word.stem])
        return term is not None and term.is_filler and not word.is_corrected

    trimmed = list(dropwhile(is_filler, reversed(list(dropwhile(is_filler, words)))))[::-1]
    name = " ".join(word.text for word in trimmed if word.text) or words[0].token
    return (name[0].upper() + name[1:])[:MAX_NAME_LENGTH].rstrip()
