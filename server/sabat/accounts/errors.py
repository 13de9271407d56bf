from sabat.core.errors import InvalidInputError, ServiceUnavailableError


class WrongCodeError(InvalidInputError):
    code = "wrong_code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class SmsUnavailableError(ServiceUnavailableError):
    code = "sms_unavailable"
