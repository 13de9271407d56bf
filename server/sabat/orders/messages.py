"""Notifications name an order by its number only: its items can be medicines."""

from functools import partial

from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage

create_customer_message = partial(NotificationMessage, NotificationCategory.ORDERS, NotificationTarget.ORDER)
create_vendor_message = partial(NotificationMessage, NotificationCategory.WORK, NotificationTarget.VENDOR_ORDER)
create_captain_message = partial(NotificationMessage, NotificationCategory.WORK, NotificationTarget.CAPTAIN_JOB)

NEW_ORDER = create_vendor_message(
    title_ar="طلب جديد {number}",
    title_en="New order {number}",
    body_ar="اقبله أو ارفضه خلال 5 دقايق.",
    body_en="Accept or reject it within 5 minutes.",
)
OFFER_ORDERED = create_vendor_message(
    title_ar="عرضك اتقبل",
    title_en="Your offer was accepted",
    body_ar="ابدأ تحضير طلب {number}.",
    body_en="Start preparing order {number}.",
)
CAPTAIN_ASSIGNED = create_customer_message(
    title_ar="لقينالك كابتن",
    title_en="You have a captain",
    body_ar="تابع طلب {number} على الخريطة.",
    body_en="Follow order {number} on the map.",
)
CAPTAIN_UNASSIGNED = create_customer_message(
    title_ar="بندوّر على كابتن تاني",
    title_en="Finding another captain",
    body_ar="الكابتن مش هيقدر يكمّل طلب {number}.",
    body_en="Your captain can’t continue with order {number}.",
)
JOB_WITHDRAWN = create_captain_message(
    title_ar="طلب {number} مبقاش معاك",
    title_en="Order {number} is no longer yours",
    body_ar="موقعك اتقطع 10 دقايق، أو الدعم نقل الطلب لكابتن تاني.",
    body_en="Your location stopped for 10 minutes, or support reassigned the order.",
)
