import json
from decimal import Decimal

import pytest
from anyio import create_task_group, to_thread
from typer.testing import CliRunner

from sabat.catalog.models import Product, SaleUnit, Section
from sabat.cli import app as cli_app
from sabat.vendors.models import Vendor, VendorCategory

ROUTES = [("POST", "import/preview"), ("POST", "import"), ("GET", "export"), ("GET", "template")]


@pytest.fixture
async def owner(factory):
    return await factory.create_user()


@pytest.fixture
async def vendor(factory, owner):
    return await factory.create_vendor(owner)


@pytest.fixture
def catalog_url(vendor):
    return f"/staff/vendors/{vendor.id}/catalog"


@pytest.fixture
def upload_file(owner, catalog_url):
    async def post_file(content, route="import", mapping=()):
        file = content.encode() if isinstance(content, str) else content
        response = await owner.client.post(f"{catalog_url}/{route}", files={"file": file}, data={"mapping": mapping})
        return response.json()

    return post_file


def get_counts(report):
    return report["created_count"], report["updated_count"], report["unchanged_count"], len(report["rejected_rows"])


@pytest.mark.parametrize(("method", "route"), ROUTES)
async def test_anonymous_request_returns_401(client, catalog_url, method, route):
    assert (await client.request(method, f"{catalog_url}/{route}")).status_code == 401


@pytest.mark.parametrize(("method", "route"), ROUTES)
async def test_other_user_gets_404(factory, catalog_url, method, route):
    other_user = await factory.create_user()

    assert (await other_user.client.request(method, f"{catalog_url}/{route}")).status_code == 404


async def test_import_inserts_products_with_their_sections(factory, upload_file):
    await upload_file("name_ar,name_en,price,barcode,section,unit\nالأرز,Rice,38.5,6221000003295,بقالة,كيلو\n")

    [product], [section] = await factory.fetch_all(Product), await factory.fetch_all(Section)
    assert (product.price_egp, product.barcode, product.sale_unit) == (Decimal("38.50"), "06221000003295", SaleUnit.KG)
    assert (product.search_text, product.in_stock, product.options) == ("ارز rice", True, [])
    assert (section.id, section.name_ar) == (product.section_id, "بقالة")


async def test_preview_reports_without_saving(factory, vendor, upload_file):
    await factory.create_product(vendor, name_en="Rice")

    preview = await upload_file("name,price,section\nRice,110,Grains\nTea,5,Drinks\nSalt,,\n", "import/preview")

    assert get_counts(preview["report"]) == (1, 1, 0, 1)
    assert [product.price_egp for product in await factory.fetch_all(Product)] == [100]
    assert len(await factory.fetch_all(Section)) == 1


async def test_preview_of_unknown_headers_asks_for_a_mapping(upload_file):
    preview = await upload_file("Title,Cost\nTea,5\n", "import/preview")

    assert preview["report"] is None
    assert preview["columns"][0] == {"header": "Title", "samples": ["Tea"], "column": "ignored"}


async def test_import_follows_the_mapping(factory, upload_file):
    await upload_file("Title,Price,Retail\nTea,4,5\n", mapping=["name_en", "ignored", "price_egp"])

    assert [(product.name_en, product.price_egp) for product in await factory.fetch_all(Product)] == [("Tea", 5)]


async def test_update_changes_only_the_filled_cells(factory, vendor, upload_file):
    product = await factory.create_product(vendor, barcode="06221000003295", in_stock=False, description_en="White")

    await upload_file("barcode,price,name_en\n6221000003295,110,\n")

    updated = await factory.fetch(Product, product.id)
    assert updated.model_dump() == product.model_dump() | {"price_egp": 110}


async def test_each_row_updates_its_own_product(factory, vendor, upload_file):
    for name in ("Rice", "Tea", "Salt", "Oil"):
        await factory.create_product(vendor, name_en=name)

    await upload_file("name,price,in stock\nRice,1,\nTea,2,no\nSalt,3,\n")

    products = {product.name_en: (product.price_egp, product.in_stock) for product in await factory.fetch_all(Product)}
    assert products == {"Rice": (1, True), "Tea": (2, False), "Salt": (3, True), "Oil": (100, True)}


async def test_row_matches_a_name_spelled_differently(factory, vendor, upload_file):
    product = await factory.create_product(vendor, name_ar="أرز مصري")

    await upload_file("name_ar,name_en,price\nارز  مصرى,Short grain,110\n")

    assert (await factory.fetch(Product, product.id)).search_text == "ارز مصري short grain"


async def test_same_name_with_another_barcode_is_a_new_product(factory, vendor, upload_file):
    await factory.create_product(vendor, barcode="06221000003295")

    assert get_counts(await upload_file("name,price,barcode\nRice,50,6221000000010\n")) == (1, 0, 0, 0)


async def test_name_of_two_products_is_reported(factory, vendor, upload_file):
    await factory.create_product(vendor)
    await factory.create_product(vendor)

    report = await upload_file("name,price\nRice,50\n")

    assert [row["reason"] for row in report["rejected_rows"]] == ["ambiguous_name"]


async def test_import_leaves_other_vendors_alone(factory, upload_file):
    product = await factory.create_product(await factory.create_vendor(), barcode="06221000003295")

    await upload_file("name,price,barcode\nRice,50,6221000003295\n")

    assert (await factory.fetch(Product, product.id)).price_egp == 100


async def test_concurrent_imports_insert_once(factory, upload_file):
    async with create_task_group() as tasks:
        for _ in range(3):
            tasks.start_soon(upload_file, "name,price\nTea,5\n")

    assert len(await factory.fetch_all(Product)) == 1


@pytest.mark.parametrize("language", ["ar", "en"])
@pytest.mark.parametrize("file_format", ["xlsx", "csv"])
async def test_export_imports_without_changes(factory, owner, vendor, catalog_url, upload_file, file_format, language):
    await factory.create_product(vendor, "12.25", barcode="00000096385074", sale_unit=SaleUnit.QUARTER_KG)
    await factory.create_product(vendor, name_ar="=1  +1", name_en="'+2", description_ar='سطر\n"تاني"; 007')
    await factory.create_product(vendor, name_en="", in_stock=False, requires_prescription=True)
    await factory.create_product(vendor, name_en="")

    export = await owner.client.get(
        f"{catalog_url}/export", params={"format": file_format}, headers={"Accept-Language": language}
    )

    assert get_counts(await upload_file(export.content)) == (0, 0, 4, 0)


async def test_csv_export_escapes_formulas(factory, owner, vendor, catalog_url):
    await factory.create_product(vendor, name_ar="=1+1", name_en="@SUM(A1)")

    export = await owner.client.get(f"{catalog_url}/export", params={"format": "csv"})

    assert export.text.splitlines()[1].startswith('"\'=1+1","\'@SUM(A1)"')


async def test_filled_template_imports(owner, catalog_url, upload_file):
    template = await owner.client.get(f"{catalog_url}/template", params={"format": "csv"})

    assert get_counts(await upload_file(template.content + "شاي,Tea,5\r\n".encode())) == (1, 0, 0, 0)


async def test_file_over_20_megabytes_returns_413(upload_file):
    assert (await upload_file(b"x" * (20 * 1024 * 1024 + 1)))["code"] == "payload_too_large"


async def test_commands_copy_a_catalog_to_another_vendor(factory, vendor, database_url, tmp_path):
    await factory.create_product(vendor)
    other_vendor = await factory.create_vendor()
    runner, path = CliRunner(env={"DATABASE_URL": database_url}), str(tmp_path / "catalog.xlsx")

    await to_thread.run_sync(runner.invoke, cli_app, ["catalog", "export", path, "--vendor", str(vendor.id)])
    arguments = ["catalog", "import", path, "--vendor", str(other_vendor.id)]
    result = await to_thread.run_sync(runner.invoke, cli_app, arguments)

    assert json.loads(result.stdout)["created_count"] == 1
    assert len(await factory.fetch_all(Product, Product.vendor_id == other_vendor.id)) == 1


async def test_vendor_without_a_catalog_cannot_import(factory, vendor, upload_file):
    await factory.update(Vendor, vendor.id, category=VendorCategory.MEDICAL)

    assert (await upload_file("name,price\nTea,5\n"))["code"] == "forbidden"


async def test_vendor_without_a_catalog_cannot_preview(factory, vendor, upload_file):
    await factory.update(Vendor, vendor.id, category=VendorCategory.MEDICAL)

    assert (await upload_file("name,price\nTea,5\n", "import/preview"))["code"] == "forbidden"


@pytest.mark.parametrize(
    ("category", "expected_reasons"),
    [(VendorCategory.PHARMACY, []), (VendorCategory.GROCERY, ["prescription_not_allowed"])],
)
async def test_only_a_pharmacy_imports_a_prescription_product(factory, vendor, upload_file, category, expected_reasons):
    await factory.update(Vendor, vendor.id, category=category)

    report = await upload_file("name,price,prescription\nConcor,60,yes\nTea,5,no\n")

    assert [row["reason"] for row in report["rejected_rows"]] == expected_reasons
