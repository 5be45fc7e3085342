from uuid import UUID

from dayleaf.chat.models import ChatMessage
from tests.support.api import read_error
from tests.support.assistant_api import get_chat_page, post_message, send_message


async def test_pages_go_back_in_time_with_each_page_oldest_first(client):
    for text in ("first", "second", "third"):
        await send_message(client, text)

    latest_page = await get_chat_page(client, limit=4)
    earlier_page = await get_chat_page(client, limit=2, before=latest_page["messages"][0]["id"])

    messages = earlier_page["messages"] + latest_page["messages"]
    assert [message["text"] for message in messages[::2]] == ["first", "second", "third"]
    assert [message["role"] for message in messages] == ["user", "assistant"] * 3
    assert (latest_page["hasMore"], earlier_page["hasMore"]) == (True, False)


async def test_report_stores_its_time(client, storage, clock):
    reply = await send_message(client)

    await client.post(f"/chat/messages/{reply['id']}/report")

    async with storage.session_factory() as session:
        assert (await session.get(ChatMessage, UUID(reply["id"]))).reported_at == clock()


async def test_id_of_a_reply_is_refused_as_a_message_id(client):
    reply = await send_message(client)

    assert read_error(await post_message(client, id=reply["id"])) == (422, "validation")


async def test_another_users_message_is_not_found_on_any_route(client, other_client):
    message_id = (await send_message(other_client))["id"]

    responses = [
        await post_message(client, id=message_id),
        await client.get("/chat/messages", params={"before": message_id}),
        await client.post(f"/chat/messages/{message_id}/report"),
    ]

    assert [read_error(response) for response in responses] == [(404, "not_found")] * 3
