from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import lock_user
from sabat.admin import messages
from sabat.admin.approval import apply_decision
from sabat.admin.audit import AdminContext, record_action
from sabat.admin.models import AuditAction
from sabat.admin.schemas import AdminVendor, ApprovalDecision, ApprovalFilter, AuditEntryOut, CommissionInput
from sabat.admin.users import fetch_users
from sabat.core.events import Topic
from sabat.core.pagination import Page, fetch_newest_first
from sabat.core.types import ApprovalStatus
from sabat.fulfillment.closing import cancel_order
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.orders.enums import TransitionReason
from sabat.orders.models import Order
from sabat.orders.transitions import is_cancellable
from sabat.vendors.models import Vendor
from sabat.vendors.service import list_staff_user_ids, lock_vendor
from sabat.vendors.settings import publish_staff_event


async def list_vendors(context: AdminContext, params: ApprovalFilter) -> Page[AdminVendor]:
    statement = select(Vendor).filter_by(**params.model_dump(include={"status"}, exclude_none=True))
    vendors, next_cursor = await fetch_newest_first(context.session, Vendor, statement, params)
    owners = await fetch_users(context.session, (vendor.owner_id for vendor in vendors))
    items = [AdminVendor.model_validate(dict(vendor) | {"owner": owners[vendor.owner_id]}) for vendor in vendors]
    return Page(items=items, next_cursor=next_cursor)


async def review_vendor(context: AdminContext, vendor_id: UUID, decision: ApprovalDecision) -> AuditEntryOut:
    """Suspension cancels the orders that are not picked up, because the staff can no longer open them."""
    session = context.session
    is_suspension = decision.status is ApprovalStatus.SUSPENDED
    orders = await lock_cancellable_orders(session, vendor_id) if is_suspension else []
    vendor = await lock_vendor(session, vendor_id)
    apply_decision(vendor, await session.get_one(User, vendor.owner_id), decision)
    for order in orders:
        await cancel_order(session, order, context.actor, TransitionReason.ADMIN_DECISION, context.now)

    message = format_vendor_message(messages.VENDOR_DECISIONS[decision.status], vendor, reason=decision.reason)
    await notify_users(session, await list_staff_user_ids(session, vendor_id), message, context.now)
    await publish_staff_event(session, vendor_id, Topic.ACCOUNT)
    return record_action(
        context,
        AuditAction.REVIEW_VENDOR,
        vendor_id,
        decision.reason,
        status=decision.status,
        cancelled_order_count=len(orders) or None,
    )


async def set_commission(context: AdminContext, vendor_id: UUID, commission: CommissionInput) -> AuditEntryOut:
    """Existing orders keep the rate that they were placed with."""
    vendor = await lock_vendor(context.session, vendor_id)
    previous_rate, vendor.commission_rate = vendor.commission_rate, commission.percent / 100
    message = format_vendor_message(messages.COMMISSION_CHANGED, vendor, percent=commission.percent)
    await notify_users(context.session, [vendor.owner_id], message, context.now)
    return record_action(
        context, AuditAction.SET_COMMISSION, vendor_id, previous_rate=previous_rate, rate=vendor.commission_rate
    )


async def lock_cancellable_orders(session: AsyncSession, vendor_id: UUID) -> list[Order]:
    """Lock the customers too: the first refund takes the ledger's lock, which must come after all row locks."""
    statement = select(Order).where(Order.vendor_id == vendor_id, col(Order.closed_at).is_(None))
    open_orders = await session.exec(statement.order_by(col(Order.id)).with_for_update(key_share=True))
    orders = [order for order in open_orders if is_cancellable(order)]
    for customer_id in sorted({order.customer_id for order in orders}):
        await lock_user(session, customer_id)
    return orders


def format_vendor_message(message: NotificationMessage, vendor: Vendor, **values: object) -> NotificationMessage:
    return message.format(name_ar=vendor.name_ar, name_en=vendor.name_en or vendor.name_ar, **values)
