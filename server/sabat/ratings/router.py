from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser, require_user
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery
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


@router.get("/vendors/{vendor_id}/ratings", dependencies=[Depends(require_user)])
async def list_vendor_reviews(vendor_id: UUID, params: PageQuery, session: Session) -> Page[VendorReview]:
    vendor = await get_approved_vendor(session, vendor_id)
    return await reviews.list_vendor_reviews(session, vendor.id, params)


@router.get("/staff/vendors/{vendor_id}/ratings")
async def list_received_ratings(params: PageQuery, vendor: StaffVendor, session: Session) -> Page[ReceivedRating]:
    """List the ratings of the vendor and of its products."""
    return await reviews.list_received_ratings(session, vendor.id, params)
