from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from sabat.core.money import ZERO, Money
from sabat.orders.enums import PaymentMethod


class PaymentStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    DECLINED = auto()
    # The gateway did not answer, so the card may still have been charged.
    TIMED_OUT = auto()
    # Cash that is no longer due.
    VOID = auto()


class Payment(SQLModel, table=True):
    """One part of an order's total, one card attempt at it, or a wallet top-up. An order's lock covers its rows."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0 AND refunded_amount BETWEEN 0 AND amount", name="amounts"),
        CheckConstraint("status = 'PAID' OR refunded_amount = 0", name="only_paid_is_refunded"),
        Index("ix_payments_next_check", "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # None for a top-up.
    order_id: UUID | None = Field(foreign_key="orders.id", index=True)
    method: PaymentMethod
    status: PaymentStatus = PaymentStatus.PENDING
    amount: Money
    refunded_amount: Money = ZERO
    # When the worker next asks the gateway for a result that no webhook has delivered.
    next_check_at: datetime | None = None
    created_at: datetime


class CardRefund(SQLModel, table=True):
    """A refund that the ledger has recorded. The worker sends it to the gateway until the gateway accepts it."""

    __tablename__ = "card_refunds"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    payment_id: UUID = Field(foreign_key="payments.id", index=True)
    amount: Money
    # None once the gateway has accepted the refund.
    next_attempt_at: datetime | None = Field(index=True)
    created_at: datetime
