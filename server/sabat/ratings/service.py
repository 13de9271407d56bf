"""Rates the vendor, products and captain of a delivered order."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import lock_active_user
from sabat.captains.models import Captain
from sabat.captains.service import lock_captain
from sabat.catalog.models import Product
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from sabat.orders.snapshots import OrderLine
from sabat.ratings.errors import (
    AlreadyRatedError,
    OrderNotDeliveredError,
    RatingPeriodEndedError,
    UnknownRatingTargetError,
)
from sabat.ratings.models import Rating, RatingTargetType
from sabat.ratings.schemas import OrderRatings, RatingInput, RatingTarget
from sabat.vendors.models import Vendor
from sabat.vendors.service import list_staff_user_ids, lock_vendor

RATING_PERIOD = timedelta(days=7)

TARGET_MODELS: dict[RatingTargetType, type[Vendor | Product | Captain]] = {
    RatingTargetType.VENDOR: Vendor,
    RatingTargetType.PRODUCT: Product,
    RatingTargetType.CAPTAIN: Captain,
}


async def get_own_order(session: AsyncSession, customer_id: UUID, order_id: UUID) -> Order:
    order = await session.get(Order, order_id)
    if order is None or order.customer_id != customer_id:
        raise NotFoundError(f"Order {order_id} not found")
    return order


def is_rateable(order: Order, now: datetime) -> bool:
    is_delivered = order.status is OrderStatus.DELIVERED
    return is_delivered and order.closed_at is not None and now <= order.closed_at + RATING_PERIOD


def index_delivered_products(order: Order) -> dict[UUID, OrderLine]:
    return {line.product_id: line for line in order.items if line.product_id and line.quantity}


async def get_order_ratings(session: AsyncSession, order: Order, now: datetime) -> OrderRatings:
    targets = await build_targets(session, order) if order.status is OrderStatus.DELIVERED else {}
    for rating in await session.exec(select(Rating).where(Rating.order_id == order.id)):
        target = targets[rating.target_id]
        target.stars, target.comment = rating.stars, rating.comment
    return OrderRatings(is_open=is_rateable(order, now), targets=list(targets.values()))


async def build_targets(session: AsyncSession, order: Order) -> dict[UUID, RatingTarget]:
    """Return what the customer can rate, by target id."""
    targets = {}
    if order.vendor_id and order.vendor:
        targets[order.vendor_id] = RatingTarget(
            target_type=RatingTargetType.VENDOR, image_id=order.vendor.logo_image_id, **dict(order.vendor)
        )
    if order.captain_id:
        name = (await session.get_one(User, order.captain_id)).first_name
        targets[order.captain_id] = RatingTarget(target_type=RatingTargetType.CAPTAIN, name_ar=name, name_en=name)
    for product_id, line in index_delivered_products(order).items():
        targets[product_id] = RatingTarget(target_type=RatingTargetType.PRODUCT, **dict(line))
    return targets


async def rate_order(session: AsyncSession, order: Order, inputs: list[RatingInput], now: datetime) -> None:
    """Save all of `inputs` or none."""
    if order.status is not OrderStatus.DELIVERED:
        raise OrderNotDeliveredError(f"Order {order.id} has status {order.status}")
    if not is_rateable(order, now):
        raise RatingPeriodEndedError(f"Order {order.id} was delivered more than {RATING_PERIOD.days} days ago")

    ratings = [build_rating(order, rating_input, now) for rating_input in inputs]
    await lock_parties(session, order)
    for rating in ratings:
        await save_rating(session, rating)
    staff_ids = await list_staff_user_ids(session, order.vendor_id) if order.vendor_id else []
    await publish_event(session, [order.customer_id, *staff_ids], Topic.RATINGS)


async def lock_parties(session: AsyncSession, order: Order) -> None:
    """The vendor's lock comes before any of its products', as in the catalog editor and an import."""
    if order.captain_id:
        await lock_captain(session, order.captain_id)
    await lock_active_user(session, order.customer_id)
    if order.vendor_id:
        await lock_vendor(session, order.vendor_id)


def build_rating(order: Order, rating_input: RatingInput, now: datetime) -> Rating:
    target_type, product_id = rating_input.target_type, rating_input.product_id
    target_id = {
        RatingTargetType.VENDOR: order.vendor_id,
        RatingTargetType.CAPTAIN: order.captain_id,
        RatingTargetType.PRODUCT: product_id if product_id in index_delivered_products(order) else None,
    }[target_type]
    if target_id is None:
        raise UnknownRatingTargetError(f"Order {order.id} has no such {target_type}")
    return Rating(
        order_id=order.id,
        author_id=order.customer_id,
        target_type=target_type,
        target_id=target_id,
        vendor_id=None if target_type is RatingTargetType.CAPTAIN else order.vendor_id,
        stars=rating_input.stars,
        comment=rating_input.comment,
        created_at=now,
    )


async def save_rating(session: AsyncSession, rating: Rating) -> None:
    """Update the average from its stored value, because an imported average has no rows to recalculate it from."""
    statement = insert(Rating).values(rating.model_dump()).on_conflict_do_nothing().returning(col(Rating.id))
    if (await session.exec(statement)).first() is None:
        raise AlreadyRatedError(f"The {rating.target_type} of order {rating.order_id} is already rated")

    model = TARGET_MODELS[rating.target_type]
    average, count = col(model.rating_avg), col(model.rating_count)
    await session.exec(
        update(model)
        .where(col(model.id) == rating.target_id)
        .values(rating_avg=(average * count + rating.stars) / (count + 1), rating_count=count + 1)
    )
