from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(Base):
    """A user's message is stored only together with its reply."""

    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[ChatRole]
    text: Mapped[str]
    suggestions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("chat_messages.id"), unique=True)
    created_at: Mapped[datetime]
    reported_at: Mapped[datetime | None]
