from sabat.core.errors import ConflictError, ForbiddenError, InvalidInputError


class NotRentalVendorError(ForbiddenError):
    code = "not_rental_vendor"


class InvalidListingKindError(InvalidInputError):
    code = "invalid_listing_kind"


class InvalidRentalDatesError(InvalidInputError):
    code = "invalid_rental_dates"


class OwnListingError(ConflictError):
    code = "own_listing"


class ListingUnavailableError(ConflictError):
    code = "listing_unavailable"


class ListingPriceChangedError(ConflictError):
    code = "listing_price_changed"


class DatesUnavailableError(ConflictError):
    code = "dates_unavailable"


class RequestTransitionError(ConflictError):
    code = "listing_request_changed"


class InquiryBlockedError(ConflictError):
    code = "inquiry_blocked"
