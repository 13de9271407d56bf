from fastapi import APIRouter

from sabat.accounts.dependencies import CurrentUser
from sabat.accounts.service import lock_active_user
from sabat.core.events import Topic
from sabat.profile import service
from sabat.profile.schemas import Profile, ProfileUpdate
from sabat.runtime import AppRuntime, Session

router = APIRouter(prefix="/me", tags=[Topic.ACCOUNT])


@router.get("")
async def get_profile(user: CurrentUser, session: Session, runtime: AppRuntime) -> Profile:
    return await service.build_profile(session, user, is_card_payment_available=runtime.card_gateway is not None)


@router.patch("")
async def update_profile(body: ProfileUpdate, user: CurrentUser, session: Session, runtime: AppRuntime) -> Profile:
    await lock_active_user(session, user.id)
    user.sqlmodel_update(body.model_dump(exclude_none=True))
    return await service.build_profile(session, user, is_card_payment_available=runtime.card_gateway is not None)
