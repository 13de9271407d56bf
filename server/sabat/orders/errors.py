from sabat.core.errors import ConflictError, InvalidInputError


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class OrderCancelledError(ConflictError):
    code = "order_cancelled"


class CancellationNotAllowedError(ConflictError):
    code = "cancellation_not_allowed"


class JobEndedError(ConflictError):
    code = "job_ended"


class DistanceTooLongError(InvalidInputError):
    code = "distance_too_long"
