from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    water_tap_ml: Mapped[int] = mapped_column(default=250)
    health_linked: Mapped[bool] = mapped_column(default=False)
    time_zone: Mapped[str]
    hide_calories: Mapped[bool] = mapped_column(default=False)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    ai_consent_accepted_at: Mapped[datetime | None]
    premium_until: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def get_tier(self, now: datetime) -> Tier:
        return Tier.PREMIUM if self.premium_until and now < self.premium_until else Tier.FREE

    def convert_to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.time_zone))
