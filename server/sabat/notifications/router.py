from fastapi import APIRouter

from sabat.core.events import Topic
from sabat.notifications import socket_router

router = APIRouter(tags=[Topic.NOTIFICATIONS])
router.include_router(socket_router.router)
