"""The interface to a card gateway with a hosted payment page. Card numbers never reach Sabat."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class GatewayStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()


@dataclass(frozen=True)
class GatewayEvent:
    payment_id: UUID
    status: GatewayStatus
    amount: Decimal


class GatewayUnavailableError(Exception):
    """The call failed or timed out, so its result is unknown."""


class InvalidWebhookError(Exception):
    """The signature or the body of a webhook request is invalid."""


class CardGateway(Protocol):
    """`payment_id` is the merchant reference. Network calls raise `GatewayUnavailableError` when they fail."""

    async def create_checkout_session(self, payment_id: UUID, amount: Decimal, return_url: str) -> str:
        """Return the URL of the hosted payment page. A repeated call with one `payment_id` charges at most once."""

    def parse_webhook_event(self, body: bytes, headers: Mapping[str, str], query: Mapping[str, str]) -> GatewayEvent:
        """Verify the signature and return the event, or raise `InvalidWebhookError`."""

    async def get_payment_status(self, payment_id: UUID) -> GatewayStatus:
        """Return `PENDING` for a payment that has no result, including one that the gateway does not know."""

    async def refund_payment(self, payment_id: UUID, refund_id: UUID, amount: Decimal) -> None:
        """A repeated call with one `refund_id` refunds once."""
