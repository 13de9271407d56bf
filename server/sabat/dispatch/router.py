from uuid import UUID

from fastapi import APIRouter, status

from sabat.accounts.dependencies import AccessToken
from sabat.captains.dependencies import CurrentCaptain
from sabat.core.events import Topic
from sabat.dispatch import availability, offers, positions
from sabat.dispatch.schemas import CaptainPosition, PositionAcknowledgement
from sabat.runtime import Now, Session

router = APIRouter(prefix="/captain", tags=[Topic.CAPTAIN])


@router.post("/online", status_code=status.HTTP_204_NO_CONTENT)
async def go_online(body: CaptainPosition, captain: CurrentCaptain, session: Session, now: Now) -> None:
    await availability.start_shift(session, captain, body, now)


@router.post("/offline", status_code=status.HTTP_204_NO_CONTENT)
async def go_offline(captain: CurrentCaptain, session: Session) -> None:
    await availability.end_shift(session, captain)


@router.post("/location")
async def send_captain_location(
    body: CaptainPosition, claims: AccessToken, session: Session, now: Now
) -> PositionAcknowledgement:
    return await positions.receive_position(session, claims.login_id, body, now)


@router.post("/offers/{offer_id}/skip", status_code=status.HTTP_204_NO_CONTENT)
async def skip_job_offer(offer_id: UUID, captain: CurrentCaptain, session: Session) -> None:
    await offers.skip_offer(session, await offers.get_own_offer(session, offer_id, captain.id))
