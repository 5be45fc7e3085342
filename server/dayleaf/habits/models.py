import datetime as dt
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class Habit(Base):
    __tablename__ = "habits"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    name: Mapped[str]
    time: Mapped[dt.time | None]
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    reminder: Mapped[bool]
    archived: Mapped[bool] = mapped_column(default=False)


class HabitCheck(Base):
    __tablename__ = "habit_checks"
    __table_args__ = (Index(None, "user_id", "date"),)

    habit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Habit.id, ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    done: Mapped[bool]
