from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser, require_access_token
from sabat.addresses import service, suggestions
from sabat.addresses.schemas import AddressInput, AddressOut, SuggestedDistrictOut
from sabat.core.events import Topic
from sabat.runtime import Now, Session

router = APIRouter(prefix="/addresses", tags=[Topic.ADDRESSES])


@router.get("")
async def list_addresses(user: CurrentUser, session: Session) -> list[AddressOut]:
    return [AddressOut.model_validate(address) for address in await service.list_addresses(session, user.id)]


@router.get("/suggested-districts", dependencies=[Depends(require_access_token)])
async def list_suggested_districts() -> list[SuggestedDistrictOut]:
    return suggestions.list_suggested_districts()


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_address(body: AddressInput, user: CurrentUser, session: Session, now: Now) -> AddressOut:
    return AddressOut.model_validate(await service.create_address(session, user.id, body, now))


@router.put("/{address_id}")
async def update_address(address_id: UUID, body: AddressInput, user: CurrentUser, session: Session) -> AddressOut:
    return AddressOut.model_validate(await service.update_address(session, user.id, address_id, body))


@router.delete("/{address_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_address(address_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.delete_address(session, user.id, address_id)
