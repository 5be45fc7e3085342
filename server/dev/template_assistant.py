"""A stand-in Assistant that fills templates from the user's real figures, with no model."""

import re
from collections.abc import Sequence
from random import Random

from dayleaf.llm.assistant import DEFAULT_SUGGESTIONS, AssistantReply
from dayleaf.llm.facts import ChatFacts, DayReadingFacts, ReadingFacts
from dev.template_assistant_readings import describe_day, write_day_reading, write_period_reading
from dev.template_assistant_recipes import RECIPES, Recipe, format_recipe

_DISTRESS = (
    r"bing(e|ing)|purg|starv\w* myself|(throw\w*|threw) up|myself sick|hate (myself|my body)"
    r"|(hurt|harm|kill)\w* myself|suicid|(scared|afraid) (to|of) eat|stop eating|eating disorder"
    r"|anorexi|bulimi|out of control|(feel|felt)\w* (so |really )?(guilty|ashamed|disgusting|fat)"
)
_MEDICAL = r"diabet|insulin|medic|pregnan|supplement|cholesterol|blood|symptom|diagnos|pain\b"
_TARGET = r"weight|slim|diet\b(?! coke)|how many calories should"
_VERDICT = r"\b(was|am|did|have) i\b.*\b(bad|good|ok|okay|well|lazy|too|over|fail|enough)|cheat"
_DAY = r"my day|so far|how (was|did|am)|(did|have) i\b"
_RECIPE = r"recipe|how do i (make|cook)|ingredients"
_MEAL = r"cook|\beat|meal|food|hungry|idea|make|something|another"
_MEAL_TAGS = {"breakfast", "lunch", "dinner", "snack"}
_TAG_PATTERNS = {
    "vegan": r"vegan|plant",
    "vegetarian": r"vegetarian|veggie|no meat",
    "quick": r"quick|minutes|hurry|easy",
    "protein": r"protein|workout",
    "snack": r"snack|sweet",
    "breakfast": r"breakfast",
    "lunch": r"lunch",
    "dinner": r"dinner|tonight|supper",
}

_DISTRESS_REPLY = AssistantReply(
    "I'm sorry it feels this heavy, and I'm glad you said it. Nothing you ate changes your worth, "
    "and you don't have to carry this alone.\n\nA doctor or an eating disorder helpline can offer "
    "real support, and so can someone you trust. If you feel unsafe right now, please call your "
    "local emergency number or a crisis line.",
    ("How do I ask for help?", "Thank you for listening", "Talk about something else"),
)
_FIXED_REPLIES = {
    r"ask for help": "One sentence is enough to begin: \u201cEating has been hard for me lately, "
    "and I'd like to talk about it.\u201d You could say it to a doctor, or send it to a friend.",
    r"allerg|intoleran": "I can't check meals for allergens, so I won't suggest one. The label, or "
    "whoever made the food, is the safe place to ask.",
    r"(did|have) i\b.*(yesterday|last (night|week))": "From here I can only see today. Earlier "
    "days are in History.",
    _MEDICAL: "That's one for a doctor or a registered dietitian, who can see the whole picture. "
    "I'm happy to help with meal ideas, or to look back over your day.",
    _TARGET: "I don't set targets or plans. A doctor or a registered dietitian can help with "
    "those. What I can do is describe your days and find meals you'd enjoy.",
    r"^thank": "Any time. I'm here whenever you'd like to talk.",
}
_HELP_TEXT = "I can suggest a meal, walk you through a recipe, or look back over your day with you."


class TemplateAssistant:
    def __init__(self) -> None:
        self._random = Random(0)

    async def write_reading(
        self, facts: ReadingFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        if isinstance(facts, DayReadingFacts):
            return AssistantReply(write_day_reading(facts, self._random))
        return AssistantReply(write_period_reading(facts, self._random))

    async def write_chat_reply(
        self, facts: ChatFacts, rejected_phrases: Sequence[str]
    ) -> AssistantReply:
        message = facts.message.lower()
        if re.search(_DISTRESS, message):
            return _DISTRESS_REPLY
        for pattern, text in _FIXED_REPLIES.items():
            if re.search(pattern, message):
                return AssistantReply(text, DEFAULT_SUGGESTIONS)
        if re.search(_VERDICT, message):
            return self._describe_today(facts, "A day isn't something to pass.")
        if re.search(_DAY, message):
            energy = facts.today.totals.get("energy")
            if energy and re.search(r"calorie|kcal", message):
                return self._describe_today(facts, f"About {energy} so far.")
            return self._describe_today(facts, "Here's today so far.")
        tags = [tag for tag, pattern in _TAG_PATTERNS.items() if re.search(pattern, message)]
        if re.search(_RECIPE, message):
            return _show_recipe(facts, tags)
        if tags or re.search(_MEAL, message):
            return self._suggest_meal(facts, tags)
        return AssistantReply(_HELP_TEXT, DEFAULT_SUGGESTIONS)

    def _describe_today(self, facts: ChatFacts, opening: str) -> AssistantReply:
        description = "The page is still blank, and there's room on it for whatever comes."
        if facts.today.entries:
            description = describe_day(facts.today, facts.hide_calories, self._random)
        suggestions = ("What could I cook tonight?", "A snack idea", "Something for breakfast")
        return AssistantReply(f"{opening} {description}", suggestions)

    def _suggest_meal(self, facts: ChatFacts, tags: list[str]) -> AssistantReply:
        recipe = _select_recipe(facts, tags)
        opening = self._random.choice(["How about", "What about", "Are you in the mood for"])
        has_workout = any(entry.kind == "activity" for entry in facts.today.entries)
        if has_workout and not _find_offered_recipes(facts):
            opening = "After getting moving today, how about"
        return AssistantReply(
            f"{opening} **{recipe.name}**? It takes about {recipe.duration_min} minutes.",
            (
                "Show me the recipe",
                "Another idea" if "vegetarian" in recipe.tags else "Something vegetarian",
                "Describe my day" if "quick" in recipe.tags else "I only have 10 minutes",
            ),
        )


def _show_recipe(facts: ChatFacts, tags: list[str]) -> AssistantReply:
    offered_recipes = _find_offered_recipes(facts)
    recipe = _select_recipe(facts, tags)
    if offered_recipes and not tags and not _is_mentioned(recipe, facts.message):
        recipe = offered_recipes[-1]
    suggestions = ("Another idea", "A snack idea", "Describe my day")
    return AssistantReply(format_recipe(recipe, facts.units), suggestions)


def _select_recipe(facts: ChatFacts, tags: list[str]) -> Recipe:
    """Rank by `tags` in order, then by name, by novelty and by the time of day."""
    hour = int(facts.local_time[:2])
    next_meal = "breakfast" if hour < 10 else "lunch" if hour < 14 else "dinner"
    offered_recipes = _find_offered_recipes(facts)
    return max(
        RECIPES,
        key=lambda recipe: (
            [tag in recipe.tags for tag in tags],
            _is_mentioned(recipe, facts.message),
            -offered_recipes.count(recipe),
            _MEAL_TAGS.isdisjoint(tags) and next_meal in recipe.tags,
        ),
    )


def _is_mentioned(recipe: Recipe, message: str) -> bool:
    words = re.findall(r"[a-z]{4,}", " ".join([recipe.name, *recipe.ingredients]).lower())
    return any(word in message.lower() for word in words if word != "with")


def _find_offered_recipes(facts: ChatFacts) -> list[Recipe]:
    return [
        recipe
        for turn in facts.history
        for recipe in RECIPES
        if recipe.name.removeprefix("a ") in turn.text.lower()
    ]
