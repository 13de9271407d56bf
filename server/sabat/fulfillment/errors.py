from sabat.core.errors import ConflictError


class LineNotReducibleError(ConflictError):
    code = "line_not_reducible"


class ReportNotAllowedError(ConflictError):
    code = "report_not_allowed"


class DisputeResolvedError(ConflictError):
    code = "dispute_resolved"
