from uuid import UUID

from sqlmodel import select

from sabat.accounts.models import User
from sabat.admin import messages
from sabat.admin.approval import apply_decision
from sabat.admin.audit import AdminContext, record_action
from sabat.admin.models import AuditAction
from sabat.admin.schemas import AdminCaptain, ApprovalDecision, ApprovalFilter, AuditEntryOut
from sabat.admin.users import fetch_users
from sabat.captains.models import Captain
from sabat.captains.service import lock_captain
from sabat.core.events import Topic, publish_event
from sabat.core.pagination import Page, fetch_newest_first
from sabat.core.types import ApprovalStatus
from sabat.dispatch.availability import end_shift, find_active_order
from sabat.fulfillment.disputes import open_dispute
from sabat.notifications.service import notify_users
from sabat.orders.assignment import unassign_captain
from sabat.orders.enums import DisputeReason
from sabat.orders.service import lock_order
from sabat.orders.transitions import has_captain_taken_goods


async def list_captains(context: AdminContext, params: ApprovalFilter) -> Page[AdminCaptain]:
    statement = select(Captain).filter_by(**params.model_dump(include={"status"}, exclude_none=True))
    captains, next_cursor = await fetch_newest_first(context.session, Captain, statement, params)
    users = await fetch_users(context.session, (captain.id for captain in captains))
    items = [AdminCaptain.model_validate(dict(captain) | {"user": users[captain.id]}) for captain in captains]
    return Page(items=items, next_cursor=next_cursor)


async def review_captain(context: AdminContext, captain_id: UUID, decision: ApprovalDecision) -> AuditEntryOut:
    session = context.session
    is_suspension = decision.status is ApprovalStatus.SUSPENDED
    order_id = await end_active_job(context, captain_id) if is_suspension else None
    captain = await lock_captain(session, captain_id)
    if is_suspension:
        await end_shift(session, captain)
    apply_decision(captain, await session.get_one(User, captain_id), decision)

    message = messages.CAPTAIN_DECISIONS[decision.status].format(reason=decision.reason)
    await notify_users(session, [captain_id], message, context.now)
    await publish_event(session, [captain_id], Topic.ACCOUNT)
    return record_action(
        context, AuditAction.REVIEW_CAPTAIN, captain_id, decision.reason, status=decision.status, order_id=order_id
    )


async def end_active_job(context: AdminContext, captain_id: UUID) -> UUID | None:
    """Return the job to dispatch, or open a dispute if the captain has the goods. Return the order's id."""
    session = context.session
    active_order = await find_active_order(session, captain_id)
    if active_order is None:
        return None
    order = await lock_order(session, active_order.id)
    if not order.is_job_active or order.captain_id != captain_id:
        return None
    if has_captain_taken_goods(order):
        await open_dispute(session, order, context.actor, DisputeReason.OTHER, "", context.now)
    else:
        await unassign_captain(session, order, context.actor, context.now)
    return order.id
