from enum import StrEnum, auto

from sabat.core.money import Money
from sabat.core.types import Schema


class DeletionBlocker(StrEnum):
    ACTIVE_ORDER = auto()
    ACTIVE_JOB = auto()
    ACTIVE_VENDOR_ORDER = auto()
    OPEN_DISPUTE = auto()
    CAPTAIN_BALANCE = auto()
    VENDOR_BALANCE = auto()


class OwnedVendor(Schema):
    name_ar: str
    name_en: str


class DeletionCheck(Schema):
    """Deletion is possible when `blockers` is empty. The other fields are what the user then loses."""

    blockers: list[DeletionBlocker]
    wallet_balance: Money
    points: int
    vendors: list[OwnedVendor]
