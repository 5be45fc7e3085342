import zoneinfo
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from dayleaf.accounts.models import Tier, Units
from dayleaf.schemas import MAX_NAME_LENGTH, STORABLE, Omittable, Schema
from dayleaf.usage.schemas import Counters, TierLimits, UsageResponse

TIME_ZONES = zoneinfo.available_timezones()


def _validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("Input should be an IANA time zone, such as Europe/Berlin")
    return name


TimeZone = Annotated[str, AfterValidator(_validate_time_zone), Field(examples=["Europe/Berlin"])]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), STORABLE
]
WaterTapMl = Annotated[int, Field(ge=50, le=1000, multiple_of=50)]


class AccountUpdate(Schema):
    display_name: Omittable[DisplayName] = None
    units: Omittable[Units] = None
    water_tap_ml: Omittable[WaterTapMl] = None
    health_linked: Omittable[bool] = None
    time_zone: Omittable[TimeZone] = None
    hide_calories: Omittable[bool] = None
    reminders_enabled: Omittable[bool] = None
    ai_consent_accepted: Omittable[bool] = None


class AccountResponse(Schema):
    id: UUID
    email: str
    display_name: str
    units: Units
    water_tap_ml: int
    health_linked: bool
    tier: Tier
    premium_until: datetime | None
    created_at: datetime
    time_zone: str
    hide_calories: bool
    reminders_enabled: bool
    ai_consent_accepted: bool
    has_password: bool
    usage: UsageResponse
    limits: Counters
    tier_limits: TierLimits
