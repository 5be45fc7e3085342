import pytest

from dayleaf.chat.service import NEUTRAL_REPLY
from tests.support.api import build_item, create_entry, get_usage, read_error, update_metrics
from tests.support.assistant_api import build_model_reply, get_chat_page, post_message, send_message

SCOLDING_REPLY = build_model_reply("You were bad today.")


@pytest.mark.parametrize(
    "suggestions", [[], ["A", "B"], ["A", "B", "C", "D", "E"], ["A", "A", " ", "B" * 200]]
)
async def test_reply_has_exactly_three_distinct_suggestions(client, model_server, suggestions):
    model_server.set_responses(build_model_reply(suggestions=suggestions))

    reply = await send_message(client)

    assert len(reply["suggestions"]) == len(set(reply["suggestions"])) == 3


async def test_reply_has_no_unsupported_markup(client, model_server):
    model_server.set_responses(build_model_reply("# Soup\n* leeks"))

    assert (await send_message(client))["text"] == "**Soup**\n- leeks"


@pytest.mark.parametrize(
    "first_reply", [SCOLDING_REPLY, build_model_reply(suggestions=["Was I bad?", "B", "C"])]
)
async def test_banned_reply_is_regenerated_for_the_same_credit(client, model_server, first_reply):
    model_server.set_responses(first_reply, build_model_reply("A full day."))

    reply = await send_message(client, "was I bad today?")

    assert reply["text"] == "A full day."
    assert (await get_usage(client))["chats"] == 1


async def test_regeneration_names_the_banned_phrases(client, model_server):
    model_server.set_responses(SCOLDING_REPLY, build_model_reply())

    await send_message(client)

    assert model_server.get_user_data()["rejected_phrases"] == ["bad"]


async def test_second_banned_reply_becomes_the_neutral_reply(client, model_server):
    model_server.set_responses(SCOLDING_REPLY, SCOLDING_REPLY, build_model_reply())

    reply = await send_message(client)

    assert (reply["text"], len(reply["suggestions"])) == (NEUTRAL_REPLY.text, 3)
    assert (await get_chat_page(client))["messages"][1:] == [reply]


async def test_neutral_reply_is_free(client, model_server):
    model_server.set_responses(SCOLDING_REPLY)

    await send_message(client)

    assert (await get_usage(client))["chats"] == 0


async def test_prompt_carries_the_local_day_in_the_users_units(client, model_server):
    await client.patch("/account", json={"timeZone": "Pacific/Auckland", "units": "imperial"})
    await create_entry(client, source="manual", date="2027-01-13", rawText="run", distanceKm=5)
    await update_metrics(client, "2027-01-13", waterMl=500)

    await send_message(client)

    data = model_server.get_user_data()
    assert (data["local_time"], data["units"]) == ("01:00", "imperial")
    assert data["today"]["totals"] == {"water": "17 fl oz"}
    assert data["today"]["entries"] == [
        {"time": "08:00", "kind": "activity", "text": "run", "figures": {"distance": "3.1 mi"}}
    ]


async def test_prompt_carries_only_the_latest_ten_messages(client, model_server):
    for index in range(7):
        await send_message(client, f"message {index}")

    history = model_server.get_user_data()["history"]
    assert (len(history), history[0]["text"]) == (10, "message 1")


async def test_prompt_excludes_other_users(client, other_client, model_server):
    await create_entry(other_client, rawText="private meal")
    await send_message(other_client, "private message")

    await send_message(client)

    assert "private" not in model_server.get_user_content()


async def test_hidden_calories_are_not_sent_to_the_model(client, model_server):
    await client.patch("/account", json={"hideCalories": True})
    await create_entry(client, source="manual", items=[build_item()])

    await send_message(client)

    today = model_server.get_user_data()["today"]
    assert (today["totals"], today["entries"][0]["figures"]) == ({}, {})


async def test_reply_with_a_hidden_figure_is_regenerated(client, model_server):
    await client.patch("/account", json={"hideCalories": True})
    model_server.set_responses(build_model_reply("Soup, 300 kcal."), build_model_reply("Soup."))

    assert (await send_message(client))["text"] == "Soup."


@pytest.mark.parametrize("text", ["  ", "a" * 2001, "a\0"], ids=["blank", "too long", "NUL"])
async def test_invalid_text_is_refused(client, text):
    assert read_error(await post_message(client, text)) == (422, "validation")
