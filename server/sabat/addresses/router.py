from fastapi import APIRouter

from sabat.accounts.dependencies import CurrentUser
from sabat.addresses import service
from sabat.addresses.schemas import AddressOut
from sabat.core.events import Topic
from sabat.runtime import Session

router = APIRouter(prefix="/addresses", tags=[Topic.ADDRESSES])


@router.get("")
async def list_addresses(user: CurrentUser, session: Session) -> list[AddressOut]:
    return [AddressOut.model_validate(address) for address in await service.list_addresses(session, user.id)]
