"""A notification can appear on a locked screen, so it never names a medicine."""

from functools import partial

from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage

create_customer_message = partial(
    NotificationMessage, NotificationCategory.PRESCRIPTIONS, NotificationTarget.PRESCRIPTION_REQUEST
)

REQUEST_RECEIVED = NotificationMessage(
    NotificationCategory.WORK,
    NotificationTarget.VENDOR_PRESCRIPTION_REQUEST,
    title_ar="طلب دوا مستني عرضك",
    title_en="A medicine request needs your offer",
    body_ar="عميل قريب منك بيدور على دوا. ابعت عرضك.",
    body_en="A customer nearby is looking for medicine. Send your offer.",
)
OFFER_RECEIVED = create_customer_message(
    title_ar="وصلك عرض",
    title_en="You have an offer",
    body_ar="{pharmacy_ar} ردّت على طلبك.",
    body_en="{pharmacy_en} answered your request.",
)
ALL_DECLINED = create_customer_message(
    title_ar="الصيدليات اعتذرت",
    title_en="No pharmacy can fill your request",
    body_ar="كل الصيدليات القريبة اعتذرت عن طلبك. جرّب تاني بعد شوية أو من عنوان تاني.",
    body_en="Every nearby pharmacy declined. Try again later or from another address.",
)
REQUEST_EXPIRED = create_customer_message(
    title_ar="وقت طلبك خلص",
    title_en="Your request has expired",
    body_ar="عدّت ساعتين من غير ما تقبل عرض. تقدر تبعت الطلب تاني.",
    body_en="No offer was accepted within two hours. You can send the request again.",
)
REQUEST_REOPENED = create_customer_message(
    title_ar="طلبك اتفتح تاني",
    title_en="Your request is open again",
    body_ar="الدفع مكملش، فتقدر تختار عرض من جديد.",
    body_en="The payment did not go through, so you can choose an offer again.",
)
REFILL_DUE = NotificationMessage(
    NotificationCategory.PRESCRIPTIONS,
    NotificationTarget.CHRONIC_MEDICINES,
    title_ar="دواك قرّب يخلص",
    title_en="Time for a refill",
    body_ar="اطلبه تاني قبل ما يخلص.",
    body_en="One of your medicines is about to run out.",
)
