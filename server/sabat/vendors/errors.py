from sabat.core.errors import ConflictError, ForbiddenError


class VendorNotApprovedError(ForbiddenError):
    code = "vendor_not_approved"


class VendorClosedError(ConflictError):
    code = "vendor_closed"


class VendorOutOfRangeError(ConflictError):
    code = "vendor_out_of_range"
