from uuid import UUID

from fastapi import APIRouter, status

from sabat.accounts.dependencies import AccessToken, CurrentUser
from sabat.core.events import Topic
from sabat.runtime import Now, Session
from sabat.vendors import applications
from sabat.vendors.models import VendorCategory, VendorTag
from sabat.vendors.staff_schemas import VendorApplication, VendorApplicationInput
from sabat.vendors.tags import TAGS_BY_CATEGORY

router = APIRouter(prefix="/vendor-applications", tags=[Topic.ACCOUNT])


@router.get("/tags")
async def list_tags_by_category(claims: AccessToken) -> dict[VendorCategory, list[VendorTag]]:
    return TAGS_BY_CATEGORY


@router.post("/validate", status_code=status.HTTP_204_NO_CONTENT)
async def validate_vendor_application(body: VendorApplicationInput, claims: AccessToken) -> None:
    """Report invalid fields and store nothing, so that a form can check each of its steps."""


@router.post("", status_code=status.HTTP_201_CREATED)
async def submit_vendor_application(
    body: VendorApplicationInput, user: CurrentUser, session: Session, now: Now
) -> VendorApplication:
    return VendorApplication.model_validate(await applications.create_application(session, user.id, body, now))


@router.get("/{vendor_id}")
async def get_vendor_application(vendor_id: UUID, user: CurrentUser, session: Session) -> VendorApplication:
    return VendorApplication.model_validate(await applications.get_owned_vendor(session, vendor_id, user.id))


@router.put("/{vendor_id}")
async def resubmit_vendor_application(
    vendor_id: UUID, body: VendorApplicationInput, user: CurrentUser, session: Session
) -> VendorApplication:
    vendor = await applications.get_owned_vendor(session, vendor_id, user.id)
    await applications.resubmit_application(session, vendor, body)
    return VendorApplication.model_validate(vendor)
