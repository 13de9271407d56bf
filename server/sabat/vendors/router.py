from fastapi import APIRouter

from sabat.core.events import Topic

router = APIRouter(tags=[Topic.VENDORS])
