"""A notification can appear on a locked screen, so it never names a service, specialty, symptom or reason."""

from dataclasses import replace
from datetime import datetime
from functools import partial

from sabat.core.clock import CAIRO
from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage

create_customer_message = partial(NotificationMessage, NotificationCategory.BOOKINGS, NotificationTarget.BOOKING)
create_staff_message = partial(NotificationMessage, NotificationCategory.WORK, NotificationTarget.VENDOR_BOOKING)

BOOKING_REQUESTED = create_staff_message(
    title_ar="طلب حجز جديد",
    title_en="New booking request",
    body_ar="حجز يوم {time_ar} مستني تأكيدك.",
    body_en="A booking for {time_en} is waiting for you to confirm.",
)
CANCELLED_BY_CUSTOMER = create_staff_message(
    title_ar="حجز اتلغى",
    title_en="Booking cancelled",
    body_ar="المريض لغى حجز يوم {time_ar}.",
    body_en="The patient cancelled the booking for {time_en}.",
)
BOOKING_CONFIRMED = create_customer_message(
    title_ar="حجزك اتأكد",
    title_en="Booking confirmed",
    body_ar="ميعادك يوم {time_ar}.",
    body_en="Your appointment is on {time_en}.",
)
BOOKING_REMINDER = replace(BOOKING_CONFIRMED, title_ar="ميعادك قرّب", title_en="Your appointment is coming up")
CANCELLED_BY_VENDOR = create_customer_message(
    title_ar="حجزك اتلغى",
    title_en="Booking cancelled",
    body_ar="المركز لغى ميعادك يوم {time_ar}. تقدر تحجز ميعاد تاني.",
    body_en="The centre cancelled your appointment on {time_en}. You can book another time.",
)
CANCELLED_UNCONFIRMED = replace(
    CANCELLED_BY_VENDOR,
    body_ar="المركز مأكدش ميعادك يوم {time_ar}. تقدر تحجز ميعاد تاني.",
    body_en="The centre didn’t confirm your appointment on {time_en}. You can book another time.",
)


def format_slot_message(message: NotificationMessage, slot_at: datetime) -> NotificationMessage:
    local = slot_at.astimezone(CAIRO)
    day, clock_time = f"{local.day}/{local.month}", f"{local.hour % 12 or 12}:{local:%M}"
    period_ar, period_en = ("ص", "am") if local.hour < 12 else ("م", "pm")
    return message.format(
        time_ar=f"{day} الساعة {clock_time} {period_ar}", time_en=f"{day} at {clock_time} {period_en}"
    )
