from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser
from sabat.core.idempotency import IdempotencyKey, claim_idempotency_key
from sabat.core.pagination import Page, PageQuery
from sabat.pharmacy import customer_views, offers, requests
from sabat.pharmacy.models import PrescriptionRequest
from sabat.pharmacy.schemas import PrescriptionImages, PrescriptionRequestInput, PrescriptionRequestOut
from sabat.runtime import AppRuntime, Now, Session

router = APIRouter()


async def lock_own_request(request_id: UUID, user: CurrentUser, session: Session) -> PrescriptionRequest:
    return await requests.lock_request(session, request_id, PrescriptionRequest.customer_id == user.id)


OwnRequest = Annotated[PrescriptionRequest, Depends(lock_own_request)]


@router.post("/prescription-requests", status_code=status.HTTP_201_CREATED)
async def create_prescription_request(
    body: PrescriptionRequestInput,
    key: IdempotencyKey,
    user: CurrentUser,
    session: Session,
    runtime: AppRuntime,
    now: Now,
) -> PrescriptionRequestOut:
    claim = await claim_idempotency_key(session, user.id, key, body, now)
    if not claim.is_replay:
        await requests.create_request(session, claim.resource_id, body, user.id, runtime.road_router, now)
    return await customer_views.get_request(session, user.id, claim.resource_id, now)


@router.get("/prescription-requests")
async def list_prescription_requests(
    params: PageQuery, user: CurrentUser, session: Session, now: Now
) -> Page[PrescriptionRequestOut]:
    return await customer_views.list_requests(session, user.id, params, now)


@router.get("/prescription-requests/{request_id}")
async def get_prescription_request(
    request_id: UUID, user: CurrentUser, session: Session, now: Now
) -> PrescriptionRequestOut:
    return await customer_views.get_request(session, user.id, request_id, now)


@router.post("/prescription-requests/{request_id}/cancel", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_prescription_request(request: OwnRequest, session: Session, now: Now) -> None:
    await requests.cancel_request(session, request, now)


@router.post("/prescription-requests/{request_id}/offers/{offer_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_prescription_offer(offer_id: UUID, request: OwnRequest, session: Session, now: Now) -> None:
    """To accept an offer, place an order whose content has the type `prescription`."""
    await offers.decline_offer(session, request, offer_id, now)


@router.get("/me/prescription-images")
async def list_prescription_images(user: CurrentUser, session: Session) -> PrescriptionImages:
    return PrescriptionImages(image_ids=await customer_views.list_earlier_image_ids(session, user.id))
