from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.records import CaptainsFile, load_data_file
from dev.demo.users import build_demo_user, get_demo_user_id
from sabat.captains.models import Captain, Vehicle
from sabat.core.types import ApprovalStatus

SIMULATED_CAPTAINS = load_data_file("captains.toml", CaptainsFile).captains


async def seed_captains(session: AsyncSession, now: datetime) -> None:
    """Create the captain of the demo sign-in and the simulator's captains, all offline and without a position."""
    captains = [
        Captain(
            id=get_demo_user_id("captain"),
            vehicle=Vehicle.MOTORCYCLE,
            plate="س ب ت 100",
            status=ApprovalStatus.APPROVED,
            created_at=now,
        )
    ]
    for number, record in enumerate(SIMULATED_CAPTAINS, start=1):
        user = build_demo_user(record.phone, f"Demo Captain {number}", now)
        session.add(user)
        captains.append(
            Captain(
                id=user.id,
                vehicle=record.vehicle,
                plate=record.plate,
                status=ApprovalStatus.APPROVED,
                rating_avg=record.rating.average,
                rating_count=record.rating.rating_count,
                created_at=now,
            )
        )
    await session.flush()
    session.add_all(captains)
