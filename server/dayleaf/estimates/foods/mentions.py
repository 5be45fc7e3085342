"""Step 5: what a phrase says about each of its foods, before any weight is worked out."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import dropwhile

from dayleaf.estimates.foods.catalog import Food, FoodCatalog
from dayleaf.estimates.foods.categories import INGREDIENTS, Category
from dayleaf.estimates.foods.matching import FoodMatch, match_foods
from dayleaf.estimates.foods.modifiers import has_fillings, remove_modifiers
from dayleaf.estimates.foods.phrases import Link, Phrase
from dayleaf.estimates.foods.quantities import Quantity, parse_quantity
from dayleaf.estimates.foods.vocabulary import get_stem, load_word_list
from dayleaf.estimates.foods.words import Word, read_words

MAX_NAME_LENGTH = 80
VAGUE_FOOD_STEMS = frozenset(map(get_stem, load_word_list("vague_foods")))


@dataclass(frozen=True, slots=True)
class Mention:
    match: FoodMatch | None
    quantity: Quantity
    link: Link = Link.NONE
    typed_name: str = ""
    """The user's own words for an unknown food."""
    default_measure: str = ""
    """Replaces the serving when no quantity is stated: a splash of the milk in a coffee."""
    topping_count: float = 1
    """How many of `default_measure`: 2 for the brie of "2 brie sandwiches"."""

    @property
    def food(self) -> Food | None:
        return self.match.food if self.match else None

    @property
    def category(self) -> Category | None:
        return self.match.food.category if self.match else None

    @property
    def name(self) -> str:
        return self.match.food.name if self.match else self.typed_name

    def replace_food(self, food: Food) -> "Mention":
        return replace(self, match=self.match and replace(self.match, food=food))


def read_mentions(phrase: Phrase, catalog: FoodCatalog) -> tuple[list[Mention], bool]:
    """Return the foods of `phrase`, and whether all its words matched exactly."""
    quantity, words = parse_quantity(phrase.words)
    match = match_foods(words, catalog)

    if phrase.link is Link.WITHOUT:
        # "no milk or sugar" excludes both, but "no sugar yogurt" is a yogurt.
        has_alternative = any(word.token in ("or", "nor") for word in words)
        foods = () if has_alternative else match.foods[1:]
        return _create_mentions(foods, quantity, Link.NONE), match.is_exact
    if phrase.link is Link.CONTEXT and not match.ends_with_food:  # at the coffee shop
        return [], match.is_exact and not match.foods
    if phrase.link is not Link.ON and _is_unnamed_bar(match.foods, quantity):
        snack_bar = match_foods(read_words("snack bar", catalog), catalog).foods
        return _create_mentions(snack_bar, quantity, phrase.link), False
    if match.foods:
        return _create_mentions(match.foods, quantity, phrase.link), match.is_exact

    if match.has_unknown_words or any(word.stem in VAGUE_FOOD_STEMS for word in words):
        return [Mention(None, quantity, phrase.link, _format_name(words, catalog))], False
    if phrase.link is not Link.ON:  # The unit stands for the food: 2 rashers.
        unit_words = [word for word in phrase.words if word.stem.isalpha()]
        if foods := match_foods(unit_words[-1:], catalog).foods:
            return _create_mentions(foods, quantity, phrase.link), False
        if quantity.unit and phrase.link is not Link.WITH:
            return [
                Mention(None, Quantity(), phrase.link, _format_name(unit_words, catalog))
            ], False
    # In "toast and a large white", the quantity counts a food whose name is also a filler.
    is_counted = quantity.is_stated and phrase.link in (Link.COMMA, Link.AND)
    return [], match.is_exact and not is_counted


def _is_unnamed_bar(matches: Sequence[FoodMatch], quantity: Quantity) -> bool:
    """Whether the phrase names a bar by no more than its flavors: "coconut almond bar"."""
    is_bar = quantity.unit is not None and quantity.unit.name == "bar"
    is_described = bool(matches) or quantity.count is not None
    return is_bar and is_described and all(item.food.category in INGREDIENTS for item in matches)


def _create_mentions(matches: Sequence[FoodMatch], quantity: Quantity, link: Link) -> list[Mention]:
    kept = remove_modifiers(matches, quantity)
    if has_fillings(kept):  # "brie sandwich" reads as "sandwich made with brie".
        *fillings, dish = kept
        filling_link = Link.MADE_OF if dish.food.base_name else Link.WITH
        return [Mention(dish, quantity, link)] + [
            Mention(filling, Quantity(), filling_link) for filling in fillings
        ]
    return [
        Mention(match, Quantity(), Link.COMMA) if index else Mention(match, quantity, link)
        for index, match in enumerate(kept)
    ]


def _format_name(words: Sequence[Word], catalog: FoodCatalog) -> str:
    """Name an unknown food in the user's own words, without the fillers around it."""

    def is_filler(word: Word) -> bool:
        term = catalog.find_term([word.stem])
        is_meaningful = word.is_corrected or word.stem in VAGUE_FOOD_STEMS
        return term is not None and term.is_filler and not is_meaningful

    trimmed = list(dropwhile(is_filler, reversed(list(dropwhile(is_filler, words)))))[::-1]
    name = " ".join(word.text for word in trimmed if word.text) or words[0].token
    return (name[0].upper() + name[1:])[:MAX_NAME_LENGTH].rstrip()
