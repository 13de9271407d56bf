from sabat.core.errors import ConflictError


class DuplicateBarcodeError(ConflictError):
    code = "duplicate_barcode"


class DuplicateSectionNameError(ConflictError):
    code = "duplicate_section_name"


class SectionNotEmptyError(ConflictError):
    code = "section_not_empty"
