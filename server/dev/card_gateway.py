import hashlib
import hmac
from collections.abc import Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter

from sabat.integrations.card_gateway import GatewayEvent, GatewayStatus, GatewayUnavailableError, InvalidWebhookError

SIGNATURE_HEADER = "x-signature"
WEBHOOK_SECRET = b"fake-card-gateway"
EVENT_ADAPTER = TypeAdapter(GatewayEvent)


@dataclass
class FakeCharge:
    amount: Decimal
    return_url: str
    status: GatewayStatus = GatewayStatus.PENDING
    is_timing_out: bool = False
    refunds: dict[UUID, Decimal] = field(default_factory=dict)


@dataclass(frozen=True)
class WebhookRequest:
    body: bytes
    headers: dict[str, str]


def sign_body(body: bytes) -> str:
    return hmac.new(WEBHOOK_SECRET, body, hashlib.sha256).hexdigest()


@dataclass
class FakeCardGateway:
    """Keeps charges in memory. The caller delivers each webhook request, so it can delay, repeat or drop it."""

    public_url: str
    charges: dict[UUID, FakeCharge] = field(default_factory=dict)
    is_available: bool = True

    def complete_payment(self, payment_id: UUID, status: GatewayStatus) -> WebhookRequest:
        charge = self.charges[payment_id]
        charge.status = status
        charge.is_timing_out = False
        body = EVENT_ADAPTER.dump_json(GatewayEvent(payment_id, status, charge.amount))
        return WebhookRequest(body, {SIGNATURE_HEADER: sign_body(body)})

    async def create_checkout_session(self, payment_id: UUID, amount: Decimal, return_url: str) -> str:
        self._require_availability()
        self.charges.setdefault(payment_id, FakeCharge(amount, return_url))
        return f"{self.public_url}/dev/card-payments/{payment_id}"

    def parse_webhook_event(self, body: bytes, headers: Mapping[str, str], query: Mapping[str, str]) -> GatewayEvent:
        if not hmac.compare_digest(headers.get(SIGNATURE_HEADER, "").encode(), sign_body(body).encode()):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")
        return EVENT_ADAPTER.validate_json(body)

    async def get_payment_status(self, payment_id: UUID) -> GatewayStatus:
        self._require_availability()
        charge = self.charges.get(payment_id)
        if charge and charge.is_timing_out:
            raise GatewayUnavailableError(f"The status request for {payment_id} timed out")
        return charge.status if charge else GatewayStatus.PENDING

    async def refund_payment(self, payment_id: UUID, refund_id: UUID, amount: Decimal) -> None:
        self._require_availability()
        # Charges from before a restart of the dev server are unknown.
        if charge := self.charges.get(payment_id):
            charge.refunds[refund_id] = amount

    def _require_availability(self) -> None:
        if not self.is_available:
            raise GatewayUnavailableError("FakeCardGateway.is_available is False")
