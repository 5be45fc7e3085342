from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class ImportedWorkout(Base):
    """Outlives the workout's entry, so that a deleted import stays deleted."""

    __tablename__ = "imported_workouts"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
