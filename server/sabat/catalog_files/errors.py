from sabat.core.errors import InvalidInputError


class UnreadableCatalogFileError(InvalidInputError):
    code = "catalog_file_unreadable"


class EmptyCatalogFileError(InvalidInputError):
    code = "catalog_file_empty"


class MalformedCsvError(InvalidInputError):
    code = "catalog_file_malformed"


class CatalogFileTooLargeError(InvalidInputError):
    code = "catalog_file_too_large"


class TooManyRowsError(InvalidInputError):
    code = "catalog_file_too_many_rows"


class ColumnMappingError(InvalidInputError):
    code = "catalog_mapping_invalid"
