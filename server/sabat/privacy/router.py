from fastapi import APIRouter, status

from sabat.accounts.dependencies import CurrentUser
from sabat.core.events import Topic
from sabat.media.expiry import delete_images_if_expired
from sabat.privacy import checks, service
from sabat.privacy.schemas import DeletionCheck
from sabat.runtime import AppRuntime, Now, Session

router = APIRouter(tags=[Topic.ACCOUNT])


@router.get("/me/deletion-check", tags=[Topic.ORDERS, Topic.EARNINGS])
async def check_account_deletion(user: CurrentUser, session: Session) -> DeletionCheck:
    return await checks.check_deletion(session, user)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(user: CurrentUser, session: Session, runtime: AppRuntime, now: Now) -> None:
    image_ids = await service.delete_account(session, user.id, now)
    # A rollback cannot restore files. If the process stops after the commit, the worker deletes them.
    await session.commit()
    await delete_images_if_expired(runtime, image_ids)
