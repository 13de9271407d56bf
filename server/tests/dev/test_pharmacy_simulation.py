import pytest

from dev.demo.vendors import SIMULATED_OWNER_PHONE_PREFIX
from dev.simulator.pharmacy import send_pharmacy_offers
from sabat.accounts.models import User
from tests.pharmacy.support import Pharmacy, create_request, fetch_request

pytestmark = pytest.mark.anyio


async def test_only_simulated_pharmacies_answer_and_only_once(marketplace, factory, runtime):
    simulated = await Pharmacy.create(factory)
    await Pharmacy.create(factory)
    await factory.update(User, simulated.staff.id, phone=f"{SIMULATED_OWNER_PHONE_PREFIX}0000")
    await factory.create_product(simulated.vendor)
    image_id = await factory.upload_image(marketplace.customer, "prescription")
    request_id = await create_request(marketplace, medicine_names="", image_ids=[image_id])

    for _ in range(3):
        runtime.clock.advance(seconds=3)
        await send_pharmacy_offers(runtime)

    offers = (await fetch_request(marketplace, request_id))["offers"]
    assert [(offer["pharmacy_id"], offer["total"]) for offer in offers] == [(str(simulated.vendor.id), "100.00")]
