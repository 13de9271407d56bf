from functools import partial

from sabat.core.types import ApprovalStatus
from sabat.ledger.models import AccountKind
from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage
from sabat.orders.messages import create_captain_message

create_account_message = partial(NotificationMessage, NotificationCategory.ACCOUNT, NotificationTarget.ACCOUNT)

REASON_FIELDS = {"body_ar": "السبب: {reason}", "body_en": "Reason: {reason}"}

VENDOR_DECISIONS = {
    ApprovalStatus.APPROVED: create_account_message(
        title_ar="وافقنا على {name_ar}",
        title_en="{name_en} is approved",
        body_ar="ادخل على الشغل من صفحة حسابك.",
        body_en="Switch to it from your account to get started.",
    ),
    ApprovalStatus.REJECTED: create_account_message(
        title_ar="طلب انضمام {name_ar} اترفض", title_en="The application for {name_en} was declined", **REASON_FIELDS
    ),
    ApprovalStatus.SUSPENDED: create_account_message(
        title_ar="وقفنا حساب {name_ar}", title_en="{name_en} is suspended", **REASON_FIELDS
    ),
}
CAPTAIN_DECISIONS = {
    ApprovalStatus.APPROVED: create_account_message(
        title_ar="أهلًا بيك يا كابتن",
        title_en="You’re approved as a captain",
        body_ar="حوّل لوضع الكابتن من صفحة حسابك وابدأ شغل.",
        body_en="Switch to captain mode from your account and go online.",
    ),
    ApprovalStatus.REJECTED: create_account_message(
        title_ar="طلب انضمامك ككابتن اترفض", title_en="Your captain application was declined", **REASON_FIELDS
    ),
    ApprovalStatus.SUSPENDED: create_account_message(
        title_ar="حساب الكابتن اتوقف", title_en="Your captain account is suspended", **REASON_FIELDS
    ),
}
COMMISSION_CHANGED = create_account_message(
    title_ar="عمولة {name_ar} اتغيرت",
    title_en="The commission for {name_en} changed",
    body_ar="بقت {percent}% على الطلبات الجديدة.",
    body_en="It is {percent}% on new orders.",
)
JOB_ASSIGNED = create_captain_message(
    title_ar="طلب {number} بقى معاك",
    title_en="Order {number} is now yours",
    body_ar="الدعم حوّله ليك. افتحه وابدأ.",
    body_en="Support assigned it to you. Open it to start.",
)

BALANCE_FIELDS = {
    "body_ar": "المبلغ {amount} ج.م. {reason}",
    "body_en": "Amount: EGP {amount}. {reason}",
    "title_ar": "{title_ar}",
    "title_en": "{title_en}",
}
BALANCE_CHANGES = {
    AccountKind.WALLET: NotificationMessage(NotificationCategory.WALLET, NotificationTarget.WALLET, **BALANCE_FIELDS),
    AccountKind.VENDOR: create_account_message(**BALANCE_FIELDS),
    AccountKind.CAPTAIN: NotificationMessage(
        NotificationCategory.WORK, NotificationTarget.CAPTAIN_EARNINGS, **BALANCE_FIELDS
    ),
}
CREDIT_TITLES = {"title_ar": "ضفنا مبلغ لرصيدك", "title_en": "We added to your balance"}
DEBIT_TITLES = {"title_ar": "خصمنا مبلغ من رصيدك", "title_en": "We deducted from your balance"}
DEPOSIT_TITLES = {"title_ar": "سجّلنا توريدك", "title_en": "We recorded your deposit"}
PAYOUT_TITLES = {"title_ar": "صرفنا مستحقاتك", "title_en": "We paid out your earnings"}
