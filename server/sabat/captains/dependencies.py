from typing import Annotated

from fastapi import Depends

from sabat.accounts.dependencies import CurrentUser
from sabat.captains.errors import CaptainNotApprovedError
from sabat.captains.models import Captain
from sabat.core.types import ApprovalStatus
from sabat.runtime import Session


async def require_approved_captain(user: CurrentUser, session: Session) -> Captain:
    captain = await session.get(Captain, user.id)
    if captain is None or captain.status is not ApprovalStatus.APPROVED:
        raise CaptainNotApprovedError(f"User {user.id} is not an approved captain")
    return captain


CurrentCaptain = Annotated[Captain, Depends(require_approved_captain)]
