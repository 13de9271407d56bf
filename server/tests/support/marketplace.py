"""One vendor, customer and captain, and the API calls that move an order between them."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sabat.addresses.models import Address
from sabat.captains.models import CaptainLocation
from sabat.catalog.models import Product
from sabat.integrations.card_gateway import GatewayStatus
from sabat.ledger.models import AccountKind
from sabat.ledger.service import PLATFORM_OWNER_ID, AccountKey, get_balance
from sabat.orders.assignment import assign_captain
from sabat.orders.models import Order
from sabat.orders.service import lock_order
from sabat.vendors.models import Vendor
from tests.support.factory import CUSTOMER_POINT, VENDOR_POINT, Actor, Factory


@dataclass
class Marketplace:
    """The product costs 100 and the address is 4 km away, so the default cart of two totals 229."""

    factory: Factory
    customer: Actor
    address: Address
    staff: Actor
    vendor: Vendor
    product: Product
    captain: Actor

    @classmethod
    async def create(cls, factory):
        customer, staff = await factory.create_user(), await factory.create_user()
        vendor = await factory.create_vendor(staff)
        address, product = await factory.create_address(customer), await factory.create_product(vendor)
        return cls(factory, customer, address, staff, vendor, product, await factory.create_captain())

    def build_cart(self, quantity=2, **values):
        lines = [{"product_id": str(self.product.id), "quantity": quantity}]
        ids = {"vendor_id": str(self.vendor.id), "address_id": str(self.address.id)}
        return {"type": "vendor", **ids, "lines": lines} | values

    def build_parcel(self, **values):
        pickup = VENDOR_POINT | {"text": "Tahrir", "contact_name": "Sender", "contact_phone": "01200000001"}
        dropoff = CUSTOMER_POINT | {"text": "Shubra", "contact_name": "Receiver", "contact_phone": "01200000002"}
        details = {"size": "S", "weight_kg": "2", "description": "Books", "role": "sender"}
        return {"type": "parcel", "pickup": pickup, "dropoff": dropoff, **details} | values

    def build_errand(self, **values):
        details = {"address_id": str(self.address.id), "request_text": "Two batteries", "budget_egp": "100"}
        return {"type": "errand", **details} | values

    async def request_quote(self, content=None, points=0):
        body = {"content": content or self.build_cart(), "points": points}
        return await self.customer.client.post("/checkout/quote", json=body)

    async def request_order(self, content=None, key=None, **values):
        """Send the order at its quoted total, unless `expected_total` is given, and return the response."""
        body = {"content": content or self.build_cart(), "payment_method": "cash", "points": 0} | values
        if "expected_total" not in body:
            quote = await self.request_quote(body["content"], body["points"])
            body["expected_total"] = quote.raise_for_status().json()["total"]
        return await self.customer.client.post("/orders", json=body, headers={"Idempotency-Key": key or str(uuid4())})

    async def place_order(self, content=None, **values):
        return UUID((await self.request_order(content, **values)).raise_for_status().json()["id"])

    async def fetch_order(self, order_id):
        return await self.factory.fetch(Order, order_id)

    async def cancel_order(self, order_id, **body):
        return await self.customer.client.post(f"/orders/{order_id}/cancel", json=body)

    async def post_vendor_step(self, order_id, step, **body):
        return await self.staff.client.post(f"/staff/vendors/{self.vendor.id}/orders/{order_id}/{step}", json=body)

    async def accept_order(self, order_id, preparation_minutes=15):
        return await self.post_vendor_step(order_id, "accept", preparation_minutes=preparation_minutes)

    async def prepare_order(self, order_id):
        """Take a vendor order from placed to ready."""
        (await self.accept_order(order_id)).raise_for_status()
        for step in ("prepare", "ready"):
            (await self.post_vendor_step(order_id, step)).raise_for_status()

    async def reduce_first_line(self, order_id, quantity):
        line = (await self.fetch_order(order_id)).items[0]
        path = f"/staff/vendors/{self.vendor.id}/orders/{order_id}/lines/{line.id}"
        return await self.staff.client.patch(path, json={"quantity": quantity})

    async def assign_captain(self, order_id):
        """Assign the captain directly, without a job offer."""
        async with self.factory.runtime.database.begin() as session:
            await assign_captain(session, await lock_order(session, order_id), self.captain.id, self.factory.now)

    async def save_captain_position(self, point=VENDOR_POINT):
        await self.factory.save(CaptainLocation(captain_id=self.captain.id, updated_at=self.factory.now, **point))

    async def post_job_status(self, order_id, status):
        return await self.captain.client.post(f"/captain/jobs/{order_id}/status", json={"status": status})

    async def pick_up_order(self, order_id):
        """Take a vendor order from placed to picked up."""
        await self.prepare_order(order_id)
        await self.assign_captain(order_id)
        (await self.post_job_status(order_id, "picked_up")).raise_for_status()

    async def deliver_order(self, order_id):
        """Take a vendor order from placed to delivered."""
        await self.pick_up_order(order_id)
        (await self.post_job_status(order_id, "delivered")).raise_for_status()

    async def purchase_errand(self, order_id):
        """Take an errand from placed to ready."""
        await self.assign_captain(order_id)
        for status in ("preparing", "ready"):
            (await self.post_job_status(order_id, status)).raise_for_status()

    async def submit_receipt(self, order_id, amount):
        """Upload a photo, send it with `amount` and return the request body."""
        receipt = {"image_id": await self.factory.upload_image(self.captain, "receipt"), "amount": amount}
        (await self.captain.client.put(f"/captain/jobs/{order_id}/receipt", json=receipt)).raise_for_status()
        return receipt

    async def start_card_payment(self, order_id):
        """Start an attempt, open its hosted page and return the payment id."""
        payment = (await self.customer.client.post(f"/orders/{order_id}/card-payment")).raise_for_status().json()
        (await self.open_card_page(payment["id"])).raise_for_status()
        return UUID(payment["id"])

    async def open_card_page(self, payment_id):
        return await self.customer.client.post(f"/payments/{payment_id}/checkout-session")

    async def send_card_result(self, payment_id, status="approved"):
        webhook = self.factory.runtime.card_gateway.complete_payment(UUID(str(payment_id)), GatewayStatus(status))
        return await self.customer.client.post(
            "/payments/webhook", content=webhook.body, headers=webhook.headers, auth=None
        )

    async def fetch_balance(self, kind):
        """Return the ledger balance of this marketplace's wallet, vendor or captain, or of a platform account."""
        owner_ids = {"wallet": self.customer.id, "vendor": self.vendor.id, "captain": self.captain.id}
        async with self.factory.runtime.database.read() as session:
            return await get_balance(session, AccountKey(AccountKind(kind), owner_ids.get(kind, PLATFORM_OWNER_ID)))
