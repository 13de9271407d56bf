from sabat.runtime import Runtime


async def run_simulator(runtime: Runtime) -> None:
    pass
