import asyncio
import json
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import asdict
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog_files import service, storage
from sabat.catalog_files.columns import CatalogColumn, normalize_header
from sabat.catalog_files.errors import ColumnMappingError
from sabat.catalog_files.limits import MAX_FILE_BYTES
from sabat.catalog_files.rejections import FIXES, RejectedRow
from sabat.catalog_files.rows import ParsedRows, parse_rows
from sabat.catalog_files.schemas import CatalogFileFormat, CatalogImportReport
from sabat.catalog_files.table import Table, read_table
from sabat.catalog_files.writer import write_catalog
from sabat.core.clock import SystemClock
from sabat.core.command_line import open_command_session
from sabat.core.errors import AppError, NotFoundError
from sabat.core.types import Locale
from sabat.vendors.models import Vendor

app = typer.Typer(help="Check, import and export catalog files.", no_args_is_help=True)

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")]
VendorId = Annotated[UUID, typer.Option("--vendor", help="The vendor's id.")]
Assignments = Annotated[
    list[str] | None,
    typer.Option("--map", metavar="COLUMN=HEADER", help="Read COLUMN from a header or column number. Repeatable."),
]
# `check` prints these for every row, and the other columns only where they have a value.
MAIN_COLUMNS = frozenset({"name_ar", "name_en", "price_egp", "barcode", "section"})


@app.command("check")
def check_file(file: InputFile, assignments: Assignments = None) -> None:
    """Print the valid rows and the errors of FILE as JSON, without a database. Exits with 1 if FILE is unreadable."""
    with exit_on_error(rows=[]):
        parsed = parse_file(file, assignments or [])
    rows = [
        {name: value for name, value in asdict(row).items() if name in MAIN_COLUMNS or value is not None}
        for row in parsed.rows
    ]
    for row in rows:
        del row["row_number"]
    print_json({"rows": rows, "errors": describe_rejections(parsed.rejected_rows)})


@app.command("import")
def import_file(
    file: InputFile,
    vendor_id: VendorId,
    assignments: Assignments = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report without saving.")] = False,
) -> None:
    """Insert or update the valid rows of FILE in one transaction, and print a report as JSON."""

    async def run_import(parsed: ParsedRows) -> CatalogImportReport:
        async with open_vendor_session(vendor_id) as session:
            if dry_run:
                return (await service.plan_import(session, vendor_id, parsed)).build_report()
            return await service.import_rows(session, vendor_id, parsed, SystemClock().now())

    with exit_on_error():
        report = asyncio.run(run_import(parse_file(file, assignments or [])))
    counts = report.model_dump(exclude={"sample_changes", "rejected_rows"})
    print_json(counts | {"errors": describe_rejections(report.rejected_rows)})


@app.command("export")
def export_file(
    file: Annotated[Path, typer.Argument(dir_okay=False, help="A new .xlsx or .csv file.")],
    vendor_id: VendorId,
    locale: Annotated[Locale, typer.Option(help="The language of the headers.")] = Locale.AR,
) -> None:
    """Write the vendor's catalog to FILE."""
    extension = file.suffix.lower().removeprefix(".")
    if extension not in CatalogFileFormat or file.exists() or not file.parent.is_dir():
        raise typer.BadParameter(f"FILE must be a new .xlsx or .csv file in an existing directory, got {file}")

    async def run_export() -> bytes:
        async with open_vendor_session(vendor_id) as session:
            return write_catalog(await storage.list_products(session, vendor_id), CatalogFileFormat(extension), locale)

    with exit_on_error():
        file.write_bytes(asyncio.run(run_export()))


def parse_file(path: Path, assignments: list[str]) -> ParsedRows:
    with path.open("rb") as file:
        table = read_table(file.read(MAX_FILE_BYTES + 1))
    mapping = build_mapping(table, assignments)
    if table.sheet_name:
        typer.echo(f"Reading only the sheet {table.sheet_name!r}", err=True)
    pairs = zip(table.headers, mapping, strict=True)
    if ignored_headers := [header for header, column in pairs if header and column is CatalogColumn.IGNORED]:
        typer.echo(f"Ignoring the columns {ignored_headers}; use --map COLUMN=HEADER to read one", err=True)
    return parse_rows(table, mapping)


def build_mapping(table: Table, assignments: list[str]) -> list[CatalogColumn]:
    mapping = table.detect_mapping()
    for assignment in assignments:
        name, _, header = assignment.partition("=")
        indexes = [
            index
            for index, file_header in enumerate(table.headers)
            if header == str(index + 1) or normalize_header(header) == normalize_header(file_header)
        ]
        if name not in CatalogColumn or len(indexes) != 1:
            raise ColumnMappingError(
                f"--map needs a COLUMN from {', '.join(CatalogColumn)} and one HEADER from {table.headers}, "
                f"got {assignment!r}"
            )
        mapping = [CatalogColumn.IGNORED if column == name else column for column in mapping]
        mapping[indexes[0]] = CatalogColumn(name)
    return mapping


@asynccontextmanager
async def open_vendor_session(vendor_id: UUID) -> AsyncIterator[AsyncSession]:
    async with open_command_session() as session:
        if await session.get(Vendor, vendor_id) is None:
            raise NotFoundError(f"Vendor {vendor_id} not found")
        yield session


@contextmanager
def exit_on_error(**other_output: Any) -> Iterator[None]:
    try:
        yield
    except AppError as error:
        print_json(other_output | {"errors": [{"reason": error.code, "message": error.message}]})
        raise typer.Exit(1) from error


def describe_rejections(rejected_rows: list[RejectedRow]) -> list[dict[str, Any]]:
    return [row.model_dump(exclude_none=True) | {"message": FIXES[row.reason]} for row in rejected_rows]


def print_json(value: dict[str, Any]) -> None:
    typer.echo(json.dumps(value, ensure_ascii=False, indent=2, default=str))
