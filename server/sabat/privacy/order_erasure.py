"""Orders stay for accounting. These functions erase what identifies a person, and what medicines were bought."""

from uuid import UUID

from sqlmodel import col, delete, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.errands.models import Errand
from sabat.orders.enums import ActorRole
from sabat.orders.models import Dispute, Order
from sabat.orders.snapshots import OrderLine, OrderStop
from sabat.parcels.models import Parcel
from sabat.privacy.ownership import select_placed_order_ids
from sabat.ratings.models import Rating, RatingTargetType
from sabat.vendors.models import VendorCategory

# About 11 km.
ERASED_COORDINATE_DIGITS = 1


def anonymize_stop(stop: OrderStop) -> OrderStop:
    return OrderStop(
        lat=round(stop.lat, ERASED_COORDINATE_DIGITS),
        lng=round(stop.lng, ERASED_COORDINATE_DIGITS),
        text="",
        district_ar=stop.district_ar,
        district_en=stop.district_en,
    )


def anonymize_line(line: OrderLine, *, is_medicine: bool) -> OrderLine:
    if not is_medicine:
        return line.model_copy(update={"note": ""})
    amounts = line.model_dump(include={"id", "sale_unit", "unit_price", "quantity", "ordered_quantity"})
    return OrderLine(**amounts, product_id=None, name_ar="صنف", name_en="Item")


def is_pharmacy_order(order: Order) -> bool:
    return order.vendor is not None and order.vendor.category is VendorCategory.PHARMACY


def anonymize_order(order: Order) -> None:
    order.dropoff = anonymize_stop(order.dropoff)
    if order.pickup and order.vendor_id is None:
        order.pickup = anonymize_stop(order.pickup)
    order.items = [anonymize_line(line, is_medicine=is_pharmacy_order(order)) for line in order.items]
    order.transitions = [transition.model_copy(update={"note": ""}) for transition in order.transitions]
    order.note = ""
    order.prescription_image_ids = []


async def erase_orders(session: AsyncSession, user_id: UUID) -> None:
    orders = (await session.exec(select(Order).where(Order.customer_id == user_id))).all()
    for order in orders:
        anonymize_order(order)

    order_ids = select_placed_order_ids(user_id)
    await session.exec(update(Parcel).where(col(Parcel.order_id).in_(order_ids)).values(description=""))
    await session.exec(update(Errand).where(col(Errand.order_id).in_(order_ids)).values(request_text="", store_text=""))
    await erase_disputes(session, user_id)

    is_by_or_about_user = or_(Rating.author_id == user_id, Rating.target_id == user_id)
    await session.exec(update(Rating).where(is_by_or_about_user).values(comment=""))
    # A product rating names its medicine. The product's stored average keeps the stars.
    is_pharmacy_rating = col(Rating.order_id).in_([order.id for order in orders if is_pharmacy_order(order)])
    await session.exec(delete(Rating).where(is_pharmacy_rating, col(Rating.target_type) == RatingTargetType.PRODUCT))


async def erase_disputes(session: AsyncSession, user_id: UUID) -> None:
    job_ids = select(Order.id).where(Order.captain_id == user_id)
    is_reported_as_captain = col(Dispute.order_id).in_(job_ids) & (col(Dispute.reporter_role) == ActorRole.CAPTAIN)
    is_affected = or_(col(Dispute.order_id).in_(select_placed_order_ids(user_id)), is_reported_as_captain)
    await session.exec(update(Dispute).where(is_affected).values(description="", resolution_note=""))


async def detach_receipts(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the receipt photos of the user's errands, which no errand refers to afterwards."""
    receipt_image_id = col(Errand.receipt_image_id)
    statement = select(receipt_image_id).where(col(Errand.order_id).in_(select_placed_order_ids(user_id)))
    image_ids = [image_id for image_id in await session.exec(statement) if image_id]
    await session.exec(update(Errand).where(receipt_image_id.in_(image_ids)).values(receipt_image_id=None))
    return image_ids
