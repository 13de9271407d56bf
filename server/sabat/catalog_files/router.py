from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated, Any

from anyio import to_thread
from fastapi import APIRouter, Depends, Form, Query, Response, UploadFile

from sabat.accounts.dependencies import CurrentUser, RequestLocale
from sabat.catalog_files import service, storage
from sabat.catalog_files.columns import CatalogColumn
from sabat.catalog_files.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES
from sabat.catalog_files.matching import StoredProduct
from sabat.catalog_files.schemas import CatalogFileFormat, CatalogImportPreview, CatalogImportReport
from sabat.catalog_files.writer import write_catalog
from sabat.core.events import Topic
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.core.types import Locale
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor, require_approved_vendor
from sabat.vendors.settings import publish_staff_event

UPLOAD_LIMIT = RateLimit("catalog_upload", 120, timedelta(hours=1))
EXPORT_LIMIT = RateLimit("catalog_export", 60, timedelta(hours=1))
MEDIA_TYPES = {
    CatalogFileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    CatalogFileFormat.CSV: "text/csv",
}
DOWNLOAD_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
}

ColumnMapping = Annotated[
    list[CatalogColumn],
    Form(default_factory=list, max_length=MAX_COLUMN_COUNT, description="One entry per file column. Omit to detect."),
]
FileFormat = Annotated[CatalogFileFormat, Query(alias="format")]


async def limit_uploads(user: CurrentUser, session: Session, now: Now) -> None:
    await consume_rate_limit(session, UPLOAD_LIMIT, user.id, now)
    # A rejected file counts too, and parsing holds no connection.
    await session.commit()


async def limit_exports(user: CurrentUser, session: Session, now: Now) -> None:
    await consume_rate_limit(session, EXPORT_LIMIT, user.id, now)


router = APIRouter(
    prefix="/staff/vendors/{vendor_id}/catalog",
    tags=[Topic.CATALOG],
    dependencies=[Depends(require_approved_vendor)],
)


@router.post("/import/preview", max_body_size=MAX_FILE_BYTES, dependencies=[Depends(limit_uploads)])
async def preview_catalog_import(
    file: UploadFile, mapping: ColumnMapping, vendor: StaffVendor, session: Session
) -> CatalogImportPreview:
    return await service.preview_import(session, vendor.id, await file.read(), mapping)


@router.post("/import", max_body_size=MAX_FILE_BYTES, dependencies=[Depends(limit_uploads)])
async def import_catalog(
    file: UploadFile, mapping: ColumnMapping, vendor: StaffVendor, session: Session, now: Now
) -> CatalogImportReport:
    parsed = await service.parse_file(await file.read(), mapping)
    report = await service.import_rows(session, vendor.id, parsed, now)
    await publish_staff_event(session, vendor.id, Topic.CATALOG)
    return report


@router.get("/export", dependencies=[Depends(limit_exports)], **DOWNLOAD_OPTIONS)
async def export_catalog(
    vendor: StaffVendor, session: Session, locale: RequestLocale, file_format: FileFormat = CatalogFileFormat.XLSX
) -> Response:
    products = await storage.list_products(session, vendor.id)
    # Writing the file holds no connection.
    await session.close()
    return await create_file_response("catalog", products, file_format, locale)


@router.get("/template", **DOWNLOAD_OPTIONS)
async def get_catalog_template(locale: RequestLocale, file_format: FileFormat = CatalogFileFormat.XLSX) -> Response:
    return await create_file_response("catalog-template", [], file_format, locale)


async def create_file_response(
    name: str, products: Sequence[StoredProduct], file_format: CatalogFileFormat, locale: Locale
) -> Response:
    content = await to_thread.run_sync(write_catalog, products, file_format, locale)
    headers = {"Content-Disposition": f'attachment; filename="{name}.{file_format}"', "Cache-Control": "no-store"}
    return Response(content, media_type=MEDIA_TYPES[file_format], headers=headers)
