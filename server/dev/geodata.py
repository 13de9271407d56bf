from pathlib import Path

from sabat.runtime import Runtime


async def prepare_geodata(runtime: Runtime, osm_file: Path | None) -> None:
    pass
