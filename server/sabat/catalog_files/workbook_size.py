"""Measures what an XLSX file expands to. Calamine allocates whole sheets, and aborts the process when that fails."""

import re
from functools import cache
from io import BytesIO
from xml.parsers import expat
from zipfile import ZipFile

from sabat.catalog_files.errors import CatalogFileTooLargeError
from sabat.catalog_files.limits import MAX_CELL_COUNT, MAX_EXPANDED_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT

SHARED_STRINGS_PATH = "xl/sharedstrings.xml"
SHARED_STRING_START_PATTERN = re.compile(rb"<(?:\w+:)?si\b")


def create_size_error(reason: str) -> CatalogFileTooLargeError:
    return CatalogFileTooLargeError(reason, max_megabytes=MAX_FILE_MEGABYTES, max_row_count=MAX_ROW_COUNT)


@cache
def parse_column_letters(letters: str) -> int:
    if len(letters) > len("XFD"):
        raise ValueError("A cell reference has more than three column letters")
    return sum((ord(letter) - ord("A") + 1) * 26**power for power, letter in enumerate(reversed(letters.upper())))


class SheetScanner:
    """Finds the last row and column that hold a value, and the total size of the shared strings that cells use."""

    def __init__(self, shared_string_sizes: list[int]) -> None:
        self.row_count = self.column_count = self.text_size = 0
        self._shared_string_sizes = shared_string_sizes
        self._row_number = self._column_number = 0
        self._is_shared_string = False

    def scan_xml(self, xml: bytes) -> None:
        parser = expat.ParserCreate()
        parser.buffer_text = True
        parser.StartElementHandler = self._visit_element
        parser.CharacterDataHandler = self._visit_text
        parser.Parse(xml, True)

    def _visit_element(self, name: str, attributes: dict[str, str]) -> None:
        match name.rpartition(":")[2]:
            case "c":
                self._is_shared_string = attributes.get("t") == "s"
                self._move_to_cell(attributes.get("r"))
            case "v" | "is":
                self.row_count = max(self.row_count, self._row_number)
                self.column_count = max(self.column_count, self._column_number)
            case "row":
                self._row_number = int(attributes.get("r", self._row_number + 1))
                self._column_number = 0

    def _move_to_cell(self, reference: str | None) -> None:
        if reference is None:
            self._column_number += 1
            return
        letters = reference.rstrip("0123456789")
        self._column_number = parse_column_letters(letters)
        self._row_number = int(reference[len(letters) :])

    def _visit_text(self, text: str) -> None:
        if self._is_shared_string and text.isdecimal():
            self.text_size += self._shared_string_sizes[int(text)]


def read_member(archive: ZipFile, name: str) -> bytes:
    # Without a size, `read` inflates the whole stream even when it is longer than the header declares.
    with archive.open(name) as member:
        return member.read(archive.getinfo(name).file_size)


def check_workbook_size(data: bytes) -> None:
    with ZipFile(BytesIO(data)) as archive:
        # Raises KeyError for ODS and XLSB, which Calamine would open but this module cannot measure.
        archive.getinfo("xl/workbook.xml")
        expanded_size = sum(member.file_size for member in archive.infolist())
        if expanded_size > MAX_EXPANDED_BYTES:
            raise create_size_error(f"The workbook must expand to at most {MAX_EXPANDED_BYTES} bytes")
        members = {name.lower(): read_member(archive, name) for name in archive.namelist()}

    shared_strings = SHARED_STRING_START_PATTERN.split(members.pop(SHARED_STRINGS_PATH, b""))[1:]
    shared_string_sizes = [len(shared_string) for shared_string in shared_strings]
    cell_count = text_size = 0
    for xml in members.values():
        if b"sheetData" in xml:
            scanner = SheetScanner(shared_string_sizes)
            scanner.scan_xml(xml)
            cell_count += scanner.row_count * scanner.column_count
            text_size += scanner.text_size
    if cell_count > MAX_CELL_COUNT:
        raise create_size_error(f"The sheets must span at most {MAX_CELL_COUNT} cells, got {cell_count}")
    if text_size > MAX_EXPANDED_BYTES:
        raise create_size_error(f"The cells must hold at most {MAX_EXPANDED_BYTES} bytes of text, got {text_size}")
