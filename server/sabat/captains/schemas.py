from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from sabat.captains.models import Vehicle
from sabat.core.numbers import normalize_digits
from sabat.core.types import ApprovalStatus, Schema, Text

MAX_PLATE_LENGTH = 20


class CaptainApplicationInput(Schema):
    vehicle: Vehicle
    plate: Annotated[Text, StringConstraints(max_length=MAX_PLATE_LENGTH), AfterValidator(normalize_digits)]
    id_image_id: UUID

    @field_validator("plate")
    @classmethod
    def check_plate(cls, plate: str, info: ValidationInfo) -> str:
        if info.data.get("vehicle") is Vehicle.BICYCLE:
            return ""
        if not plate:
            raise PydanticCustomError("missing", "plate is required unless vehicle is bicycle")
        return plate


class CaptainApplication(Schema):
    vehicle: Vehicle
    plate: str
    id_image_id: UUID | None
    status: ApprovalStatus
    status_reason: str
