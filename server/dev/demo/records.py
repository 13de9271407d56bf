"""The format of the TOML files in `data/`. A text is a pair: `name = ["English", "Arabic"]`."""

import tomllib
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel, ConfigDict

from sabat.captains.models import Vehicle
from sabat.catalog.barcodes import Barcode
from sabat.catalog.models import SaleUnit
from sabat.core.coordinates import Point
from sabat.core.illustrations import Illustration
from sabat.core.money import ZERO
from sabat.core.phone import Phone
from sabat.vendors.hours import ClockTime
from sabat.vendors.models import VendorCategory, VendorTag

DATA_DIRECTORY = Path(__file__).parent / "data"


class BilingualText(NamedTuple):
    en: str
    ar: str


class RatingSummary(NamedTuple):
    average: float = 0
    rating_count: int = 0


class Record(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class ChoiceRecord(Record):
    name: BilingualText
    price: Decimal = ZERO


class OptionGroupRecord(Record):
    name: BilingualText
    is_required: bool = False
    max_choice_count: int = 1
    choices: list[ChoiceRecord]


class ProductRecord(Record):
    name: BilingualText
    description: BilingualText
    price: Decimal
    illustration: Illustration
    sale_unit: SaleUnit = SaleUnit.PIECE
    # Keys of the catalog's `option_groups`.
    options: list[str] = []
    barcode: Barcode | None = None
    in_stock: bool = True
    requires_prescription: bool = False
    rating: RatingSummary = RatingSummary()


class SectionRecord(Record):
    name: BilingualText
    products: list[ProductRecord]


class CatalogFile(Record):
    option_groups: dict[str, OptionGroupRecord] = {}
    sections: list[SectionRecord]


class VendorRecord(Record):
    name: BilingualText
    category: VendorCategory
    tags: list[VendorTag]
    illustration: Illustration
    district: BilingualText
    address: str
    location: Point
    radius_km: float = 8
    # The opening and closing times of every weekday. None means always open.
    daily_hours: list[tuple[ClockTime, ClockTime]] | None = None
    preparation_minutes: int = 15
    rating: RatingSummary
    # The key in DEMO_SIGN_INS of the owner. None gives the vendor to the simulator.
    owner_role: str | None = None
    # The name of a file in `data/catalogs/`.
    catalog: str | None = None


class VendorsFile(Record):
    vendors: list[VendorRecord]


class CaptainRecord(Record):
    phone: Phone
    vehicle: Vehicle
    plate: str
    start_point: Point
    rating: RatingSummary


class CaptainsFile(Record):
    captains: list[CaptainRecord]


def load_data_file[Model: BaseModel](relative_path: str, model: type[Model]) -> Model:
    with (DATA_DIRECTORY / relative_path).open("rb") as file:
        return model.model_validate(tomllib.load(file))


@cache
def load_catalog(name: str) -> CatalogFile:
    return load_data_file(f"catalogs/{name}.toml", CatalogFile)
