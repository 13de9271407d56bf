import io
import json
from decimal import Decimal
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from typer.testing import CliRunner

from sabat.catalog_files import errors
from sabat.catalog_files.table import read_table
from sabat.cli import app
from tests.catalog_files.support import encode_workbook, parse_content

ARABIC_FILE = "الاسم,السعر,الباركود\nأرز مصري,38.5,6221000003295\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(ARABIC_FILE.encode("utf-8-sig"), id="utf-8"),
        pytest.param(ARABIC_FILE.replace(",", "\t").encode("utf-16"), id="utf-16 with tabs"),
        pytest.param(ARABIC_FILE.encode("cp1256"), id="windows-1256"),
        pytest.param("sep=;\r\nName;Price (EGP);EAN\r\nأرز مصري;38,50;6221000003295\r\n", id="semicolons"),
        pytest.param("الصنف,سعر البيع,باركود\nأرز مصري,٣٨٫٥ ج.م,٦٢٢١٠٠٠٠٠٣٢٩٥", id="arabic digits"),
        pytest.param(f"قائمة الأسعار,,\n,,\n\n{ARABIC_FILE},,\n", id="title and empty rows"),
        pytest.param('name,price,barcode\n"أرز\nمصري",３８.５,6221000003295', id="wrapped name and full-width digits"),
        pytest.param("name;price;barcode\nأرز مصري;38,5;6.221.000.003.295", id="grouped barcode"),
        pytest.param(ARABIC_FILE + "الاسم,السعر,الباركود\n", id="repeated header"),
        pytest.param(
            encode_workbook([["ملاحظات"]], [[], ["الاسم", "السعر", "الباركود"], ["أرز مصري", 38.5, 6221000003295]]),
            id="numeric cells on the second sheet",
        ),
    ],
)
def test_saved_variants_give_the_same_row(content):
    parsed = parse_content(content)

    assert [(row.name_ar, row.price_egp, row.barcode) for row in parsed.rows] == [
        ("أرز مصري", Decimal("38.50"), "06221000003295")
    ]
    assert parsed.rejected_rows == []


@pytest.mark.parametrize(
    ("line", "reason", "value"),
    [
        ("Tea,10,6.22E+12", "damaged_barcode", "6.22E+12"),
        ("Tea,10,6220000000000", "damaged_barcode", "6220000000000"),
        ("Tea,10,6221000003296", "invalid_barcode", "6221000003296"),
        ("Tea,1.250,", "ambiguous_price", "1.250"),
        ("Tea,10 15,", "invalid_price", "10 15"),
        ("Tea,0,", "invalid_price", "0"),
        ("Tea,$5,", "invalid_price", "$5"),
        ("Tea,,", "missing_price", ""),
        (",10,", "missing_name", ""),
        ("Tea,10,50,6221000003295", "extra_cells", ""),
        ("Total,500,", "total_row", ""),
        ("??? ????,10,", "damaged_text", "??? ????"),
        ("#REF!,10,", "damaged_text", "#REF!"),
        ("T" * 121 + ",10,", "text_too_long", "T" * 80),
        ("RICE,12,", "duplicate_row", ""),
    ],
)
def test_untrusted_value_is_reported_with_its_row(line, reason, value):
    parsed = parse_content(f"name_en,price_egp,barcode\nRice,10,\n\n{line}\n")

    assert [(row.row_number, row.reason, row.value) for row in parsed.rejected_rows] == [(4, reason, value)]


def test_numeric_upc_regains_its_leading_zero():
    parsed = parse_content(encode_workbook([["name", "price", "barcode"], ["Tea", 5, 36000291452]]))

    assert parsed.rows[0].barcode == "00036000291452"


def test_file_without_headers_keeps_its_first_row():
    table = read_table(b"Tea,5\nRice,10\n")

    assert [row.cells for row in table.rows] == [["Tea", "5"], ["Rice", "10"]]


@pytest.mark.parametrize(
    ("content", "error_class"),
    [
        pytest.param(b"", errors.EmptyCatalogFileError, id="no bytes"),
        pytest.param(b"name,price\n", errors.EmptyCatalogFileError, id="only headers"),
        pytest.param(b'name,price\n"Tea,5\nRice,10\n', errors.MalformedCsvError, id="unclosed quote"),
        pytest.param(b"%PDF-1.7", errors.UnreadableCatalogFileError, id="pdf"),
        pytest.param(encode_workbook([["name"]])[:900], errors.UnreadableCatalogFileError, id="truncated workbook"),
        pytest.param(b"name,price,price\nTea,5,6\n", errors.ColumnMappingError, id="two price columns"),
        pytest.param(b"name,price\n" + b"Tea,5\n" * 50_001, errors.TooManyRowsError, id="50,001 rows"),
        pytest.param(
            encode_workbook({0: ["name"], 1_000_000: [None] * 16_000 + [1]}),
            errors.CatalogFileTooLargeError,
            id="distant cell",
        ),
        pytest.param(
            encode_workbook([["x" * 32_000] * 10] * 400), errors.CatalogFileTooLargeError, id="repeated long string"
        ),
    ],
)
def test_unusable_file_is_refused(content, error_class):
    with pytest.raises(error_class):
        parse_content(content)


def test_workbook_that_inflates_past_the_limit_is_refused():
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/workbook.xml", b" " * 101 * 1024 * 1024)

    with pytest.raises(errors.CatalogFileTooLargeError):
        read_table(buffer.getvalue())


def test_check_command_prints_rows_and_errors_without_settings(tmp_path):
    path = tmp_path / "prices.csv"
    path.write_text("Title,Cost\nTea,5\nRice,free\n")
    arguments = ["catalog", "check", str(path), "--map", "name_en=Title", "--map", "price_egp=2"]

    result = CliRunner().invoke(app, arguments, env={"DATABASE_URL": None})

    output = json.loads(result.stdout)
    assert output["rows"] == [
        {"name_ar": None, "name_en": "Tea", "price_egp": "5.00", "barcode": None, "section": None}
    ]
    assert [(error["row_number"], error["reason"]) for error in output["errors"]] == [(3, "invalid_price")]
