from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.addresses.models import Address
from sabat.core.errors import NotFoundError


async def list_addresses(session: AsyncSession, user_id: UUID) -> Sequence[Address]:
    statement = select(Address).where(Address.user_id == user_id).order_by(col(Address.created_at), col(Address.id))
    return (await session.exec(statement)).all()


async def get_own_address(session: AsyncSession, user_id: UUID, address_id: UUID) -> Address:
    address = await session.get(Address, address_id)
    if address is None or address.user_id != user_id:
        raise NotFoundError(f"Address {address_id} not found")
    return address
