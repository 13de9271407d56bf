"""The customer's list of orders."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.pagination import Page, fetch_newest_first
from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from sabat.orders.transitions import get_status_path
from sabat.tracking.schemas import CustomerOrderParams, CustomerOrderSummary, TimelineStep
from sabat.tracking.stages import get_stage


async def list_orders(
    session: AsyncSession, customer_id: UUID, params: CustomerOrderParams
) -> Page[CustomerOrderSummary]:
    statement = select(Order).where(Order.customer_id == customer_id)
    if params.is_active is not None:
        statement = statement.where(col(Order.closed_at).is_(None) == params.is_active)
    orders, next_cursor = await fetch_newest_first(session, Order, statement, params)
    items = [CustomerOrderSummary.model_validate(collect_summary_values(order)) for order in orders]
    return Page(items=items, next_cursor=next_cursor)


def collect_summary_values(order: Order) -> dict[str, object]:
    """Return every column too; a response schema keeps only the fields that it declares."""
    return dict(order) | {"stage": get_stage(order), "timeline": build_timeline(order)}


def build_timeline(order: Order) -> list[TimelineStep]:
    """An open order lists its whole path. A closed one lists the steps that it reached."""
    reached_times = {OrderStatus.PLACED: order.created_at}
    for transition in order.transitions:
        if transition.status is OrderStatus.PLACED:
            # A parcel or an errand starts again when its captain leaves.
            reached_times = {OrderStatus.PLACED: order.created_at}
        else:
            reached_times[transition.status] = transition.created_at
    statuses = reached_times if order.closed_at else get_status_path(order)
    return [TimelineStep(status=status, reached_at=reached_times.get(status)) for status in statuses]
