import datetime as dt
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class StepsSource(StrEnum):
    DEVICE = "device"
    HEALTH = "health"


class SleepSource(StrEnum):
    MANUAL = "manual"
    HEALTH = "health"


class DailyMetric(Base):
    __tablename__ = "daily_metrics"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    water_ml: Mapped[int]
    steps: Mapped[int]
    steps_source: Mapped[StepsSource]
    # Null is a night without a record, which is not a night without sleep.
    sleep_min: Mapped[int | None]
    sleep_source: Mapped[SleepSource | None]
