import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from sabat.captains.models import Captain
from sabat.core.types import ApprovalStatus
from sabat.dispatch.jobs import run_dispatch_round
from sabat.dispatch.models import JobOffer
from tests.dispatch.support import (
    add_cash_debt,
    answer_offer,
    create_online_captain,
    fetch_offer,
    fetch_state,
    go_online,
    offer_parcel,
    send_position,
)

pytestmark = pytest.mark.anyio


async def test_only_the_nearest_captain_gets_the_offer(marketplace, factory):
    far_captain, near_captain = await create_online_captain(factory, 3), await create_online_captain(factory, 1)
    order_id = await marketplace.place_order(marketplace.build_parcel())

    await factory.advance_clock(seconds=1)

    assert (await fetch_offer(near_captain))["order_id"] == str(order_id)
    assert await fetch_offer(far_captain) is None


@pytest.mark.parametrize(("distance_km", "is_offered"), [(9.9, True), (10.1, False)])
async def test_offers_reach_10_km(marketplace, factory, distance_km, is_offered):
    captain = await create_online_captain(factory, distance_km)
    await marketplace.place_order(marketplace.build_parcel())

    await factory.advance_clock(seconds=1)

    assert (await fetch_offer(captain) is not None) is is_offered


@pytest.mark.parametrize(("age_seconds", "is_offered"), [(119, True), (120, False)])
async def test_position_must_be_under_2_minutes_old(marketplace, factory, age_seconds, is_offered):
    await go_online(marketplace.captain)
    await marketplace.place_order(marketplace.build_parcel())

    await factory.advance_clock(seconds=age_seconds)

    assert (await fetch_offer(marketplace.captain) is not None) is is_offered


@pytest.mark.parametrize("values", [{"is_online": False}, {"status": ApprovalStatus.SUSPENDED}])
async def test_unavailable_captain_gets_no_offer(marketplace, factory, values):
    await go_online(marketplace.captain)
    await factory.update(Captain, marketplace.captain.id, **values)
    await marketplace.place_order(marketplace.build_parcel())

    await factory.advance_clock(seconds=1)

    assert await factory.fetch_all(JobOffer) == []


async def test_captain_with_a_job_gets_no_offer(marketplace, factory):
    await answer_offer(marketplace.captain, await offer_parcel(marketplace), "accept")
    order_id = await marketplace.place_order(marketplace.build_parcel())

    await factory.advance_clock(seconds=1)

    assert await factory.fetch_all(JobOffer, JobOffer.order_id == order_id) == []


async def test_captain_is_not_offered_their_own_order(marketplace, factory):
    marketplace.customer = marketplace.captain

    assert await offer_parcel(marketplace) is None


async def test_vendor_order_is_dispatched_10_minutes_before_it_is_ready(marketplace, factory):
    await marketplace.accept_order(await marketplace.place_order(), preparation_minutes=15)
    await factory.advance_clock(minutes=4, seconds=58)
    await go_online(marketplace.captain)

    await factory.advance_clock(seconds=1)
    early_offer = await fetch_offer(marketplace.captain)
    await factory.advance_clock(seconds=1)

    assert early_offer is None
    assert (await fetch_offer(marketplace.captain))["vendor"]["name_en"] == "Tahrir Market"


async def test_captain_who_goes_online_later_gets_the_waiting_order(marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)
    await factory.advance_clock(minutes=2)

    await go_online(marketplace.captain)
    await factory.advance_clock(seconds=1)

    assert (await fetch_offer(marketplace.captain))["order_id"] == str(order_id)


async def test_expired_offer_moves_to_the_next_captain(marketplace, factory):
    next_captain = await create_online_captain(factory, 2)
    offer = await offer_parcel(marketplace)

    await factory.advance_clock(seconds=30)

    assert await fetch_offer(marketplace.captain) is None
    assert (await fetch_offer(next_captain))["order_id"] == offer["order_id"]


@pytest.mark.parametrize(("delay_seconds", "is_offered"), [(119, False), (120, True)])
async def test_expired_offer_returns_after_2_minutes(marketplace, factory, delay_seconds, is_offered):
    await offer_parcel(marketplace)
    await factory.advance_clock(seconds=30 + 60)
    await send_position(marketplace.captain)

    await factory.advance_clock(seconds=delay_seconds - 60)

    assert (await fetch_offer(marketplace.captain) is not None) is is_offered


async def test_skipped_offer_does_not_return(marketplace, factory):
    await answer_offer(marketplace.captain, await offer_parcel(marketplace), "skip")
    await factory.advance_clock(minutes=5)
    await send_position(marketplace.captain)

    await factory.advance_clock(seconds=1)

    assert await fetch_offer(marketplace.captain) is None


async def test_released_job_goes_to_another_captain(marketplace, factory):
    next_captain = await create_online_captain(factory, 2)
    offer = await offer_parcel(marketplace)
    await answer_offer(marketplace.captain, offer, "accept")

    await marketplace.captain.client.post(f"/captain/jobs/{offer['order_id']}/release")
    await factory.advance_clock(seconds=1)

    assert await fetch_offer(marketplace.captain) is None
    assert (await fetch_offer(next_captain))["order_id"] == offer["order_id"]


async def test_cancellation_frees_the_captain_for_the_next_order(marketplace, factory):
    offer = await offer_parcel(marketplace)
    next_order_id = await marketplace.place_order(marketplace.build_parcel())

    await marketplace.cancel_order(offer["order_id"])
    await factory.advance_clock(seconds=1)

    assert (await fetch_offer(marketplace.captain))["order_id"] == str(next_order_id)


@pytest.mark.parametrize(("debt", "is_over_limit"), [("3000.00", False), ("3000.01", True)])
async def test_cash_jobs_stop_above_the_cash_limit(marketplace, factory, debt, is_over_limit):
    await add_cash_debt(factory, marketplace.captain, debt)

    offer = await offer_parcel(marketplace)

    assert (offer is None) is is_over_limit
    assert (await fetch_state(marketplace.captain))["is_over_cash_limit"] is is_over_limit


async def test_prepaid_jobs_continue_above_the_cash_limit(marketplace, factory):
    await add_cash_debt(factory, marketplace.captain, "5000")
    await factory.credit_wallet(marketplace.customer, "100")

    offer = await offer_parcel(marketplace, payment_method="wallet")

    assert offer["cash_due"] == "0.00"


async def test_concurrent_rounds_make_one_offer_per_order_and_captain(marketplace, factory, runtime):
    for distance_km in range(3):
        await create_online_captain(factory, distance_km)
    for _ in range(5):
        await marketplace.place_order(marketplace.build_parcel())

    await asyncio.gather(*(run_dispatch_round(runtime) for _ in range(4)))

    offers = await factory.fetch_all(JobOffer)
    assert len(offers) == len({offer.order_id for offer in offers}) == len({offer.captain_id for offer in offers}) == 3


@pytest.mark.parametrize("shared_column", ["order_id", "captain_id"])
async def test_database_rejects_a_second_pending_offer(marketplace, factory, shared_column):
    await offer_parcel(marketplace)
    [offer] = await factory.fetch_all(JobOffer)
    other_order_id = await marketplace.place_order(marketplace.build_parcel())
    other_ids = {"order_id": other_order_id, "captain_id": (await factory.create_captain()).id}
    values = offer.model_dump(exclude={"id"}) | other_ids | {shared_column: getattr(offer, shared_column)}

    with pytest.raises(IntegrityError, match="ix_job_offers_pending"):
        await factory.save(JobOffer(**values))
