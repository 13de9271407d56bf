from fastapi import APIRouter

from dev.card_gateway import FakeCardGateway


def create_card_page_router(gateway: FakeCardGateway) -> APIRouter:
    return APIRouter(prefix="/dev/card-payments")
