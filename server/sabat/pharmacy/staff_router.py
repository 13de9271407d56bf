from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status
from fastapi.responses import FileResponse

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page
from sabat.media.models import ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.pharmacy import offers, staff_views
from sabat.pharmacy.models import PrescriptionRequest
from sabat.pharmacy.requests import lock_request
from sabat.pharmacy.schemas import PrescriptionOfferInput, StaffPrescriptionParams, StaffPrescriptionRequest
from sabat.runtime import AppRuntime, Now, Session
from sabat.vendors.dependencies import StaffVendor

router = APIRouter(prefix="/staff/vendors/{vendor_id}/prescription-requests")


async def lock_invited_request(request_id: UUID, vendor: StaffVendor, session: Session) -> PrescriptionRequest:
    request = await lock_request(session, request_id)
    await offers.get_invitation(session, request_id, vendor.id)
    return request


InvitedRequest = Annotated[PrescriptionRequest, Depends(lock_invited_request)]


@router.get("")
async def list_staff_prescription_requests(
    params: Annotated[StaffPrescriptionParams, Query()], vendor: StaffVendor, session: Session, now: Now
) -> Page[StaffPrescriptionRequest]:
    return await staff_views.list_requests(session, vendor.id, params, now)


@router.get("/{request_id}")
async def get_staff_prescription_request(
    request_id: UUID, vendor: StaffVendor, session: Session, now: Now
) -> StaffPrescriptionRequest:
    return await staff_views.get_request(session, vendor.id, request_id, now)


@router.get("/{request_id}/images/{image_id}", **IMAGE_ROUTE_OPTIONS)
async def get_staff_prescription_request_image(
    request_id: UUID,
    image_id: UUID,
    vendor: StaffVendor,
    session: Session,
    runtime: AppRuntime,
    now: Now,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    request = await staff_views.get_request(session, vendor.id, request_id, now)
    if image_id not in request.subject.image_ids:
        raise NotFoundError(f"Image {image_id} not found")
    return create_image_response(runtime.settings, image_id, size, is_public=False)


@router.put("/{request_id}/offer", status_code=status.HTTP_204_NO_CONTENT)
async def send_prescription_offer(
    body: PrescriptionOfferInput, request: InvitedRequest, vendor: StaffVendor, session: Session, now: Now
) -> None:
    await offers.send_offer(session, request, vendor, body, now)


@router.delete("/{request_id}/offer", status_code=status.HTTP_204_NO_CONTENT)
async def withdraw_prescription_offer(request: InvitedRequest, vendor: StaffVendor, session: Session, now: Now) -> None:
    await offers.withdraw_offer(session, request, vendor.id, now)


@router.post("/{request_id}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_prescription_request(
    request: InvitedRequest, vendor: StaffVendor, session: Session, now: Now
) -> None:
    await offers.decline_request(session, request, vendor.id, now)
