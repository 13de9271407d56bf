from datetime import timedelta

from sabat.notifications.sms_queue import send_queued_sms
from sabat.runtime import Job

JOBS = [Job(send_queued_sms, timedelta(seconds=2))]
