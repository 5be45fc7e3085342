from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayleaf.database import Base, UserId


class Routine(Base):
    __tablename__ = "routines"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    name: Mapped[str]

    exercises: Mapped[list["RoutineExercise"]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", order_by="RoutineExercise.position"
    )


class RoutineExercise(Base):
    __tablename__ = "routine_exercises"

    # Clients choose `id`. With the routine in the key it cannot collide with another user's.
    routine_id: Mapped[UUID] = mapped_column(
        ForeignKey(Routine.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    position: Mapped[int]
