import pytest

from dev.demo.seed import seed_demo_data


@pytest.fixture
async def demo_data(runtime):
    await seed_demo_data(runtime)
