from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.runtime import Runtime


async def seed_bookings(session: AsyncSession, runtime: Runtime) -> None:
    pass
