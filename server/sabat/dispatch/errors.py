from sabat.core.errors import ConflictError


class JobOfferClosedError(ConflictError):
    code = "job_offer_closed"


class CaptainHasActiveJobError(ConflictError):
    code = "captain_has_active_job"
