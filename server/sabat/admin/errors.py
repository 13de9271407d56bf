from sabat.core.errors import ConflictError


class ReviewNotAllowedError(ConflictError):
    code = "review_not_allowed"


class CaptainUnavailableError(ConflictError):
    code = "captain_unavailable"


class OrderDisputedError(ConflictError):
    code = "order_disputed"


class PayoutTooLargeError(ConflictError):
    code = "payout_too_large"


class OwnRoleNotRevocableError(ConflictError):
    code = "own_role_not_revocable"
