from typing import Annotated

from pydantic import Field

from dayleaf.metrics.models import SleepSource, StepsSource
from dayleaf.schemas import MINUTES_PER_DAY, Omittable, Schema

MAX_WATER_ML = 100_000

Steps = Annotated[int, Field(ge=0, le=200_000)]
SleepMin = Annotated[int, Field(ge=0, le=MINUTES_PER_DAY)]


class MetricsUpdate(Schema):
    water_ml: Omittable[Annotated[int, Field(ge=0, le=MAX_WATER_ML)]] = None
    steps: Omittable[Steps] = None
    steps_source: StepsSource = StepsSource.DEVICE
    sleep_min: SleepMin | None = None
    sleep_source: SleepSource = SleepSource.MANUAL


class WaterChange(Schema):
    delta_ml: int = Field(ge=-MAX_WATER_ML, le=MAX_WATER_ML)


class MetricsResponse(Schema):
    water_ml: int
    steps: int
    sleep_min: int | None
    steps_source: StepsSource
    sleep_source: SleepSource | None
