from decimal import Decimal

CASH_LIMIT = Decimal("3000.00")


def exceeds_cash_limit(captain_balance: Decimal) -> bool:
    """A negative ledger balance is cash that the captain owes."""
    return -captain_balance > CASH_LIMIT
