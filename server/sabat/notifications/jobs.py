from datetime import timedelta

from sabat.notifications.inbox import delete_expired_notifications
from sabat.notifications.push import send_pending_pushes
from sabat.notifications.sms_queue import send_queued_sms
from sabat.runtime import Job

JOBS = [
    Job(send_queued_sms, timedelta(seconds=2)),
    Job(send_pending_pushes, timedelta(seconds=1)),
    Job(delete_expired_notifications, timedelta(hours=6)),
]
