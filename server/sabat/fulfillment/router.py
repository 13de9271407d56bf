from fastapi import APIRouter

from sabat.core.events import Topic
from sabat.fulfillment import captain_router, customer_router, vendor_read_router, vendor_router

router = APIRouter(tags=[Topic.ORDERS])
router.include_router(customer_router.router)
router.include_router(vendor_read_router.router)
router.include_router(vendor_router.router)
router.include_router(captain_router.router)
