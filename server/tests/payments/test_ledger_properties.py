"""Random sequences of money movements, each followed by a check of every ledger invariant."""

import asyncio
from decimal import Decimal
from uuid import uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, invariant, multiple, rule, run_state_machine_as_test
from sqlmodel import col

from sabat.accounts.models import User
from sabat.catalog.models import Product
from sabat.orders.enums import OrderStatus
from sabat.points.models import PointsTransaction
from tests.support.marketplace import Marketplace

INITIAL_POINTS = 1000
STATE_MACHINE_SETTINGS = settings(
    derandomize=True,
    database=None,
    max_examples=20,
    stateful_step_count=25,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


class MoneyMachine(RuleBasedStateMachine):
    """A request may be refused. The test client raises on a server error, which fails the run."""

    orders = Bundle("orders")
    payments = Bundle("payments")

    def __init__(self, factory, loop):
        super().__init__()
        self.factory, self.loop = factory, loop
        self.market = self.run(Marketplace.create(factory))
        self.run(factory.update(User, self.market.customer.id, points=INITIAL_POINTS))
        self.run(factory.update(Product, self.market.product.id, price_egp=Decimal("33.37")))
        self.run(factory.credit_wallet(self.market.customer, 100))

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def post(self, path, **options):
        return self.run(self.market.customer.client.post(path, **options))

    def open_card_page(self, response):
        if response.is_error:
            return multiple()
        payment_id = response.json()["id"]
        return payment_id if self.run(self.market.open_card_page(payment_id)).json().get("url") else multiple()

    @rule(target=payments, amount=st.decimals(10, 500, places=2))
    def top_up(self, amount):
        headers = {"Idempotency-Key": str(uuid4())}
        return self.open_card_page(self.post("/wallet/top-ups", json={"amount": str(amount)}, headers=headers))

    @rule(
        target=orders,
        quantity=st.integers(1, 5),
        points=st.integers(0, 700),
        method=st.sampled_from(["wallet", "card", "cash"]),
        shortfall_method=st.sampled_from(["cash", "card", None]),
    )
    def place_order(self, quantity, points, method, shortfall_method):
        values = {"points": points, "payment_method": method, "shortfall_method": shortfall_method}
        response = self.run(self.market.request_order(self.market.build_cart(quantity), **values))
        return multiple() if response.is_error else response.json()["id"]

    @rule(target=payments, order_id=orders)
    def start_card_payment(self, order_id):
        return self.open_card_page(self.post(f"/orders/{order_id}/card-payment"))

    @rule(payment_id=payments, status=st.sampled_from(["approved", "declined"]))
    def send_gateway_event(self, payment_id, status):
        self.run(self.market.send_card_result(payment_id, status))

    @rule(order_id=orders)
    def switch_to_cash(self, order_id):
        self.post(f"/orders/{order_id}/cash-payment")

    @rule(order_id=orders, to_wallet=st.booleans())
    def cancel_order(self, order_id, to_wallet):
        self.run(self.market.cancel_order(order_id, refund_to_wallet=to_wallet))

    @rule(order_id=orders, quantity=st.integers(0, 4))
    def reduce_line(self, order_id, quantity):
        self.run(self.market.reduce_first_line(order_id, quantity))

    @rule(order_id=orders)
    def deliver_order(self, order_id):
        order = self.run(self.market.fetch_order(order_id))
        if order.status is OrderStatus.PLACED and order.released_at:
            self.run(self.market.deliver_order(order_id))

    @rule(minutes=st.sampled_from([1, 4, 11]), is_gateway_available=st.booleans())
    def advance_clock(self, minutes, is_gateway_available):
        self.factory.runtime.card_gateway.is_available = is_gateway_available
        self.run(self.factory.advance_clock(minutes=minutes))
        self.factory.runtime.card_gateway.is_available = True

    @invariant()
    def check_ledger(self):
        assert self.run(self.factory.find_ledger_violations()) == []

    @invariant()
    def check_points(self):
        customer_id = self.market.customer.id
        history = self.run(self.factory.fetch_all(PointsTransaction, col(PointsTransaction.user_id) == customer_id))
        assert self.run(self.factory.fetch(User, customer_id)).points == INITIAL_POINTS + sum(
            row.delta for row in history
        )

    @invariant()
    def check_gateway_refunds(self):
        charges = self.factory.runtime.card_gateway.charges.values()
        assert all(sum(charge.refunds.values()) <= charge.amount for charge in charges)


async def test_every_sequence_keeps_the_ledger_invariants(factory):
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(
        run_state_machine_as_test, lambda: MoneyMachine(factory, loop), settings=STATE_MACHINE_SETTINGS
    )
