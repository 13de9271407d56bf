from uuid import UUID

from fastapi import APIRouter, status

from sabat.accounts.dependencies import CurrentUser
from sabat.pharmacy import medicines
from sabat.pharmacy.schemas import ChronicMedicineInput, ChronicMedicineOut
from sabat.runtime import Now, Session

router = APIRouter(prefix="/me/medicines")


@router.get("")
async def list_chronic_medicines(user: CurrentUser, session: Session, now: Now) -> list[ChronicMedicineOut]:
    return await medicines.list_medicines(session, user.id, now)


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
async def add_chronic_medicine(body: ChronicMedicineInput, user: CurrentUser, session: Session, now: Now) -> None:
    await medicines.add_medicine(session, user.id, body, now)


@router.put("/{medicine_id}", status_code=status.HTTP_204_NO_CONTENT)
async def update_chronic_medicine(
    medicine_id: UUID, body: ChronicMedicineInput, user: CurrentUser, session: Session, now: Now
) -> None:
    medicine = await medicines.get_own_medicine(session, user.id, medicine_id)
    await medicines.update_medicine(session, medicine, body, now)


@router.delete("/{medicine_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_chronic_medicine(medicine_id: UUID, user: CurrentUser, session: Session) -> None:
    await medicines.delete_medicine(session, await medicines.get_own_medicine(session, user.id, medicine_id))
