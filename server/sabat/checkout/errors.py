from sabat.core.errors import ConflictError, InvalidInputError


class ProductUnavailableError(ConflictError):
    code = "product_unavailable"


class InvalidChoicesError(ConflictError):
    code = "invalid_choices"


class PriceChangedError(ConflictError):
    code = "price_changed"


class InvalidScheduleError(ConflictError):
    code = "invalid_schedule"


class PrescriptionRequiredError(InvalidInputError):
    code = "prescription_required"
