from dataclasses import dataclass
from uuid import UUID

from sabat.payments.verification import find_ledger_violations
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
        await marketplace.assign_captain(order_id)
        for status in ("preparing", "ready"):
            (await marketplace.post_job_status(order_id, status)).raise_for_status()
        return cls(marketplace, order_id)

    @property
    def receipt_path(self):
        return f"/captain/jobs/{self.id}/receipt"

    async def submit_receipt(self, amount):
        captain = self.marketplace.captain
        receipt = {"image_id": await self.marketplace.factory.upload_image(captain, "receipt"), "amount": amount}
        (await captain.client.put(self.receipt_path, json=receipt)).raise_for_status()
        return receipt

    async def decide_receipt(self, receipt, is_approved, client=None):
        client = client or self.marketplace.customer.client
        return await client.post(f"/orders/{self.id}/receipt/decision", json=receipt | {"is_approved": is_approved})

    async def request_delivery(self):
        return await self.marketplace.post_job_status(self.id, "delivered")

    async def deliver(self):
        """Deliver the errand, check the ledger and return the order."""
        (await self.request_delivery()).raise_for_status()
        async with self.marketplace.factory.runtime.database.begin() as session:
            assert await find_ledger_violations(session) == []
        return await self.marketplace.fetch_order(self.id)
