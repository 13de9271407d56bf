"""The review rules that vendors and captains share."""

from sabat.accounts.models import User
from sabat.admin.errors import ReviewNotAllowedError
from sabat.admin.schemas import ApprovalDecision
from sabat.captains.models import Captain
from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor

PREVIOUS_STATUSES = {
    ApprovalStatus.APPROVED: (ApprovalStatus.PENDING, ApprovalStatus.SUSPENDED),
    ApprovalStatus.REJECTED: (ApprovalStatus.PENDING,),
    ApprovalStatus.SUSPENDED: (ApprovalStatus.APPROVED,),
}


def apply_decision(subject: Vendor | Captain, owner: User, decision: ApprovalDecision) -> None:
    if owner.deleted:
        raise ReviewNotAllowedError(f"The account of user {owner.id} is deleted")
    if subject.status not in PREVIOUS_STATUSES[decision.status]:
        raise ReviewNotAllowedError(f"status cannot change from {subject.status} to {decision.status}")
    subject.status = decision.status
    subject.status_reason = "" if decision.status is ApprovalStatus.APPROVED else decision.reason
