from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage
from sabat.orders.messages import create_customer_message

PAYMENT_FAILED = create_customer_message(
    title_ar="الدفع بالكارت منجحش",
    title_en="Your card payment failed",
    body_ar="جرّب تاني أو ادفع كاش خلال 10 دقايق عشان طلب {number} ميتلغيش.",
    body_en="Try again or switch to cash within 10 minutes to keep order {number}.",
)
LATE_PAYMENT_REFUNDED = create_customer_message(
    title_ar="فلوسك راجعة للكارت",
    title_en="A card payment is being refunded",
    body_ar="اتخصم {amount} ج.م لطلب {number} ومكانوش مطلوبين.",
    body_en="EGP {amount} was charged for order {number} when it was no longer due.",
)
WALLET_TOPPED_UP = NotificationMessage(
    NotificationCategory.WALLET,
    NotificationTarget.WALLET,
    title_ar="محفظتك اتشحنت",
    title_en="Wallet topped up",
    body_ar="ضفنا {amount} ج.م لرصيدك.",
    body_en="We added EGP {amount} to your balance.",
)
