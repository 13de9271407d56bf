from sabat.core.errors import ConflictError, InvalidInputError


class CardUnavailableError(ConflictError):
    code = "card_unavailable"


class PaymentClosedError(ConflictError):
    code = "payment_closed"


class RefundTooLargeError(InvalidInputError):
    code = "refund_too_large"
