from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import DEMO_SIGN_INS
from dev.demo.identifiers import build_demo_id
from sabat.accounts.models import User
from sabat.addresses.models import Address
from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import PLATFORM, AccountKey, post_transaction

CUSTOMER_WALLET_BALANCE = Decimal("250.00")


def get_demo_user_id(role: str) -> UUID:
    return build_demo_id("users", DEMO_SIGN_INS[role])


def build_demo_user(phone: str, name: str, now: datetime) -> User:
    return User(id=build_demo_id("users", phone), phone=phone, name=name, created_at=now)


async def seed_sign_in_users(session: AsyncSession, now: datetime) -> None:
    users = {role: build_demo_user(phone, f"Demo {role.title()}", now) for role, phone in DEMO_SIGN_INS.items()}
    users["admin"].is_admin = True
    session.add_all(users.values())
    await session.flush()


def add_customer_address(session: AsyncSession, now: datetime) -> None:
    address = Address(
        id=build_demo_id("addresses", "home"),
        user_id=get_demo_user_id("customer"),
        label="Home",
        lat=30.0609,
        lng=31.2197,
        text="شارع 26 يوليو، الزمالك",
        district_ar="الزمالك",
        district_en="Zamalek",
        building="12",
        floor="3",
        apt="7",
        created_at=now,
    )
    session.add(address)


async def credit_customer_wallet(session: AsyncSession, now: datetime) -> None:
    wallet = AccountKey(AccountKind.WALLET, get_demo_user_id("customer"))
    amounts = {wallet: CUSTOMER_WALLET_BALANCE, PLATFORM: -CUSTOMER_WALLET_BALANCE}
    await post_transaction(session, TransactionKind.ADJUST, amounts, now)
