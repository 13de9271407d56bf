from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageQuery
from sabat.fulfillment import vendor_orders
from sabat.fulfillment.vendor_schemas import VendorOrderOut
from sabat.media.models import ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.runtime import AppRuntime, Now, Session
from sabat.vendors.dependencies import StaffVendor

router = APIRouter(prefix="/staff/vendors/{vendor_id}/orders")


@router.get("/open")
async def list_open_vendor_orders(
    vendor: StaffVendor, session: Session, runtime: AppRuntime, now: Now
) -> list[VendorOrderOut]:
    return await vendor_orders.list_open_orders(session, vendor.id, runtime.road_router, now)


@router.get("/past")
async def list_past_vendor_orders(
    params: PageQuery, vendor: StaffVendor, session: Session, runtime: AppRuntime, now: Now
) -> Page[VendorOrderOut]:
    return await vendor_orders.list_past_orders(session, vendor.id, params, runtime.road_router, now)


@router.get("/{order_id}")
async def get_vendor_order(
    order_id: UUID, vendor: StaffVendor, session: Session, runtime: AppRuntime, now: Now
) -> VendorOrderOut:
    order = await vendor_orders.get_released_order(session, vendor.id, order_id)
    return (await vendor_orders.describe_orders(session, [order], runtime.road_router, now))[0]


@router.get("/{order_id}/images/{image_id}", **IMAGE_ROUTE_OPTIONS)
async def get_vendor_order_image(
    order_id: UUID,
    image_id: UUID,
    vendor: StaffVendor,
    session: Session,
    runtime: AppRuntime,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    order = await vendor_orders.get_released_order(session, vendor.id, order_id)
    if image_id not in vendor_orders.list_readable_image_ids(order):
        raise NotFoundError(f"Image {image_id} not found")
    return create_image_response(runtime.settings, image_id, size, is_public=False)
