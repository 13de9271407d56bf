"""Offers each waiting order to the nearest eligible captain."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import cos, hypot, radians
from uuid import UUID

from sqlmodel import col, exists, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import MAX_POSITION_AGE, Captain, CaptainLocation
from sabat.core.coordinates import calculate_straight_distance_km
from sabat.core.events import Topic, publish_event
from sabat.core.money import ZERO
from sabat.dispatch.cash_limit import exceeds_cash_limit
from sabat.dispatch.models import JobOffer, JobOfferStatus
from sabat.dispatch.offers import IS_CAPTAIN_AVAILABLE, IS_PENDING, close_stale_offers
from sabat.integrations.road_router import RoadRouter
from sabat.ledger.models import AccountKind, LedgerAccount
from sabat.orders.models import Order

OFFER_DURATION = timedelta(seconds=30)
REPEAT_OFFER_DELAY = timedelta(minutes=2)
MAX_APPROACH_DISTANCE_KM = 10
DISPATCH_LOCK_KEY = 2


@dataclass(frozen=True, slots=True, eq=False)
class Candidate:
    captain_id: UUID
    lat: float
    lng: float
    is_over_cash_limit: bool


async def dispatch_orders(session: AsyncSession, road_router: RoadRouter, now: datetime) -> None:
    """Run one round, in one worker at a time. Orders are not locked: acceptance checks both sides again."""
    await session.exec(select(func.pg_advisory_xact_lock(DISPATCH_LOCK_KEY)))
    await close_stale_offers(session, now)
    orders = await list_waiting_orders(session, now)
    if not orders:
        return
    candidates = await list_candidates(session, now)
    excluded_ids = await list_excluded_captain_ids(session, orders, now)

    offers = []
    for order in orders:
        if candidate := find_nearest_candidate(order, candidates, excluded_ids[order.id] | {order.customer_id}):
            candidates.remove(candidate)
            offers.append(build_offer(order, candidate, road_router, now))
    session.add_all(offers)
    await session.flush()
    await publish_event(session, [offer.captain_id for offer in offers], Topic.CAPTAIN)


async def list_waiting_orders(session: AsyncSession, now: datetime) -> Sequence[Order]:
    """Return the orders that need an offer, longest wait first."""
    has_offer = exists().where(col(JobOffer.order_id) == Order.id, IS_PENDING)
    # The `closed_at` condition selects the partial index of open orders.
    statement = select(Order).where(col(Order.closed_at).is_(None), col(Order.dispatch_at) <= now, ~has_offer)
    return (await session.exec(statement.order_by(col(Order.dispatch_at), col(Order.number)))).all()


async def list_candidates(session: AsyncSession, now: datetime) -> list[Candidate]:
    balance = select(col(LedgerAccount.balance)).where(
        LedgerAccount.kind == AccountKind.CAPTAIN, LedgerAccount.owner_id == Captain.id
    )
    has_offer = exists().where(col(JobOffer.captain_id) == Captain.id, IS_PENDING)
    statement = (
        select(Captain.id, CaptainLocation.lat, CaptainLocation.lng, balance.scalar_subquery())
        .join(CaptainLocation)
        .where(IS_CAPTAIN_AVAILABLE, ~has_offer, CaptainLocation.updated_at > now - MAX_POSITION_AGE)
    )
    return [
        Candidate(captain_id, lat, lng, exceeds_cash_limit(captain_balance or ZERO))
        for captain_id, lat, lng, captain_balance in await session.exec(statement)
    ]


async def list_excluded_captain_ids(
    session: AsyncSession, orders: Sequence[Order], now: datetime
) -> defaultdict[UUID, set[UUID]]:
    """Map each order to the captains who skipped it, left it after accepting, or let its offer expire recently."""
    statement = select(JobOffer.order_id, JobOffer.captain_id).where(
        col(JobOffer.order_id).in_([order.id for order in orders]),
        or_(
            col(JobOffer.status).in_([JobOfferStatus.SKIPPED, JobOfferStatus.ACCEPTED]),
            (col(JobOffer.status) == JobOfferStatus.EXPIRED) & (col(JobOffer.expires_at) > now - REPEAT_OFFER_DELAY),
        ),
    )
    captain_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for order_id, captain_id in await session.exec(statement):
        captain_ids[order_id].add(captain_id)
    return captain_ids


def find_nearest_candidate(
    order: Order, candidates: Sequence[Candidate], excluded_ids: Collection[UUID]
) -> Candidate | None:
    stop = order.first_stop
    # A flat projection sorts nearby points like the haversine, at a fraction of its cost.
    lat, lng, lng_scale = stop.lat, stop.lng, cos(radians(stop.lat))
    for candidate in sorted(candidates, key=lambda other: hypot(other.lat - lat, (other.lng - lng) * lng_scale)):
        if calculate_straight_distance_km(candidate, stop) > MAX_APPROACH_DISTANCE_KM:
            break
        if candidate.captain_id not in excluded_ids and not (order.cash_due and candidate.is_over_cash_limit):
            return candidate
    return None


def build_offer(order: Order, candidate: Candidate, road_router: RoadRouter, now: datetime) -> JobOffer:
    return JobOffer(
        order_id=order.id,
        captain_id=candidate.captain_id,
        approach_distance_km=float(road_router.measure_distance(candidate, order.first_stop).distance_km),
        created_at=now,
        expires_at=now + OFFER_DURATION,
    )
