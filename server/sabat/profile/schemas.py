from enum import StrEnum, auto
from uuid import UUID

from sabat.core.money import Money
from sabat.core.types import ApprovalStatus, Locale, Name, Schema
from sabat.vendors.models import VendorCategory


class Role(StrEnum):
    CUSTOMER = auto()
    VENDOR = auto()
    CAPTAIN = auto()
    ADMIN = auto()


class VendorMembership(Schema):
    id: UUID
    owner_id: UUID
    category: VendorCategory
    name_ar: str
    name_en: str
    status: ApprovalStatus
    status_reason: str


class CaptainMembership(Schema):
    status: ApprovalStatus
    status_reason: str


class Profile(Schema):
    id: UUID
    phone: str | None
    name: str
    locale: Locale
    points: int
    wallet_balance: Money
    roles: list[Role]
    vendors: list[VendorMembership]
    captain: CaptainMembership | None
    is_card_payment_available: bool


class ProfileUpdate(Schema):
    name: Name | None = None
    locale: Locale | None = None
