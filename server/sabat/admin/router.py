"""Each write answers with its audit entry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from sabat.accounts.dependencies import CurrentAdmin, require_admin
from sabat.admin import audit, balances, captains, images, moderation, orders, schemas, users, vendors
from sabat.admin.audit import AdminContext
from sabat.admin.schemas import AuditEntryOut
from sabat.core.events import Topic
from sabat.core.idempotency import IdempotencyKey
from sabat.core.pagination import Page, PageQuery
from sabat.media.models import ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.runtime import AppRuntime, Now, Session

router = APIRouter(prefix="/admin", tags=[Topic.ADMIN], dependencies=[Depends(require_admin)])


async def provide_context(admin: CurrentAdmin, session: Session, now: Now) -> AdminContext:
    return AdminContext(session, admin.id, now)


Context = Annotated[AdminContext, Depends(provide_context)]
ApprovalQuery = Annotated[schemas.ApprovalFilter, Query()]


@router.get("/audit-entries")
async def list_audit_entries(params: Annotated[schemas.AuditFilter, Query()], context: Context) -> Page[AuditEntryOut]:
    return await audit.list_entries(context, params)


@router.post("/users/search")
async def find_user_by_phone(body: schemas.PhoneInput, context: Context) -> schemas.AdminUser:
    """A POST, which keeps the phone out of proxy logs."""
    return await users.find_user(context, body.phone)


@router.get("/admins")
async def list_admins(session: Session) -> list[schemas.AdminUser]:
    return await users.list_admins(session)


@router.post("/admins")
async def grant_admin_role(body: schemas.PhoneInput, context: Context) -> AuditEntryOut:
    return await users.grant_role(context, body.phone)


@router.delete("/admins/{user_id}")
async def revoke_admin_role(user_id: UUID, context: Context) -> AuditEntryOut:
    return await users.revoke_role(context, user_id)


@router.get("/images/{image_id}", **IMAGE_ROUTE_OPTIONS)
async def get_admin_image(image_id: UUID, context: Context, runtime: AppRuntime) -> FileResponse:
    await images.authorize_image_read(context, image_id)
    # The session of a GET request does not write the audit entry by itself.
    await context.session.commit()
    return create_image_response(runtime.settings, image_id, ImageSize.FULL, is_public=False)


@router.get("/vendors")
async def list_admin_vendors(params: ApprovalQuery, context: Context) -> Page[schemas.AdminVendor]:
    return await vendors.list_vendors(context, params)


@router.post("/vendors/{vendor_id}/review")
async def review_vendor(vendor_id: UUID, body: schemas.ApprovalDecision, context: Context) -> AuditEntryOut:
    return await vendors.review_vendor(context, vendor_id, body)


@router.put("/vendors/{vendor_id}/commission")
async def set_commission(vendor_id: UUID, body: schemas.CommissionInput, context: Context) -> AuditEntryOut:
    return await vendors.set_commission(context, vendor_id, body)


@router.get("/captains")
async def list_admin_captains(params: ApprovalQuery, context: Context) -> Page[schemas.AdminCaptain]:
    return await captains.list_captains(context, params)


@router.post("/captains/{captain_id}/review")
async def review_captain(captain_id: UUID, body: schemas.ApprovalDecision, context: Context) -> AuditEntryOut:
    return await captains.review_captain(context, captain_id, body)


@router.get("/orders")
async def list_admin_orders(
    params: Annotated[schemas.AdminOrderFilter, Query()], context: Context
) -> Page[schemas.AdminOrder]:
    return await orders.list_orders(context, params)


@router.get("/orders/{order_id}")
async def get_admin_order(order_id: UUID, context: Context) -> schemas.AdminOrderDetail:
    return await orders.get_order_detail(context, order_id)


@router.post("/orders/{order_id}/reassign")
async def reassign_order(order_id: UUID, body: schemas.Reassignment, context: Context) -> AuditEntryOut:
    return await orders.reassign_order(context, order_id, body)


@router.post("/orders/{order_id}/cancel")
async def cancel_order_as_admin(order_id: UUID, body: schemas.ReasonInput, context: Context) -> AuditEntryOut:
    return await orders.cancel_order(context, order_id, body)


@router.get("/disputes")
async def list_open_disputes(params: PageQuery, context: Context) -> Page[schemas.AdminDispute]:
    return await orders.list_open_disputes(context, params)


@router.post("/orders/{order_id}/resolve-dispute")
async def resolve_dispute(order_id: UUID, body: schemas.DisputeResolution, context: Context) -> AuditEntryOut:
    return await orders.resolve_dispute(context, order_id, body)


@router.get("/balances")
async def list_balances(
    params: Annotated[schemas.BalanceFilter, Query()], context: Context
) -> Page[schemas.AccountBalance]:
    return await balances.list_balances(context, params)


@router.post("/adjustments")
async def adjust_balance(body: schemas.Adjustment, key: IdempotencyKey, context: Context) -> AuditEntryOut:
    return await balances.adjust_balance(context, key, body)


@router.post("/deposits")
async def record_deposit(body: schemas.Deposit, key: IdempotencyKey, context: Context) -> AuditEntryOut:
    return await balances.record_deposit(context, key, body)


@router.post("/payouts")
async def record_payout(body: schemas.Payout, key: IdempotencyKey, context: Context) -> AuditEntryOut:
    return await balances.record_payout(context, key, body)


@router.get("/content-reports")
async def list_content_reports(params: PageQuery, context: Context) -> Page[schemas.AdminContentReport]:
    return await moderation.list_open_reports(context, params)


@router.post("/content/{target_id}/moderate")
async def moderate_content(target_id: UUID, body: schemas.ContentDecision, context: Context) -> AuditEntryOut:
    return await moderation.moderate_content(context, target_id, body)
