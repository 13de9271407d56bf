"""Live updates. An event names what changed; the app refetches the endpoints that carry its topic as a tag."""

from collections.abc import Iterable
from enum import StrEnum, auto
from itertools import batched
from uuid import UUID

from sqlalchemy import String, bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.types import Schema

EVENT_CHANNEL = "sabat_events"
# A NOTIFY payload holds 8,000 bytes, which is about 200 user ids.
RECIPIENT_BATCH_SIZE = 100
NOTIFY_STATEMENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("payload", type_=String)))


class Topic(StrEnum):
    """The OpenAPI tags."""

    ACCOUNT = auto()
    ADDRESSES = auto()
    ADMIN = auto()
    AUTH = auto()
    BOOKINGS = auto()
    CAPTAIN = auto()
    CATALOG = auto()
    CHECKOUT = auto()
    EARNINGS = auto()
    GEO = auto()
    HEALTH = auto()
    LISTINGS = auto()
    MEDIA = auto()
    MEDICINES = auto()
    MODERATION = auto()
    NOTIFICATIONS = auto()
    ORDERS = auto()
    PAYMENTS = auto()
    POINTS = auto()
    PRESCRIPTIONS = auto()
    RATINGS = auto()
    SEARCH = auto()
    TRACKING = auto()
    VENDORS = auto()
    WALLET = auto()


class Event(Schema):
    topics: list[Topic]
    id: UUID | None


class AddressedEvent(Schema):
    user_ids: set[UUID]
    event: Event


async def publish_event(
    session: AsyncSession, user_ids: Iterable[UUID], *topics: Topic, record_id: UUID | None = None
) -> None:
    """Send an event to the users' open WebSockets, in every API process, when the transaction commits."""
    for batch in batched(user_ids, RECIPIENT_BATCH_SIZE):
        payload = AddressedEvent(user_ids=set(batch), event=Event(topics=list(topics), id=record_id))
        await session.exec(NOTIFY_STATEMENT, params={"payload": payload.model_dump_json()})
