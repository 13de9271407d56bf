from dataclasses import dataclass
from uuid import UUID

from tests.support.marketplace import Marketplace


@dataclass
class PurchasedErrand:
    """An errand with a budget of 100 and no store pin, quoted at 118, whose captain has confirmed the purchase."""

    marketplace: Marketplace
    id: UUID

    @classmethod
    async def create(cls, marketplace, payment_method="cash"):
        if payment_method == "wallet":
            await marketplace.factory.credit_wallet(marketplace.customer, 118)
        order_id = await marketplace.place_order(marketplace.build_errand(), payment_method=payment_method)
        if payment_method == "card":
            await marketplace.send_card_result(await marketplace.start_card_payment(order_id))
        await marketplace.purchase_errand(order_id)
        return cls(marketplace, order_id)

    @property
    def receipt_path(self):
        return f"/captain/jobs/{self.id}/receipt"

    async def submit_receipt(self, amount):
        return await self.marketplace.submit_receipt(self.id, amount)

    async def decide_receipt(self, receipt, is_approved, client=None):
        client = client or self.marketplace.customer.client
        return await client.post(f"/orders/{self.id}/receipt/decision", json=receipt | {"is_approved": is_approved})

    async def request_delivery(self):
        return await self.marketplace.post_job_status(self.id, "delivered")

    async def deliver(self):
        """Deliver the errand, check the ledger and return the order."""
        (await self.request_delivery()).raise_for_status()
        assert await self.marketplace.factory.find_ledger_violations() == []
        return await self.marketplace.fetch_order(self.id)
