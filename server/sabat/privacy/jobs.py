from datetime import timedelta

from sabat.privacy.unused_images import delete_unused_images
from sabat.runtime import Job

JOBS = [Job(delete_unused_images, timedelta(hours=6))]
