from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from sabat.admin.models import AuditAction
from sabat.captains.schemas import CaptainApplication
from sabat.core.money import MAX_AMOUNT, ZERO, Money, MoneyInput
from sabat.core.numbers import TypedNumber
from sabat.core.pagination import PageParams
from sabat.core.phone import Phone
from sabat.core.types import ApprovalStatus, Note, RequiredNote, Schema
from sabat.errands.models import ReceiptStatus
from sabat.ledger.models import AccountKind
from sabat.moderation.models import ReportReason, ReportTargetType
from sabat.orders.enums import (
    ActorRole,
    DeadlineKind,
    DisputeOutcome,
    DisputeReason,
    OrderPaymentStatus,
    OrderStatus,
    OrderType,
)
from sabat.orders.models import Transition
from sabat.orders.snapshots import OrderStop, OrderVendor
from sabat.vendors.staff_schemas import VendorApplication

MAX_ORDER_NUMBER = 999_999

OwnedAccountKind = Literal[AccountKind.WALLET, AccountKind.VENDOR, AccountKind.CAPTAIN]


class AuditEntryOut(Schema):
    id: UUID
    admin_id: UUID
    action: AuditAction
    target_id: UUID
    reason: str
    details: dict[str, str]
    created_at: datetime


class AuditFilter(PageParams):
    admin_id: UUID | None = None
    target_id: UUID | None = None


class ReasonInput(Schema):
    reason: RequiredNote


class PhoneInput(Schema):
    phone: Phone


class AdminUser(Schema):
    id: UUID
    # None for a deleted account.
    phone: str | None
    name: str
    is_admin: bool


class ApprovalFilter(PageParams):
    status: ApprovalStatus | None = None


class AdminVendor(VendorApplication):
    owner: AdminUser
    commission_rate: Decimal
    created_at: datetime


class AdminCaptain(CaptainApplication):
    id: UUID
    user: AdminUser
    is_online: bool
    created_at: datetime


class ApprovalDecision(Schema):
    status: Literal[ApprovalStatus.APPROVED, ApprovalStatus.REJECTED, ApprovalStatus.SUSPENDED]
    # The applicant reads the reason of a rejection or a suspension.
    reason: Note = ""

    @model_validator(mode="after")
    def check_reason(self) -> Self:
        if self.status is not ApprovalStatus.APPROVED and not self.reason:
            raise ValueError(f"reason is required for status {self.status}")
        return self


class CommissionInput(Schema):
    percent: Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), TypedNumber]


class AdminOrderFilter(PageParams):
    is_late: bool = False
    # A search by number includes closed orders.
    number: int | None = Field(default=None, ge=1, le=MAX_ORDER_NUMBER)


class AdminOrder(Schema):
    id: UUID
    number: int
    type: OrderType
    status: OrderStatus
    customer_id: UUID
    vendor_id: UUID | None
    vendor: OrderVendor | None
    captain_id: UUID | None
    total: Money
    cash_due: Money
    payment_status: OrderPaymentStatus
    created_at: datetime
    scheduled_at: datetime | None
    eta_min: int
    deadline_kind: DeadlineKind | None
    deadline_at: datetime | None


class AdminDispute(Schema):
    id: UUID
    order_id: UUID
    reporter_role: ActorRole
    reason: DisputeReason
    description: str
    outcome: DisputeOutcome | None
    refund_amount: Money
    resolution_note: str
    created_at: datetime


class AdminErrand(Schema):
    budget_egp: Money
    actual_cost_egp: Money | None
    receipt_status: ReceiptStatus | None
    receipt_image_id: UUID | None


class AdminOrderDetail(Schema):
    order: AdminOrder
    customer: AdminUser
    captain: AdminUser | None
    pickup: OrderStop | None
    dropoff: OrderStop
    transitions: list[Transition]
    errand: AdminErrand | None
    disputes: list[AdminDispute]


class Reassignment(ReasonInput):
    # None returns the order to dispatch.
    captain_id: UUID | None = None


class DisputeResolution(ReasonInput):
    outcome: DisputeOutcome
    refund_amount: Annotated[Money, Field(ge=0, le=MAX_AMOUNT), TypedNumber] = ZERO

    @model_validator(mode="after")
    def check_refund_amount(self) -> Self:
        if self.outcome is DisputeOutcome.CANCELLED and self.refund_amount:
            raise ValueError("refund_amount must be 0 for outcome cancelled, which returns the whole prepayment")
        return self


class BalanceFilter(PageParams):
    account_kind: AccountKind
    owner_id: UUID | None = None


class AccountBalance(Schema):
    owner_id: UUID
    # A vendor's Arabic name or a user's name. Empty for the platform's own accounts.
    name: str
    balance: Money


class Adjustment(ReasonInput):
    account_kind: OwnedAccountKind
    owner_id: UUID
    # A negative amount debits the account.
    amount: Annotated[Money, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT), TypedNumber]

    @field_validator("amount")
    @classmethod
    def check_amount(cls, amount: Decimal) -> Decimal:
        if amount == 0:
            raise ValueError("amount must not be 0")
        return amount


class Deposit(ReasonInput):
    captain_id: UUID
    amount: MoneyInput


class Payout(ReasonInput):
    account_kind: Literal[AccountKind.VENDOR, AccountKind.CAPTAIN]
    owner_id: UUID
    amount: MoneyInput


class ReportedContent(Schema):
    author_id: UUID
    title: str
    text: str
    image_ids: list[UUID]


class AdminContentReport(Schema):
    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: str
    # None if its author has deleted it.
    content: ReportedContent | None
    created_at: datetime


class ContentDecision(ReasonInput):
    is_hidden: bool
