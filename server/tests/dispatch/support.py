from decimal import Decimal

from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import PLATFORM, AccountKey, post_transaction
from tests.support.factory import KM_PER_DEGREE, VENDOR_POINT


def build_point(km_south_of_vendor=0):
    return VENDOR_POINT | {"lat": VENDOR_POINT["lat"] - km_south_of_vendor / KM_PER_DEGREE}


async def go_online(captain, km_south_of_vendor=0):
    (await captain.client.post("/captain/online", json=build_point(km_south_of_vendor))).raise_for_status()


async def create_online_captain(factory, km_south_of_vendor=0):
    captain = await factory.create_captain()
    await go_online(captain, km_south_of_vendor)
    return captain


async def send_position(captain, point=VENDOR_POINT):
    return await captain.client.post("/captain/location", json=point)


async def fetch_state(captain):
    return (await captain.client.get("/captain/state")).raise_for_status().json()


async def fetch_offer(captain):
    return (await fetch_state(captain))["offer"]


async def answer_offer(captain, offer, answer):
    return await captain.client.post(f"/captain/offers/{offer['id']}/{answer}")


async def offer_parcel(marketplace, **order_values):
    """Put the marketplace's captain online, place a parcel, dispatch it and return the offer."""
    await go_online(marketplace.captain)
    await marketplace.place_order(marketplace.build_parcel(), **order_values)
    await marketplace.factory.advance_clock(seconds=1)
    return await fetch_offer(marketplace.captain)


async def add_cash_debt(factory, captain, amount):
    amounts = {AccountKey(AccountKind.CAPTAIN, captain.id): -Decimal(amount), PLATFORM: Decimal(amount)}
    async with factory.runtime.database.begin() as session:
        await post_transaction(session, TransactionKind.ADJUST, amounts, factory.now)
