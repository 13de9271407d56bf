from fastapi import APIRouter

from sabat.core.events import Topic
from sabat.pharmacy import customer_router, medicine_router, staff_router

router = APIRouter()
router.include_router(customer_router.router, tags=[Topic.PRESCRIPTIONS])
router.include_router(staff_router.router, tags=[Topic.PRESCRIPTIONS])
router.include_router(medicine_router.router, tags=[Topic.MEDICINES])
