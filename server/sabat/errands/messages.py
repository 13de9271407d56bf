from sabat.orders.messages import create_captain_message, create_customer_message

RECEIPT_NEEDS_APPROVAL = create_customer_message(
    title_ar="الفاتورة محتاجة موافقتك",
    title_en="A receipt needs your approval",
    body_ar="فاتورة طلب {number} جت {amount} ج.م. راجعها خلال 15 دقيقة.",
    body_en="The receipt for order {number} is EGP {amount}. Review it within 15 minutes.",
)
RECEIPT_APPROVED = create_captain_message(
    title_ar="العميل وافق على الفاتورة",
    title_en="The receipt was approved",
    body_ar="تقدر تسلّم طلب {number}.",
    body_en="You can deliver order {number}.",
)
RECEIPT_DECLINED = create_captain_message(
    title_ar="العميل رفض الفاتورة",
    title_en="The receipt was declined",
    body_ar="ابعت فاتورة معدّلة لطلب {number} أو بلّغ عن مشكلة.",
    body_en="Send a corrected receipt for order {number}, or report a problem.",
)
