from datetime import datetime
from uuid import UUID

from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.ledger.models import TransactionKind
from sabat.orders.snapshots import OrderVendor


class StatementEntry(Schema):
    """One ledger entry as its account's owner sees it."""

    id: UUID
    kind: TransactionKind
    amount: Money
    order_id: UUID | None
    order_number: int | None
    vendor: OrderVendor | None
    created_at: datetime
