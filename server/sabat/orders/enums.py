from enum import StrEnum, auto


class OrderType(StrEnum):
    VENDOR = auto()
    PRESCRIPTION = auto()
    PARCEL = auto()
    ERRAND = auto()


class OrderStatus(StrEnum):
    PLACED = auto()
    ACCEPTED = auto()
    PREPARING = auto()
    READY = auto()
    PICKED_UP = auto()
    DELIVERED = auto()
    CANCELLED = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    CARD = auto()
    WALLET = auto()


class OrderPaymentStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    REFUNDED = auto()
    FAILED = auto()


class ActorRole(StrEnum):
    CUSTOMER = auto()
    VENDOR = auto()
    CAPTAIN = auto()
    ADMIN = auto()
    SYSTEM = auto()


class TransitionReason(StrEnum):
    CUSTOMER_CANCELLED = auto()
    VENDOR_REJECTED = auto()
    VENDOR_CANCELLED = auto()
    ITEMS_UNAVAILABLE = auto()
    ADMIN_DECISION = auto()
    PAYMENT_TIMEOUT = auto()
    VENDOR_TIMEOUT = auto()
    PREPARATION_TIMEOUT = auto()
    NO_CAPTAIN = auto()
    CAPTAIN_UNASSIGNED = auto()


class DeadlineKind(StrEnum):
    PAYMENT = auto()
    RELEASE = auto()
    VENDOR_REMINDER = auto()
    VENDOR_ANSWER = auto()
    PREPARATION = auto()
    CAPTAIN_SEARCH = auto()
    CAPTAIN_POSITION = auto()
    RECEIPT_APPROVAL = auto()
    CAPTAIN_STEP = auto()


class DisputeReason(StrEnum):
    NOBODY_AT_DOOR = auto()
    GOODS_REFUSED = auto()
    MISSING_ITEMS = auto()
    DAMAGED_ITEMS = auto()
    NOT_DELIVERED = auto()
    OTHER = auto()
    RECEIPT_TIMEOUT = auto()
    CAPTAIN_TIMEOUT = auto()


class DisputeOutcome(StrEnum):
    COMPLETED = auto()
    CANCELLED = auto()
