from sabat.core.errors import ConflictError, InvalidInputError


class OrderNotDeliveredError(ConflictError):
    code = "order_not_delivered"


class RatingPeriodEndedError(ConflictError):
    code = "rating_period_ended"


class AlreadyRatedError(ConflictError):
    code = "already_rated"


class UnknownRatingTargetError(InvalidInputError):
    code = "unknown_rating_target"
