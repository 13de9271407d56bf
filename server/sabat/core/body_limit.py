from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sabat.core.error_handlers import handle_app_error
from sabat.core.errors import PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by an error response that names the limit.

    A route raises the limit with its own `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_with_error_body(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == PayloadTooLargeError.status_code:
                is_refused = True
                max_bytes = scope.get(MAX_BODY_SIZE_SCOPE_KEY, DEFAULT_MAX_BODY_BYTES)
                error = PayloadTooLargeError(f"The request body must be at most {max_bytes} bytes", max_bytes=max_bytes)
                response = await handle_app_error(Request(scope), error)
                await response(scope, receive, send)
            elif not is_refused:
                await send(message)

        await self.app(scope, receive, send_with_error_body)
