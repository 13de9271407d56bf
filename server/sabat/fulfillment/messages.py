from sabat.orders.enums import TransitionReason
from sabat.orders.messages import create_captain_message, create_customer_message, create_vendor_message

# The Arabic and English explanation of each reason for a cancellation.
CANCELLATION_TEXTS = {
    TransitionReason.CUSTOMER_CANCELLED: ("العميل لغى الطلب.", "The customer cancelled it."),
    TransitionReason.VENDOR_REJECTED: ("المكان مقدرش يقبل الطلب.", "The vendor couldn’t accept it."),
    TransitionReason.VENDOR_CANCELLED: ("المكان لغى الطلب.", "The vendor cancelled it."),
    TransitionReason.ITEMS_UNAVAILABLE: ("الأصناف مش متوفرة.", "The items are unavailable."),
    TransitionReason.ADMIN_DECISION: ("الدعم لغى الطلب.", "Support cancelled it."),
    TransitionReason.PAYMENT_TIMEOUT: ("الدفع متمش في الميعاد.", "It wasn’t paid in time."),
    TransitionReason.VENDOR_TIMEOUT: ("الطلب متقبلش خلال 5 دقايق.", "It wasn’t accepted within 5 minutes."),
    TransitionReason.PREPARATION_TIMEOUT: ("التحضير اتأخر أكتر من ساعة.", "Its preparation was over an hour late."),
    TransitionReason.NO_CAPTAIN: ("ملقيناش كابتن متاح.", "No captain was available."),
}
CANCELLATION_FIELDS = {
    "title_ar": "طلب {number} اتلغى",
    "title_en": "Order {number} was cancelled",
    "body_ar": "{reason_ar}",
    "body_en": "{reason_en}",
}
CANCELLED_FOR_CUSTOMER = create_customer_message(**CANCELLATION_FIELDS)
CANCELLED_FOR_VENDOR = create_vendor_message(**CANCELLATION_FIELDS)
CANCELLED_FOR_CAPTAIN = create_captain_message(**CANCELLATION_FIELDS)

DISPUTE_OPENED_FIELDS = {
    "title_ar": "فيه مشكلة في طلب {number}",
    "title_en": "There is a problem with order {number}",
    "body_ar": "الدعم بيراجعها وهيبلغك بالنتيجة.",
    "body_en": "Support is reviewing it and will tell you the outcome.",
}
DISPUTE_OPENED_FOR_CUSTOMER = create_customer_message(**DISPUTE_OPENED_FIELDS)
DISPUTE_OPENED_FOR_CAPTAIN = create_captain_message(**DISPUTE_OPENED_FIELDS)

DISPUTE_RESOLVED_FIELDS = {
    "title_ar": "الدعم راجع طلب {number}",
    "title_en": "Support has reviewed order {number}",
    "body_ar": "افتح الطلب وشوف النتيجة.",
    "body_en": "Open the order to see the outcome.",
}
DISPUTE_RESOLVED_FOR_CUSTOMER = create_customer_message(**DISPUTE_RESOLVED_FIELDS)
DISPUTE_RESOLVED_FOR_CAPTAIN = create_captain_message(**DISPUTE_RESOLVED_FIELDS)

ORDER_ACCEPTED = create_customer_message(
    title_ar="طلبك اتقبل",
    title_en="Your order was accepted",
    body_ar="طلب {number} هيبدأ يتحضّر حالًا.",
    body_en="Order {number} will be prepared right away.",
)
ORDER_REDUCED = create_customer_message(
    title_ar="صنف مش متوفر",
    title_en="An item is unavailable",
    body_ar="إجمالي طلب {number} بقى {total} ج.م.",
    body_en="The total of order {number} is now EGP {total}.",
)
ORDER_READY = create_captain_message(
    title_ar="طلب {number} جاهز",
    title_en="Order {number} is ready",
    body_ar="تقدر تستلمه دلوقتي.",
    body_en="You can pick it up now.",
)
ORDER_PICKED_UP = create_customer_message(
    title_ar="طلبك في الطريق",
    title_en="Your order is on its way",
    body_ar="الكابتن استلم طلب {number}.",
    body_en="Your captain has picked up order {number}.",
)
ORDER_DELIVERED = create_customer_message(
    title_ar="طلبك وصل",
    title_en="Your order has arrived",
    body_ar="قولنا رأيك في طلب {number}.",
    body_en="Tell us how order {number} went.",
)
