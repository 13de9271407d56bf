"""Constrained types for request schemas. Every string in a request uses one of them, or declares the same limits."""

from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints

# PostgreSQL cannot store NUL. A constrained string also rejects lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Name = Annotated[Text, StringConstraints(min_length=1, max_length=120)]
ShortText = Annotated[Text, StringConstraints(max_length=120)]
Note = Annotated[Text, StringConstraints(max_length=500)]
RequiredNote = Annotated[Note, StringConstraints(min_length=1)]
LongText = Annotated[Text, StringConstraints(max_length=2000)]
RequiredLongText = Annotated[LongText, StringConstraints(min_length=1)]

COORDINATE_RESOLUTION_DEGREES = 1e-9


def flush_to_zero(degrees: float) -> float:
    """PostgreSQL raises an underflow error when it squares a value such as 1e-200."""
    return 0.0 if abs(degrees) < COORDINATE_RESOLUTION_DEGREES else degrees


Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), AfterValidator(flush_to_zero)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), AfterValidator(flush_to_zero)]

# A time zone conversion overflows near years 1 and 9999.
Instant = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))]


class Schema(BaseModel):
    """The base of request and response bodies."""

    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)


class Locale(StrEnum):
    AR = auto()
    EN = auto()


class ApprovalStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUSPENDED = auto()
