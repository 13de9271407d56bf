MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100

# An XLSX file is compressed, shares repeated strings and omits empty cells, so its size says little about its cost.
MAX_EXPANDED_BYTES = 100 * 1024 * 1024
MAX_CELL_COUNT = 3_000_000
