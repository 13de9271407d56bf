from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer

from sabat.core.numbers import TypedNumber

PIASTRE = Decimal("0.01")
ZERO = Decimal("0.00")
MAX_AMOUNT = Decimal("99999999.99")


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(PIASTRE, ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    return str(round_money(amount))


# EGP in columns and responses: NUMERIC(14, 2), and a two-decimal string in JSON.
Money = Annotated[
    Decimal, Field(max_digits=14, decimal_places=2), PlainSerializer(format_money, return_type=str, when_used="json")
]

# A positive EGP amount in requests.
MoneyInput = Annotated[Money, Field(gt=0, le=MAX_AMOUNT), TypedNumber]
