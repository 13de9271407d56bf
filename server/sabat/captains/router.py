from fastapi import APIRouter

from sabat.accounts.dependencies import CurrentUser
from sabat.captains.applications import submit_application
from sabat.captains.models import Captain
from sabat.captains.schemas import CaptainApplication, CaptainApplicationInput
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic
from sabat.runtime import Now, Session

router = APIRouter(prefix="/captain-application", tags=[Topic.ACCOUNT])


@router.get("")
async def get_captain_application(user: CurrentUser, session: Session) -> CaptainApplication:
    captain = await session.get(Captain, user.id)
    if captain is None:
        raise NotFoundError(f"User {user.id} has not applied as a captain")
    return CaptainApplication.model_validate(captain)


@router.put("")
async def submit_captain_application(
    body: CaptainApplicationInput, user: CurrentUser, session: Session, now: Now
) -> CaptainApplication:
    return CaptainApplication.model_validate(await submit_application(session, user.id, body, now))
