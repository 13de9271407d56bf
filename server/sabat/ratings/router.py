from uuid import UUID

from fastapi import APIRouter, status

from sabat.accounts.dependencies import CurrentUser
from sabat.accounts.models import User
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery
from sabat.moderation.models import ReportTargetType
from sabat.moderation.schemas import ContentReportInput
from sabat.moderation.service import Party, add_block, report_content
from sabat.ratings import reviews, service
from sabat.ratings.schemas import OrderRatings, RatingSubmission, ReceivedRating, VendorReview
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor
from sabat.vendors.service import get_approved_vendor

router = APIRouter(tags=[Topic.RATINGS])


@router.get("/orders/{order_id}/ratings")
async def get_order_ratings(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> OrderRatings:
    """List what the customer can rate in a delivered order, with the ratings already given."""
    order = await service.get_own_order(session, user.id, order_id)
    return await service.get_order_ratings(session, order, now)


@router.post("/orders/{order_id}/ratings", status_code=status.HTTP_204_NO_CONTENT)
async def rate_order(order_id: UUID, body: RatingSubmission, user: CurrentUser, session: Session, now: Now) -> None:
    order = await service.get_own_order(session, user.id, order_id)
    await service.rate_order(session, order, body.ratings, now)


@router.get("/vendors/{vendor_id}/ratings")
async def list_vendor_reviews(
    vendor_id: UUID, params: PageQuery, user: CurrentUser, session: Session
) -> Page[VendorReview]:
    vendor = await get_approved_vendor(session, vendor_id)
    return await reviews.list_vendor_reviews(session, vendor.id, user.id, params)


@router.get("/staff/vendors/{vendor_id}/ratings")
async def list_received_ratings(
    params: PageQuery, vendor: StaffVendor, user: CurrentUser, session: Session
) -> Page[ReceivedRating]:
    """List the ratings of the vendor and of its products."""
    return await reviews.list_received_ratings(session, vendor.id, user.id, params)


@router.post("/ratings/{rating_id}/report", status_code=status.HTTP_204_NO_CONTENT)
async def report_rating(
    rating_id: UUID, body: ContentReportInput, user: CurrentUser, session: Session, now: Now
) -> None:
    rating = await reviews.get_listed_rating(session, rating_id)
    await report_content(session, user.id, ReportTargetType.RATING, rating.id, body, now)


@router.post("/ratings/{rating_id}/block-author", status_code=status.HTTP_204_NO_CONTENT)
async def block_rating_author(rating_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    rating = await reviews.get_listed_rating(session, rating_id)
    author = await session.get_one(User, rating.author_id)
    await add_block(session, user.id, Party(author.id, author.first_name, author.first_name), now)
