from dev.demo.bookings import seed_bookings
from dev.demo.captains import seed_captains
from dev.demo.listings import seed_listings
from dev.demo.users import add_customer_address, credit_customer_wallet, get_demo_user_id, seed_sign_in_users
from dev.demo.vendors import seed_vendors
from sabat.accounts.models import User
from sabat.runtime import Runtime


async def seed_demo_data(runtime: Runtime) -> None:
    """Insert the demo data in one transaction, unless the database already has it."""
    now = runtime.clock.now()
    async with runtime.database.begin() as session:
        if await session.get(User, get_demo_user_id("customer")):
            return
        await seed_sign_in_users(session, now)
        add_customer_address(session, now)
        await credit_customer_wallet(session, now)
        await seed_captains(session, now)
        await seed_vendors(session, now)
        await seed_bookings(session, runtime)
        await seed_listings(session, runtime)
