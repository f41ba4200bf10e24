"""The base class of request and response bodies, and the field types that they share."""

from datetime import datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints, WithJsonSchema
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2200
# PostgreSQL cannot store NUL. Pydantic refuses lone surrogates in any constrained string.
NO_NUL_PATTERN = r"^[^\x00]*$"
DATE_TIME_PATTERN = r"^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("Choose a time zone such as America/Chicago.")
    return name


def validate_year(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


# Length limits, as in Annotated[Text, Field(max_length=80)], count code points after trimming.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
# Pasted text brings line breaks, which would break a card's layout.
SINGLE_LINE = AfterValidator(collapse_whitespace)
TimeZoneName = Annotated[Text, AfterValidator(validate_time_zone)]
# JSON Schema's date-time format requires an offset, which a wall-clock time does not have.
BoundedDateTime = Annotated[
    datetime,
    AfterValidator(validate_year),
    WithJsonSchema({"type": "string", "pattern": DATE_TIME_PATTERN}),
]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
