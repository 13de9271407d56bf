import asyncio
from decimal import Decimal

from sabat.accounts.models import User
from sabat.catalog.models import Product
from sabat.core.types import ApprovalStatus
from sabat.notifications.models import Notification
from sabat.orders.models import Order
from sabat.vendors.models import Vendor

KEY = "idempotency-key-1"


async def test_order_notifies_the_vendor(marketplace, factory):
    order = await marketplace.fetch_order(await marketplace.place_order())

    [notification] = await factory.fetch_all(Notification, Notification.user_id == marketplace.staff.id)
    assert notification.title_en == f"New order {order.number}"


async def test_order_keeps_its_names_and_prices_after_a_catalog_change(marketplace, factory):
    order_id = await marketplace.place_order()

    await factory.update(Product, marketplace.product.id, name_en="Pasta", price_egp=Decimal(1))

    [line] = (await marketplace.fetch_order(order_id)).items
    assert (line.name_en, line.unit_price) == ("Rice", 100)


async def test_changed_price_returns_409_with_the_new_quote(marketplace, factory):
    await factory.update(Product, marketplace.product.id, price_egp=Decimal(110))

    response = await marketplace.request_order(expected_total="229.00")

    assert (response.status_code, response.json()["details"]["quote"]["total"]) == (409, "249.40")
    assert await factory.fetch_all(Order) == []


async def test_concurrent_requests_with_one_key_create_one_order(marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 500)
    values = {"key": KEY, "payment_method": "wallet", "expected_total": "229.00"}

    first, second = await asyncio.gather(marketplace.request_order(**values), marketplace.request_order(**values))

    assert first.json()["id"] == second.json()["id"]
    assert await marketplace.fetch_balance("wallet") == 271


async def test_key_with_another_body_returns_409(marketplace):
    await marketplace.place_order(key=KEY)

    response = await marketplace.request_order(marketplace.build_cart(3), key=KEY)

    assert response.json()["code"] == "idempotency_key_reused"


async def test_points_are_debited_at_placement(marketplace, factory):
    await factory.update(User, marketplace.customer.id, points=320)

    await marketplace.place_order(points=300)

    assert (await factory.fetch(User, marketplace.customer.id)).points == 20


async def test_concurrent_orders_cannot_redeem_the_same_points(marketplace, factory):
    await factory.update(User, marketplace.customer.id, points=300)

    responses = await asyncio.gather(
        *(marketplace.request_order(points=300, expected_total="214.00") for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_suspended_vendor_returns_404(marketplace, factory):
    await factory.update(Vendor, marketplace.vendor.id, status=ApprovalStatus.SUSPENDED)

    assert (await marketplace.request_order(expected_total="229.00")).status_code == 404


async def test_prescription_product_needs_a_photo(marketplace, factory):
    await factory.update(Product, marketplace.product.id, requires_prescription=True)

    assert (await marketplace.request_order()).json()["code"] == "prescription_required"


async def test_prescription_photo_of_another_user_is_refused(marketplace, factory):
    image_id = await factory.upload_image(await factory.create_user(), "prescription")

    assert (await marketplace.request_order(prescription_image_ids=[image_id])).json()["code"] == "unknown_image"
