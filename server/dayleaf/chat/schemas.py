from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dayleaf.chat.models import ChatRole
from dayleaf.schemas import STORABLE, Omittable, Schema

MAX_CHAT_TEXT_LENGTH = 2000


class ChatCreate(Schema):
    id: Omittable[UUID] = None
    text: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CHAT_TEXT_LENGTH),
        STORABLE,
    ]


class ChatMessageResponse(Schema):
    id: UUID
    role: ChatRole
    text: str
    suggestions: list[str]
    created_at: datetime


class ChatPage(Schema):
    messages: list[ChatMessageResponse]
    has_more: bool
