from functools import partial

from sabat.listings.models import ListingRequestStatus
from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage

create_message = partial(NotificationMessage, NotificationCategory.LISTINGS, NotificationTarget.INQUIRY)

MESSAGE_RECEIVED = create_message(
    title_ar="رسالة جديدة",
    title_en="New message",
    body_ar="وصلتك رسالة عن «{title}».",
    body_en="You have a message about “{title}”.",
)
REQUEST_MESSAGES = {
    ListingRequestStatus.PENDING: create_message(
        title_ar="طلب حجز جديد",
        title_en="New booking request",
        body_ar="فيه طلب على «{title}» مستني ردك.",
        body_en="A request for “{title}” is waiting for your answer.",
    ),
    ListingRequestStatus.ACCEPTED: create_message(
        title_ar="طلبك اتقبل",
        title_en="Request accepted",
        body_ar="«{title}» اتحجز لك. اتفق مع المعلن على الاستلام.",
        body_en="“{title}” is booked for you. Arrange the handover with the owner.",
    ),
    ListingRequestStatus.DECLINED: create_message(
        title_ar="طلبك اترفض",
        title_en="Request declined",
        body_ar="طلبك على «{title}» متقبلش.",
        body_en="Your request for “{title}” was declined.",
    ),
    ListingRequestStatus.CANCELLED: create_message(
        title_ar="حجز اتلغى",
        title_en="Booking cancelled",
        body_ar="حجز «{title}» اتلغى.",
        body_en="The booking for “{title}” was cancelled.",
    ),
    ListingRequestStatus.EXPIRED: create_message(
        title_ar="طلبك انتهى",
        title_en="Request expired",
        body_ar="المعلن مردش على طلبك على «{title}» قبل ميعاده.",
        body_en="The owner didn’t answer your request for “{title}” in time.",
    ),
}
