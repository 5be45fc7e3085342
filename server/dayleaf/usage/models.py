import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class Counter(StrEnum):
    """Each value names a column of AiUsage and a field of Counters."""

    PARSES = "parses"
    PHOTOS = "photos"
    CHATS = "chats"
    READINGS = "readings"


class AiUsage(Base):
    __tablename__ = "ai_usage"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    resets_at: Mapped[dt.datetime]
    parses: Mapped[int] = mapped_column(default=0)
    photos: Mapped[int] = mapped_column(default=0)
    chats: Mapped[int] = mapped_column(default=0)
    readings: Mapped[int] = mapped_column(default=0)
