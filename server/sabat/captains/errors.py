from sabat.core.errors import ForbiddenError


class CaptainNotApprovedError(ForbiddenError):
    code = "captain_not_approved"
