import datetime as dt

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayleaf.database import Base, UserId
from dayleaf.entries.models import Entry, EntryId
from dayleaf.usage.models import Counter
from dayleaf.usage.service import Credit


class EstimateJob(Base):
    """Exists exactly while its entry is pending. A user's jobs run in the order of `id`."""

    __tablename__ = "estimate_jobs"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    entry_id: Mapped[EntryId] = mapped_column(unique=True)
    credit_date: Mapped[dt.date]
    credit_counter: Mapped[Counter]
    reuses_meal: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The worker that runs the job keeps this in the future. Once it passes, any worker takes over.
    lease_expires_at: Mapped[dt.datetime | None]

    entry: Mapped[Entry] = relationship(lazy="joined", innerjoin=True)

    @property
    def credit(self) -> Credit:
        return Credit(self.user_id, self.credit_date, self.credit_counter)
