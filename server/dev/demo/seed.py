from sabat.runtime import Runtime


async def seed_demo_data(runtime: Runtime) -> None:
    pass
