from dev.demo.seed import seed_demo_data
from sabat.ledger.models import LedgerEntry


async def test_second_seed_posts_no_ledger_entries(runtime, factory):
    await seed_demo_data(runtime)

    await seed_demo_data(runtime)

    assert len(await factory.fetch_all(LedgerEntry)) == 2
