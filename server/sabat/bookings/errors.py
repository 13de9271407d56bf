from sabat.core.errors import ConflictError, ForbiddenError, InvalidInputError


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"


class BookingsPausedError(ConflictError):
    code = "bookings_paused"


class ServicePriceChangedError(ConflictError):
    code = "service_price_changed"


class HomeVisitUnavailableError(ConflictError):
    code = "home_visit_unavailable"


class HomeVisitOutOfRangeError(ConflictError):
    code = "home_visit_out_of_range"


class SymptomsRequiredError(InvalidInputError):
    code = "symptoms_required"


class BookingTransitionError(ConflictError):
    code = "booking_transition_not_allowed"


class DayHasBookingsError(ConflictError):
    code = "day_has_bookings"


class OverlappingSlotHoursError(InvalidInputError):
    code = "overlapping_slot_hours"


class ServiceLimitError(ConflictError):
    code = "medical_service_limit"


class NotMedicalVendorError(ForbiddenError):
    code = "not_medical_vendor"
