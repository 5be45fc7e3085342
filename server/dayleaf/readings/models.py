import datetime as dt
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId
from dayleaf.summaries.periods import Period


class Reading(Base):
    """Regenerating adds a row, so a reported text is kept; a period shows its latest row."""

    __tablename__ = "readings"
    __table_args__ = (Index(None, "user_id", "period", "start_date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    period: Mapped[Period]
    start_date: Mapped[dt.date]
    text: Mapped[str]
    entries_digest: Mapped[str]
    """Identifies the state of the period's entries that `text` describes."""
    created_at: Mapped[dt.datetime]
    reported_at: Mapped[dt.datetime | None]
