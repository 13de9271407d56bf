from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from sabat.catalog.barcodes import Barcode
from sabat.catalog.models import SaleUnit
from sabat.catalog.options import MAX_CHOICE_COUNT, MAX_GROUP_COUNT, OptionChoice, OptionGroup
from sabat.core.illustrations import Illustration
from sabat.core.money import Money, MoneyInput
from sabat.core.pagination import PageParams
from sabat.core.types import Name, Note, Schema, ShortText

MAX_ORDERED_SECTION_COUNT = 5000


class SectionInput(Schema):
    name_ar: Name
    name_en: ShortText = ""


class SectionOrderInput(Schema):
    section_ids: list[UUID] = Field(max_length=MAX_ORDERED_SECTION_COUNT)


class StaffSection(Schema):
    id: UUID
    name_ar: str
    name_en: str
    product_count: int


# OpenAPI would rename a schema that both requests and responses use, so requests have their own subclasses.
class OptionChoiceInput(OptionChoice):
    pass


class OptionGroupInput(OptionGroup):
    choices: list[OptionChoiceInput] = Field(min_length=1, max_length=MAX_CHOICE_COUNT)  # type: ignore[assignment]


class ProductInput(Schema):
    """`in_stock` has its own endpoint, so that saving an open form never undoes a colleague's toggle."""

    section_id: UUID
    name_ar: Name
    name_en: ShortText = ""
    description_ar: Note = ""
    description_en: Note = ""
    price_egp: MoneyInput
    sale_unit: SaleUnit = SaleUnit.PIECE
    barcode: Barcode | None = None
    options: list[OptionGroupInput] = Field(default_factory=list, max_length=MAX_GROUP_COUNT)
    requires_prescription: bool = False
    illustration: Illustration | None = None
    image_id: UUID | None = None

    @field_validator("options")
    @classmethod
    def check_unique_option_ids(cls, groups: list[OptionGroupInput]) -> list[OptionGroupInput]:
        option_ids = [group.id for group in groups] + [choice.id for group in groups for choice in group.choices]
        if len(set(option_ids)) != len(option_ids):
            raise PydanticCustomError("duplicate_option", "Groups and choices must have distinct ids")
        return groups


class ProductStockInput(Schema):
    in_stock: bool


class StaffProduct(Schema):
    id: UUID
    section_id: UUID
    name_ar: str
    name_en: str
    description_ar: str
    description_en: str
    price_egp: Money
    sale_unit: SaleUnit
    barcode: str | None
    options: list[OptionGroup]
    in_stock: bool
    requires_prescription: bool
    illustration: Illustration | None
    image_id: UUID | None


class StaffProductParams(PageParams):
    q: ShortText = ""
    section_id: UUID | None = None
    in_stock: bool | None = None


class StaffBarcodeMatch(Schema):
    barcode: str
    product_id: UUID | None
