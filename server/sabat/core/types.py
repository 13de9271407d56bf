"""Constrained types for request schemas. Every string in a request uses one of them, or declares the same limits."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

# PostgreSQL cannot store NUL. A constrained string also rejects lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Name = Annotated[Text, StringConstraints(min_length=1, max_length=120)]
ShortText = Annotated[Text, StringConstraints(max_length=120)]
Note = Annotated[Text, StringConstraints(max_length=500)]
RequiredNote = Annotated[Note, StringConstraints(min_length=1)]
LongText = Annotated[Text, StringConstraints(max_length=2000)]
RequiredLongText = Annotated[LongText, StringConstraints(min_length=1)]

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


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
