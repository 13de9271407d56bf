from sabat.core.errors import ConflictError


class ReceiptRequiredError(ConflictError):
    code = "receipt_required"


class ReceiptNotApprovedError(ConflictError):
    code = "receipt_not_approved"


class ReceiptChangedError(ConflictError):
    code = "receipt_changed"
