import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId
from dayleaf.usage.models import Counter


class AssistantCall(Base):
    """A running assistant call and the credit that it has spent. Deleted when the call ends."""

    __tablename__ = "assistant_calls"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    counter: Mapped[Counter] = mapped_column(primary_key=True)
    request_key: Mapped[str] = mapped_column(primary_key=True)
    credit_date: Mapped[dt.date]
    expires_at: Mapped[dt.datetime]
