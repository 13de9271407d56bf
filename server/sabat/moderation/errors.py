from sabat.core.errors import ConflictError


class OwnContentError(ConflictError):
    code = "own_content"
