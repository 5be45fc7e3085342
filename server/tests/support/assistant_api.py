"""Requests and model replies for the tests of chat and readings."""

from tests.support.api import TODAY, read_json


def build_model_reply(text="How about soup?", suggestions=("One", "Two", "Three")):
    return {"text": text, "suggestions": suggestions}


async def post_message(client, text="What could I cook?", **fields):
    """Return the response, whatever its status."""
    return await client.post("/chat", json={"text": text} | fields)


async def send_message(client, *arguments, **fields):
    return read_json(await post_message(client, *arguments, **fields))


async def get_chat_page(client, **params):
    return read_json(await client.get("/chat/messages", params=params))


async def post_reading(client, **fields):
    """Return the response, whatever its status."""
    return await client.post("/readings", json={"period": "day", "startDate": TODAY} | fields)


async def create_reading(client, **fields):
    return read_json(await post_reading(client, **fields))


async def get_reading(client):
    return read_json(await client.get("/readings", params={"period": "day", "startDate": TODAY}))
