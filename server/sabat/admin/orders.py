"""Live orders and disputes."""

from uuid import UUID

from sqlmodel import col, func, literal_column, select

from sabat.admin import messages
from sabat.admin.audit import AdminContext, record_action
from sabat.admin.errors import CaptainUnavailableError, OrderDisputedError
from sabat.admin.models import AuditAction
from sabat.admin.schemas import (
    AdminDispute,
    AdminErrand,
    AdminOrder,
    AdminOrderDetail,
    AdminOrderFilter,
    AuditEntryOut,
    DisputeResolution,
    ReasonInput,
    Reassignment,
)
from sabat.admin.users import fetch_users
from sabat.captains.service import lock_captain
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.dispatch.models import JobOffer, JobOfferStatus
from sabat.dispatch.offers import close_offers, is_captain_available
from sabat.errands.models import Errand
from sabat.fulfillment import closing, disputes
from sabat.fulfillment.deadlines import lock_current_order
from sabat.orders.assignment import assign_captain, unassign_captain
from sabat.orders.enums import TransitionReason
from sabat.orders.models import Dispute, Order
from sabat.orders.service import notify_captain

ESTIMATED_ARRIVAL_TIME = col(Order.created_at) + col(Order.eta_min) * literal_column("interval '1 minute'")
PROMISED_ARRIVAL_TIME = func.coalesce(col(Order.scheduled_at), ESTIMATED_ARRIVAL_TIME)


async def list_orders(context: AdminContext, params: AdminOrderFilter) -> Page[AdminOrder]:
    statement = select(Order).where(Order.number == params.number if params.number else col(Order.closed_at).is_(None))
    if params.is_late:
        statement = statement.where(col(Order.closed_at).is_(None), context.now > PROMISED_ARRIVAL_TIME)
    orders, next_cursor = await fetch_newest_first(context.session, Order, statement, params)
    return Page(items=[AdminOrder.model_validate(order) for order in orders], next_cursor=next_cursor)


async def get_order_detail(context: AdminContext, order_id: UUID) -> AdminOrderDetail:
    """The items are omitted, because they can be medicines."""
    session = context.session
    order = await session.get(Order, order_id)
    if order is None:
        raise NotFoundError(f"Order {order_id} not found")
    users = await fetch_users(session, filter(None, [order.customer_id, order.captain_id]))
    errand = await session.get(Errand, order_id)
    order_disputes = await session.exec(
        select(Dispute).where(Dispute.order_id == order_id).order_by(col(Dispute.created_at))
    )
    return AdminOrderDetail(
        order=AdminOrder.model_validate(order),
        customer=users[order.customer_id],
        captain=users[order.captain_id] if order.captain_id else None,
        pickup=order.pickup,
        dropoff=order.dropoff,
        transitions=order.transitions,
        errand=AdminErrand.model_validate(errand) if errand else None,
        disputes=[AdminDispute.model_validate(dispute) for dispute in order_disputes],
    )


async def reassign_order(context: AdminContext, order_id: UUID, reassignment: Reassignment) -> AuditEntryOut:
    order = await lock_undisputed_order(context, order_id)
    previous_captain_id = order.captain_id
    if reassignment.captain_id:
        await require_available_captain(context, reassignment.captain_id, order)
    if previous_captain_id or not reassignment.captain_id:
        await unassign_captain(context.session, order, context.actor, context.now)
    if reassignment.captain_id:
        await assign_captain(context.session, order, reassignment.captain_id, context.now)
        is_superseded = (col(JobOffer.order_id) == order_id) | (col(JobOffer.captain_id) == order.captain_id)
        await close_offers(context.session, JobOfferStatus.WITHDRAWN, is_superseded)
        await notify_captain(context.session, order, messages.JOB_ASSIGNED, context.now)
    return record_action(
        context,
        AuditAction.REASSIGN_ORDER,
        order_id,
        reassignment.reason,
        previous_captain_id=previous_captain_id,
        captain_id=order.captain_id,
    )


async def cancel_order(context: AdminContext, order_id: UUID, cancellation: ReasonInput) -> AuditEntryOut:
    order = await lock_undisputed_order(context, order_id)
    previous_status = order.status
    await closing.cancel_order(context.session, order, context.actor, TransitionReason.ADMIN_DECISION, context.now)
    return record_action(
        context, AuditAction.CANCEL_ORDER, order_id, cancellation.reason, previous_status=previous_status
    )


async def list_open_disputes(context: AdminContext, params: PageParams) -> Page[AdminDispute]:
    statement = select(Dispute).where(col(Dispute.outcome).is_(None))
    rows, next_cursor = await fetch_newest_first(context.session, Dispute, statement, params)
    return Page(items=[AdminDispute.model_validate(dispute) for dispute in rows], next_cursor=next_cursor)


async def resolve_dispute(context: AdminContext, order_id: UUID, resolution: DisputeResolution) -> AuditEntryOut:
    session, outcome, reason = context.session, resolution.outcome, resolution.reason
    order = await lock_current_order(session, order_id, context.now)
    refund_amount = resolution.refund_amount
    await disputes.resolve_dispute(session, order, outcome, refund_amount, reason, context.actor, context.now)
    return record_action(
        context, AuditAction.RESOLVE_DISPUTE, order_id, reason, outcome=outcome, refund_amount=refund_amount or None
    )


async def lock_undisputed_order(context: AdminContext, order_id: UUID) -> Order:
    order = await lock_current_order(context.session, order_id, context.now)
    if await disputes.find_open_dispute(context.session, order):
        raise OrderDisputedError(f"Order {order_id} has an open dispute; resolve that instead")
    return order


async def require_available_captain(context: AdminContext, captain_id: UUID, order: Order) -> None:
    await lock_captain(context.session, captain_id)
    if captain_id == order.customer_id or not await is_captain_available(context.session, captain_id):
        raise CaptainUnavailableError(f"Captain {captain_id} must be approved, online, free, and not the customer")
