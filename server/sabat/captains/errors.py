from sabat.core.errors import ConflictError, ForbiddenError


class CaptainNotApprovedError(ForbiddenError):
    code = "captain_not_approved"


class CaptainApplicationLockedError(ConflictError):
    code = "captain_application_locked"
