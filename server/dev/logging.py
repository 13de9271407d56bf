import structlog
from structlog.typing import EventDict, WrappedLogger


def drop_successful_requests(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if event["event"] == "request" and event["status"] < 400:
        raise structlog.DropEvent
    return event


def configure_console_logging() -> None:
    """Leave out successful requests, which would scroll the sign-in codes off the screen."""
    structlog.configure(processors=[drop_successful_requests, *structlog.get_config()["processors"]])
