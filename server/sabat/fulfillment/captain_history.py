from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.dispatch.schemas import JobSummary
from sabat.errands.models import Errand
from sabat.fulfillment.captain_schemas import JobDispute, PastJob
from sabat.orders.models import Dispute, Order


async def list_past_jobs(session: AsyncSession, captain_id: UUID, params: PageParams) -> Page[PastJob]:
    statement = select(Order).where(Order.captain_id == captain_id, ~col(Order.is_job_active))
    orders, next_cursor = await fetch_newest_first(session, Order, statement, params)
    order_ids = [order.id for order in orders]

    disputes = await session.exec(
        select(Dispute).where(col(Dispute.order_id).in_(order_ids)).order_by(col(Dispute.created_at))
    )
    latest_disputes = {dispute.order_id: JobDispute.model_validate(dispute) for dispute in disputes}
    errands = await session.exec(select(Errand).where(col(Errand.order_id).in_(order_ids)))
    receipt_amounts = {errand.order_id: errand.actual_cost_egp for errand in errands}

    items = [
        PastJob(
            **dict(JobSummary.from_order(order)),
            id=order.id,
            number=order.number,
            status=order.status,
            created_at=order.created_at,
            receipt_amount=receipt_amounts.get(order.id),
            dispute=latest_disputes.get(order.id),
        )
        for order in orders
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_receipt_image_id(session: AsyncSession, order_id: UUID, captain_id: UUID) -> UUID:
    statement = select(Errand).join(Order).where(Order.id == order_id, Order.captain_id == captain_id)
    errand = (await session.exec(statement)).first()
    if errand is None or errand.receipt_image_id is None:
        raise NotFoundError(f"The receipt of order {order_id} was not found")
    return errand.receipt_image_id
