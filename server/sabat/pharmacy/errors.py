from sabat.core.errors import ConflictError, InvalidInputError


class NoPharmacyAvailableError(ConflictError):
    code = "no_pharmacy_available"


class PrescriptionRequestClosedError(ConflictError):
    code = "prescription_request_closed"


class PrescriptionOfferClosedError(ConflictError):
    code = "prescription_offer_closed"


class EmptyOfferError(InvalidInputError):
    code = "empty_offer"


class MedicineLimitError(ConflictError):
    code = "medicine_limit_reached"
