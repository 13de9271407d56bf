from sabat.core.errors import ConflictError, ForbiddenError


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"


class VendorApplicationPendingError(ConflictError):
    code = "vendor_application_pending"


class VendorApplicationLockedError(ConflictError):
    code = "vendor_application_locked"


class AlreadyStaffError(ConflictError):
    code = "already_staff"


class StaffLimitReachedError(ConflictError):
    code = "staff_limit_reached"


class OwnerNotRemovableError(ConflictError):
    code = "owner_not_removable"
