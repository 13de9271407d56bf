from datetime import timedelta

from sabat.accounts.codes import delete_expired_codes
from sabat.accounts.service import delete_expired_logins
from sabat.core.idempotency import delete_expired_idempotency_records
from sabat.core.rate_limits import delete_expired_rate_limit_windows
from sabat.runtime import Job, Runtime


async def delete_expired_records(runtime: Runtime) -> None:
    now = runtime.clock.now()
    for delete_expired in (
        delete_expired_codes,
        delete_expired_logins,
        delete_expired_rate_limit_windows,
        delete_expired_idempotency_records,
    ):
        async with runtime.database.begin() as session:
            await delete_expired(session, now)


JOBS = [Job(delete_expired_records, timedelta(minutes=10))]
