import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayleaf.database import Base, UserId
from dayleaf.estimates.estimator import EntryKind

MacroColumn = Annotated[float, mapped_column(Numeric(6, 1, asdecimal=False), default=0)]
EntryId = Annotated[UUID, mapped_column(ForeignKey("entries.id", ondelete="CASCADE"))]


class EntrySource(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    MANUAL = "manual"
    HEALTH = "health"
    ROUTINE = "routine"


class EntryStatus(StrEnum):
    PENDING = "pending"
    PARSED = "parsed"
    FAILED = "failed"
    EDITED = "edited"


def _index_where_set(column_name: str, *other_column_names: str, unique: bool = False) -> Index:
    """Index a user's entries by a column that is null in many of them."""
    condition = text(f"{column_name} IS NOT NULL")
    return Index(
        None, "user_id", column_name, *other_column_names, unique=unique, postgresql_where=condition
    )


class Entry(Base):
    __tablename__ = "entries"
    __table_args__ = (
        Index(None, "user_id", "date", "time"),
        _index_where_set("moved_from_date"),
        _index_where_set("meal_key", "items_updated_at"),
        _index_where_set("routine_id", "date"),
        _index_where_set("external_id", unique=True),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    date: Mapped[dt.date]
    time: Mapped[dt.time]
    kind: Mapped[EntryKind]
    source: Mapped[EntrySource]
    status: Mapped[EntryStatus]
    raw_text: Mapped[str]
    has_photo: Mapped[bool] = mapped_column(default=False)
    confirmed: Mapped[bool] = mapped_column(default=True)

    # Sums over `items`, written only by `set_items`.
    kcal: Mapped[int] = mapped_column(default=0)
    protein_g: Mapped[MacroColumn]
    carbs_g: Mapped[MacroColumn]
    fat_g: Mapped[MacroColumn]
    # Set while `items` can be reused for the same words; see `compute_meal_key`.
    meal_key: Mapped[bytes | None]
    items_updated_at: Mapped[dt.datetime | None]

    duration_min: Mapped[int | None]
    distance_km: Mapped[float | None] = mapped_column(Numeric(7, 3, asdecimal=False))
    kcal_burned: Mapped[int | None]
    external_id: Mapped[str | None]
    # No foreign key: gym history outlives its routine.
    routine_id: Mapped[UUID | None]

    # Whether an estimate may choose the kind, and whether it may move the entry.
    detects_kind: Mapped[bool] = mapped_column(default=False)
    follows_time_words: Mapped[bool] = mapped_column(default=False)
    moved_from_date: Mapped[dt.date | None]
    # Counts the user's edits. An estimate is written only at the revision that it read.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]

    # An entry has items or set logs, never both, so the two joins do not multiply rows.
    items: Mapped[list["Item"]] = relationship(
        lazy="joined", cascade="all, delete-orphan", order_by="Item.position"
    )
    set_logs: Mapped[list["ExerciseSet"]] = relationship(
        lazy="joined", cascade="all, delete-orphan", order_by="ExerciseSet.position"
    )


class Item(Base):
    __tablename__ = "entry_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entry_id: Mapped[EntryId] = mapped_column(index=True)
    position: Mapped[int]
    name: Mapped[str]
    quantity: Mapped[str]
    grams: Mapped[int | None]
    kcal: Mapped[int]
    protein_g: Mapped[MacroColumn]
    carbs_g: Mapped[MacroColumn]
    fat_g: Mapped[MacroColumn]
    estimated: Mapped[bool]


class ExerciseSet(Base):
    __tablename__ = "set_logs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entry_id: Mapped[EntryId] = mapped_column(index=True)
    position: Mapped[int]
    # No foreign key, and a copy of the name: gym history outlives its exercise.
    exercise_id: Mapped[UUID] = mapped_column(index=True)
    exercise_name: Mapped[str]
    set_no: Mapped[int]
    reps: Mapped[int]
    weight_kg: Mapped[float] = mapped_column(Numeric(7, 3, asdecimal=False))
