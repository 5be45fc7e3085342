from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.chat.facts import build_chat_facts
from dayleaf.chat.models import ChatMessage, ChatRole
from dayleaf.chat.schemas import ChatMessageResponse, ChatPage
from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.errors import InvalidRequestError
from dayleaf.llm.assistant import DEFAULT_SUGGESTIONS, AssistantReply
from dayleaf.llm.metering import MeteredCall
from dayleaf.services import Services
from dayleaf.usage.models import Counter

HISTORY_MESSAGE_COUNT = 10

# The rejected attempts may have answered distress, so this reply also points to help.
NEUTRAL_REPLY = AssistantReply(
    "I couldn't find the right words for that, so this message is free. I'm happy to describe "
    "your day or suggest a meal. If something about eating is troubling you, a doctor or a "
    "helpline can offer real support.",
    DEFAULT_SUGGESTIONS,
)


async def answer_message(
    session: AsyncSession, user: User, services: Services, message_id: UUID, text: str
) -> ChatMessage:
    """Return the reply to the message. A known `message_id` gets its stored reply, free."""
    sent_at = services.clock()
    call = MeteredCall(session, user, Counter.CHATS, str(message_id), services.clock)
    await call.wait_for_duplicate()
    if await find_owned_row(session, ChatMessage, user.id, message_id):
        return await _get_stored_reply(session, message_id)

    history = await list_messages(session, user.id, None, HISTORY_MESSAGE_COUNT)
    facts = await build_chat_facts(session, user, history.messages, text, sent_at)
    write_reply = partial(services.assistant.write_chat_reply, facts)
    reply = await call.request_reply(write_reply) or NEUTRAL_REPLY

    session.add(
        ChatMessage(
            id=message_id, user_id=user.id, role=ChatRole.USER, text=text, created_at=sent_at
        )
    )
    await session.flush()
    reply_message = ChatMessage(
        user_id=user.id,
        role=ChatRole.ASSISTANT,
        text=reply.text,
        suggestions=list(reply.suggestions),
        reply_to_id=message_id,
        created_at=services.clock(),
    )
    session.add(reply_message)
    await session.flush()
    return reply_message


async def list_messages(
    session: AsyncSession, user_id: UUID, before_id: UUID | None, limit: int
) -> ChatPage:
    """Return the `limit` messages before `before_id`, or the latest ones, oldest first."""
    query = select(ChatMessage).where(ChatMessage.user_id == user_id)
    if before_id is not None:
        cursor = await get_owned_row(session, ChatMessage, user_id, before_id)
        query = query.where(ChatMessage.sequence_number < cursor.sequence_number)
    query = query.order_by(ChatMessage.sequence_number.desc()).limit(limit + 1)
    rows = (await session.scalars(query)).all()
    return ChatPage(
        messages=[ChatMessageResponse.model_validate(row) for row in reversed(rows[:limit])],
        has_more=len(rows) > limit,
    )


async def report_message(
    session: AsyncSession, user_id: UUID, message_id: UUID, now: datetime
) -> None:
    message = await get_owned_row(session, ChatMessage, user_id, message_id)
    if message.role is not ChatRole.ASSISTANT:
        raise InvalidRequestError("Only a message with role assistant can be reported.")
    message.reported_at = message.reported_at or now


async def _get_stored_reply(session: AsyncSession, message_id: UUID) -> ChatMessage:
    reply = await session.scalar(select(ChatMessage).where(ChatMessage.reply_to_id == message_id))
    if reply is None:
        raise InvalidRequestError(f"id {message_id} belongs to a message with role assistant.")
    return reply
