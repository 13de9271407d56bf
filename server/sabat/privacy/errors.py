from sabat.core.errors import ConflictError


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"
