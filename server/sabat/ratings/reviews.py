"""A vendor's ratings. Customers see those of the vendor alone, because a product's would show who bought a medicine."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sabat.accounts.models import User
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.moderation.service import build_not_blocked_condition
from sabat.orders.models import Order
from sabat.ratings.models import Rating, RatingTargetType
from sabat.ratings.schemas import ReceivedRating, VendorReview


def select_visible_ratings(vendor_id: UUID, viewer_id: UUID) -> SelectOfScalar[Rating]:
    is_not_blocked = build_not_blocked_condition(viewer_id, Rating.author_id)
    return select(Rating).where(Rating.vendor_id == vendor_id, ~col(Rating.is_hidden), is_not_blocked)


async def get_listed_rating(session: AsyncSession, rating_id: UUID) -> Rating:
    rating = await session.get(Rating, rating_id)
    if rating is None or rating.vendor_id is None or rating.is_hidden:
        raise NotFoundError(f"Rating {rating_id} not found")
    return rating


async def fetch_author_names(session: AsyncSession, ratings: Sequence[Rating]) -> dict[UUID, str]:
    statement = select(User).where(col(User.id).in_({rating.author_id for rating in ratings}))
    return {user.id: user.first_name for user in await session.exec(statement)}


async def list_vendor_reviews(
    session: AsyncSession, vendor_id: UUID, viewer_id: UUID, params: PageParams
) -> Page[VendorReview]:
    statement = select_visible_ratings(vendor_id, viewer_id).where(Rating.target_type == RatingTargetType.VENDOR)
    ratings, next_cursor = await fetch_newest_first(session, Rating, statement, params)
    names = await fetch_author_names(session, ratings)
    items = [VendorReview(author_name=names[rating.author_id], **dict(rating)) for rating in ratings]
    return Page(items=items, next_cursor=next_cursor)


async def list_received_ratings(
    session: AsyncSession, vendor_id: UUID, viewer_id: UUID, params: PageParams
) -> Page[ReceivedRating]:
    ratings, next_cursor = await fetch_newest_first(
        session, Rating, select_visible_ratings(vendor_id, viewer_id), params
    )
    names = await fetch_author_names(session, ratings)
    statement = select(Order).where(col(Order.id).in_({rating.order_id for rating in ratings}))
    orders = {order.id: order for order in await session.exec(statement)}
    items = [build_received_rating(rating, names[rating.author_id], orders[rating.order_id]) for rating in ratings]
    return Page(items=items, next_cursor=next_cursor)


def build_received_rating(rating: Rating, author_name: str, order: Order) -> ReceivedRating:
    line = next((line for line in order.items if line.product_id == rating.target_id), None)
    return ReceivedRating.model_validate(
        dict(rating) | {"author_name": author_name, "order_number": order.number, "product": line}
    )
