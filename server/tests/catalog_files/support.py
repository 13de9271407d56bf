import io

from xlsxwriter import Workbook

from sabat.catalog_files.rows import parse_rows
from sabat.catalog_files.table import read_table


def encode_workbook(*sheets):
    buffer = io.BytesIO()
    with Workbook(buffer, {"in_memory": True}) as workbook:
        for rows in sheets:
            sheet = workbook.add_worksheet()
            for index, cells in rows.items() if isinstance(rows, dict) else enumerate(rows):
                sheet.write_row(index, 0, cells)
    return buffer.getvalue()


def parse_content(content):
    table = read_table(content.encode() if isinstance(content, str) else content)
    return parse_rows(table, table.detect_mapping())
