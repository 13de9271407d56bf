"""Double-entry bookkeeping. A positive balance is money that the platform owes the account's owner.

Triggers keep transactions and entries append-only, and reject a transaction whose entries do not sum to zero.
"""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, UniqueConstraint

from sabat.core.money import ZERO, Money


class AccountKind(StrEnum):
    WALLET = auto()
    VENDOR = auto()
    CAPTAIN = auto()
    # Prepayments for orders that are still open.
    ESCROW = auto()
    # Negative by the amount that the card gateway has collected.
    CARD_CLEARING = auto()
    # Negative by the cash that captains have deposited, less payouts.
    BANK = auto()
    PLATFORM = auto()


class TransactionKind(StrEnum):
    TOPUP = auto()
    PAYMENT = auto()
    REFUND = auto()
    ADJUST = auto()
    ERRAND_SETTLE = auto()
    SETTLEMENT = auto()
    DEPOSIT = auto()
    PAYOUT = auto()


class LedgerAccount(SQLModel, table=True):
    __tablename__ = "ledger_accounts"
    __table_args__ = (
        UniqueConstraint("kind", "owner_id"),
        CheckConstraint("kind <> 'WALLET' OR balance >= 0", name="wallet_not_negative"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: AccountKind
    # A user id, a vendor id, or the nil UUID for the platform's own accounts.
    owner_id: UUID
    balance: Money = ZERO


class LedgerTransaction(SQLModel, table=True):
    __tablename__ = "ledger_transactions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: TransactionKind
    order_id: UUID | None = Field(index=True)
    created_at: datetime


class LedgerEntry(SQLModel, table=True):
    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "account_id", "created_at", "id"), CheckConstraint("amount <> 0", name="not_zero"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    transaction_id: UUID = Field(foreign_key="ledger_transactions.id", index=True)
    account_id: UUID = Field(foreign_key="ledger_accounts.id")
    amount: Money
    created_at: datetime
