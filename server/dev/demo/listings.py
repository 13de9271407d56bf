from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.runtime import Runtime


async def seed_listings(session: AsyncSession, runtime: Runtime) -> None:
    pass
