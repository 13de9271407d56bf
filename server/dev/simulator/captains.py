"""A captain's position is a function of the time since the job's last step, so the simulator keeps no state."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.captains import SIMULATED_CAPTAINS
from dev.demo.identifiers import build_demo_id
from dev.simulator.driving import interpolate_position
from dev.simulator.receipts import draw_receipt
from sabat.captains.models import Captain
from sabat.core.coordinates import Located
from sabat.core.money import round_money
from sabat.core.types import ApprovalStatus
from sabat.dispatch import offers
from sabat.dispatch.availability import find_active_order, start_shift
from sabat.dispatch.positions import announce_position, save_position
from sabat.dispatch.schemas import CaptainPosition
from sabat.errands.receipts import submit_receipt
from sabat.errands.schemas import ReceiptSubmission
from sabat.fulfillment.captain_steps import advance_job
from sabat.fulfillment.deadlines import lock_current_order
from sabat.media.models import ImagePurpose
from sabat.media.service import store_image
from sabat.orders.enums import ActorRole, OrderStatus, OrderType
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import Runtime

APPROACH_DURATION = timedelta(seconds=20)
DELIVERY_DURATION = timedelta(seconds=60)
SHOPPING_STEP_DURATION = timedelta(seconds=8)
SPENT_BUDGET_FRACTION = Decimal("0.9")


async def operate_captains(runtime: Runtime) -> None:
    for record in SIMULATED_CAPTAINS:
        start_point = CaptainPosition.model_validate(record.start_point)
        async with runtime.database.begin() as session:
            captain_id = build_demo_id("users", record.phone)
            await SimulatedCaptain(runtime, session, captain_id, start_point, runtime.clock.now()).take_step()


@dataclass(frozen=True)
class SimulatedCaptain:
    runtime: Runtime
    session: AsyncSession
    id: UUID
    start_point: CaptainPosition
    now: datetime

    @property
    def actor(self) -> Actor:
        return Actor(ActorRole.CAPTAIN, self.id)

    async def take_step(self) -> None:
        captain = await self.session.get_one(Captain, self.id)
        if captain.status is not ApprovalStatus.APPROVED:
            return
        if not captain.is_online:
            await start_shift(self.session, captain, self.start_point, self.now)
        elif order := await find_active_order(self.session, self.id):
            await self.continue_job(await lock_current_order(self.session, order.id, self.now))
        else:
            await self.accept_pending_offer()
            await save_position(self.session, self.id, self.start_point, self.now)

    async def accept_pending_offer(self) -> None:
        if pending_offer := await offers.find_pending_offer(self.session, self.id, self.now):
            offer = await offers.get_own_offer(self.session, pending_offer.id, self.id)
            order = await lock_current_order(self.session, offer.order_id, self.now)
            await offers.accept_offer(self.session, offer, order, self.now)

    async def continue_job(self, order: Order) -> None:
        if not order.is_job_active or order.assigned_at is None:
            return
        # An errand without a store location is bought where the captain waits.
        pickup = order.pickup or self.start_point
        time_in_status = self.now - order.transitions[-1].created_at
        if order.status is OrderStatus.PICKED_UP:
            if await self.drive_leg(order, pickup, order.dropoff, time_in_status / DELIVERY_DURATION):
                await advance_job(self.session, order, OrderStatus.DELIVERED, self.actor, self.now)
        elif await self.drive_leg(order, self.start_point, pickup, (self.now - order.assigned_at) / APPROACH_DURATION):
            if order.type is OrderType.ERRAND and time_in_status >= SHOPPING_STEP_DURATION:
                await self.continue_shopping(order)
            elif order.type is OrderType.PARCEL or (order.vendor_id and order.status is OrderStatus.READY):
                await advance_job(self.session, order, OrderStatus.PICKED_UP, self.actor, self.now)

    async def drive_leg(self, order: Order, origin: Located, destination: Located, progress: float) -> bool:
        """Send the position at `progress` of the route, and return whether the captain has arrived."""
        route = self.runtime.road_router.find_route(origin, destination)
        await save_position(self.session, self.id, interpolate_position(route.points, progress), self.now)
        await announce_position(self.session, order.id, order.customer_id)
        return progress >= 1

    async def continue_shopping(self, order: Order) -> None:
        match order.status:
            case OrderStatus.ACCEPTED:
                await advance_job(self.session, order, OrderStatus.PREPARING, self.actor, self.now)
            case OrderStatus.PREPARING:
                await advance_job(self.session, order, OrderStatus.READY, self.actor, self.now)
            case OrderStatus.READY:
                await submit_receipt(self.session, order, await self.upload_receipt(order), self.actor, self.now)

    async def upload_receipt(self, order: Order) -> ReceiptSubmission:
        amount = round_money(order.subtotal * SPENT_BUDGET_FRACTION)
        media_directory = self.runtime.settings.media_directory
        image = await store_image(media_directory, draw_receipt(amount), self.id, ImagePurpose.RECEIPT, self.now)
        self.session.add(image)
        await self.session.flush()
        return ReceiptSubmission(image_id=image.id, amount=amount)
