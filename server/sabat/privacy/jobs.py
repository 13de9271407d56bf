from datetime import timedelta

from sabat.media.expiry import delete_expired_images
from sabat.runtime import Job

JOBS = [Job(delete_expired_images, timedelta(minutes=10))]
