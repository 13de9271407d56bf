from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, String, UniqueConstraint, text

from sabat.catalog.options import OptionGroup
from sabat.core.database import PydanticJson
from sabat.core.illustrations import Illustration
from sabat.core.money import Money
from sabat.core.text_search import build_word_index


class SaleUnit(StrEnum):
    PIECE = auto()
    BOX = auto()
    STRIP = auto()
    QUARTER_KG = auto()
    KG = auto()


class Section(SQLModel, table=True):
    __tablename__ = "sections"
    __table_args__ = (UniqueConstraint("vendor_id", "name_ar"), Index(None, "vendor_id", "sort_index", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    vendor_id: UUID = Field(foreign_key="vendors.id")
    name_ar: str
    name_en: str
    sort_index: int


class Product(SQLModel, table=True):
    """Orders keep a snapshot of a product and no foreign key to it, so a product can be deleted."""

    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price_egp > 0", name="price_positive"),
        UniqueConstraint("vendor_id", "barcode"),
        Index(None, "section_id", "sort_index", "id"),
        # Search reads this for hundreds of vendors at once. Equal keys are stored once, unlike in the unique index.
        Index("ix_products_in_stock", "vendor_id", postgresql_where=text("in_stock")),
        build_word_index("ix_products_search_words"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    vendor_id: UUID = Field(foreign_key="vendors.id")
    section_id: UUID = Field(foreign_key="sections.id")
    sort_index: int
    name_ar: str
    name_en: str
    description_ar: str = ""
    description_en: str = ""
    search_text: str
    price_egp: Money
    sale_unit: SaleUnit = SaleUnit.PIECE
    # GTIN-14.
    barcode: str | None = None
    options: list[OptionGroup] = Field(default_factory=list, sa_type=PydanticJson(list[OptionGroup]))
    in_stock: bool = True
    requires_prescription: bool = False
    illustration: Illustration | None = Field(default=None, sa_type=String)
    image_id: UUID | None = Field(default=None, foreign_key="images.id", index=True)
    rating_avg: float = 0
    rating_count: int = 0
    created_at: datetime
