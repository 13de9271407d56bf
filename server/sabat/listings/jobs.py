from datetime import timedelta
from functools import partial

from sabat.listings.requests import expire_next_listing_requests
from sabat.runtime import Job, repeat_step

JOBS = [Job(partial(repeat_step, expire_next_listing_requests), timedelta(minutes=1))]
