from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.addresses.districts import resolve_district
from sabat.addresses.errors import TooManyAddressesError
from sabat.addresses.models import Address
from sabat.addresses.schemas import AddressInput
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event

MAX_ADDRESS_COUNT = 20


async def list_addresses(session: AsyncSession, user_id: UUID) -> Sequence[Address]:
    statement = select(Address).where(Address.user_id == user_id).order_by(col(Address.created_at), col(Address.id))
    return (await session.exec(statement)).all()


async def get_own_address(session: AsyncSession, user_id: UUID, address_id: UUID) -> Address:
    address = await session.get(Address, address_id)
    if address is None or address.user_id != user_id:
        raise NotFoundError(f"Address {address_id} not found")
    return address


async def create_address(session: AsyncSession, user_id: UUID, body: AddressInput, now: datetime) -> Address:
    """Return an identical saved address if there is one, so that a retried request adds no duplicate."""
    values: dict[str, Any] = body.model_dump() | await resolve_district(session, body)
    await lock_active_user(session, user_id)
    addresses = await list_addresses(session, user_id)
    for address in addresses:
        if address.model_dump(include=set(values)) == values:
            return address
    if len(addresses) >= MAX_ADDRESS_COUNT:
        raise TooManyAddressesError(f"A user can have at most {MAX_ADDRESS_COUNT} addresses", limit=MAX_ADDRESS_COUNT)

    address = Address(user_id=user_id, created_at=now, **values)
    session.add(address)
    await publish_event(session, [user_id], Topic.ADDRESSES)
    return address


async def update_address(session: AsyncSession, user_id: UUID, address_id: UUID, body: AddressInput) -> Address:
    await lock_active_user(session, user_id)
    address = await get_own_address(session, user_id, address_id)
    address.sqlmodel_update(body.model_dump() | await resolve_district(session, body))
    await publish_event(session, [user_id], Topic.ADDRESSES)
    return address


async def delete_address(session: AsyncSession, user_id: UUID, address_id: UUID) -> None:
    await lock_active_user(session, user_id)
    await session.delete(await get_own_address(session, user_id, address_id))
    await publish_event(session, [user_id], Topic.ADDRESSES)
