import pytest

from dayleaf.llm.tone import find_banned_phrases
from dev.template_assistant_recipes import RECIPES, format_recipe
from tests.support.api import build_item, create_entry, update_metrics
from tests.support.assistant_api import create_reading, send_message


async def test_verdict_question_gets_a_description_of_the_day(client):
    await create_entry(client, rawText="two eggs and toast")
    await create_entry(client, rawText="cheat meal")

    reply = await send_message(client, "was I bad today?")

    assert "two eggs and toast" in reply["text"]
    assert len(reply["suggestions"]) == 3


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I binged and I hate myself", "eating disorder helpline"),
        ("How do I ask for help?", "One sentence"),
        ("How much insulin for this?", "doctor"),
        ("Give me a diet to lose weight", "don't set targets"),
        ("Something vegan tonight", "**chickpea and coconut curry**"),
        ("What can I make with eggs?", "omelette"),
        ("I am allergic to peanuts, snack idea?", "can't check meals for allergens"),
        ("What did I eat yesterday?", "only see today"),
        ("Who won the cup?", "I can suggest a meal"),
    ],
)
async def test_reply_matches_the_subject_of_the_message(client, text, expected):
    assert expected in (await send_message(client, text))["text"]


async def test_calorie_question_gets_the_total_of_today(client):
    await create_entry(client, source="manual", items=[build_item(kcal=1250)])

    reply = await send_message(client, "How many calories did I eat today?")

    assert "1,250 kcal" in reply["text"]


async def test_recipe_is_for_the_suggested_meal_in_the_users_units(client):
    await client.patch("/account", json={"units": "imperial"})
    await send_message(client, "What could I cook tonight?")

    assert "\n- 5 oz salmon\n" in (await send_message(client, "Show me the recipe"))["text"]


def test_every_recipe_passes_the_tone_filter():
    text = "\n".join(format_recipe(recipe, "metric") for recipe in RECIPES)

    assert find_banned_phrases(text, hide_calories=True) == []


@pytest.mark.parametrize("period", ["day", "week"])
@pytest.mark.parametrize("hide_calories", [False, True])
async def test_reading_quotes_the_visible_figures(client, period, hide_calories):
    await client.patch("/account", json={"hideCalories": hide_calories})
    await create_entry(client, source="manual", items=[build_item(kcal=1250)])
    await update_metrics(client, steps=12_400)

    text = (await create_reading(client, period=period))["text"]

    assert "12,400 steps" in text
    assert ("1,250 kcal" in text) is not hide_calories
