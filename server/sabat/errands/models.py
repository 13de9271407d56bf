from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import CheckConstraint, Field, SQLModel

from sabat.core.money import Money


class ReceiptStatus(StrEnum):
    AWAITING_APPROVAL = auto()
    DECLINED = auto()
    # Within the spending limit, or approved by the customer.
    ACCEPTED = auto()


class Errand(SQLModel, table=True):
    __tablename__ = "errands"
    __table_args__ = (
        CheckConstraint("(receipt_status IS NULL) = (actual_cost_egp IS NULL)", name="receipt_has_amount"),
    )

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    request_text: str
    store_text: str
    budget_egp: Money
    receipt_image_id: UUID | None = Field(default=None, foreign_key="images.id", index=True)
    actual_cost_egp: Money | None = Field(default=None, max_digits=14, decimal_places=2)
    receipt_status: ReceiptStatus | None = None
