"""A product's option groups, such as a required size or optional extras."""

from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from sabat.core.money import MAX_AMOUNT, ZERO, Money
from sabat.core.numbers import TypedNumber
from sabat.core.types import Name, Schema, ShortText

MAX_GROUP_COUNT = 10
MAX_CHOICE_COUNT = 30


class OptionChoice(Schema):
    id: UUID = Field(default_factory=uuid4)
    name_ar: Name
    name_en: ShortText
    price_egp: Annotated[Money, Field(ge=0, le=MAX_AMOUNT), TypedNumber] = ZERO


class OptionGroup(Schema):
    id: UUID = Field(default_factory=uuid4)
    name_ar: Name
    name_en: ShortText
    is_required: bool
    max_choice_count: int = Field(ge=1, le=MAX_CHOICE_COUNT)
    choices: list[OptionChoice] = Field(min_length=1, max_length=MAX_CHOICE_COUNT)

    @model_validator(mode="after")
    def check_unique_choice_ids(self) -> Self:
        if len({choice.id for choice in self.choices}) != len(self.choices):
            raise PydanticCustomError("duplicate_choice", "choices must have distinct ids")
        return self
