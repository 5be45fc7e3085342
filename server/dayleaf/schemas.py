"""The base of every request and response, and the field types that several domains share."""

import datetime as dt
import re
from typing import Annotated, TypeAlias, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    GetPydanticSchema,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_DATE = dt.date(2000, 1, 1)
MAX_DATE = dt.date(2100, 12, 31)
MAX_NAME_LENGTH = 80
MINUTES_PER_DAY = 24 * 60
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. A response can be validated from an ORM row."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ErrorResponse(Schema):
    code: str
    message: str


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("String should not contain a NUL character")
    return text


def _validate_date_format(value: object) -> object:
    # pydantic alone also reads numbers as Unix timestamps.
    if not re.fullmatch(r"\d{4}-\d\d-\d\d", str(value)):
        raise ValueError("Input should be a date in the format YYYY-MM-DD")
    return value


def _validate_date_range(date: dt.date) -> dt.date:
    if not MIN_DATE <= date <= MAX_DATE:
        raise ValueError(f"Date should be between {MIN_DATE} and {MAX_DATE}")
    return date


def _validate_time_format(value: object) -> object:
    if not isinstance(value, dt.time) and not re.fullmatch(TIME_PATTERN, str(value)):
        raise ValueError("Input should be a time from 00:00 to 23:59 in the format HH:MM")
    return value


def round_to(digit_count: int) -> AfterValidator:
    return AfterValidator(lambda value: round(value, digit_count))


STORABLE = AfterValidator(_reject_nul)
"""Belongs on every string that reaches PostgreSQL, which cannot store NUL."""

_WITHOUT_NULL_IN_OPENAPI = GetPydanticSchema(
    get_pydantic_json_schema=lambda nullable_schema, handler: handler(nullable_schema["schema"])
)
T = TypeVar("T")
Omittable: TypeAlias = Annotated[T | None, _WITHOUT_NULL_IN_OPENAPI]
"""A request field that may be left out, and that null does not clear."""

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    STORABLE,
]
LocalDate = Annotated[
    dt.date, BeforeValidator(_validate_date_format), AfterValidator(_validate_date_range)
]
LocalTime = Annotated[
    dt.time,
    BeforeValidator(_validate_time_format),
    PlainSerializer(lambda time: time.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_PATTERN}),
]
