from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class IdempotencyRecord(Base):
    """A committed write. It holds no request or response, so deleted text does not survive here."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    row_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
