from fastapi import APIRouter, Request, status

from sabat.accounts import codes, service
from sabat.accounts.dependencies import RequestLocale
from sabat.accounts.errors import SmsUnavailableError, WrongCodeError
from sabat.accounts.schemas import CodeRequest, CodeRequestResult, CodeVerification, RefreshTokenRequest, TokenPair
from sabat.accounts.tokens import create_token_pair, decode_token
from sabat.core.errors import UnauthorizedError
from sabat.core.events import Topic
from sabat.integrations.sms import SmsDeliveryError
from sabat.runtime import AppRuntime, Now, Session

SMS_RETRY_AFTER_SECONDS = 5

router = APIRouter(prefix="/auth", tags=[Topic.AUTH])


@router.post("/otp/request")
async def request_code(
    body: CodeRequest, request: Request, locale: RequestLocale, runtime: AppRuntime, now: Now
) -> CodeRequestResult:
    ip_address = request.client.host if request.client else "unknown"
    async with runtime.database.begin() as session:
        code = await codes.issue_code(session, body.phone, ip_address, now)
    try:
        await runtime.sms_sender.send_sms(codes.build_code_message(body.phone, code, locale))
    except SmsDeliveryError as error:
        async with runtime.database.begin() as session:
            await codes.withdraw_code(session, body.phone)
        raise SmsUnavailableError(str(error), SMS_RETRY_AFTER_SECONDS) from error
    return CodeRequestResult(phone=body.phone, resend_after_seconds=codes.RESEND_LIMIT.window.seconds)


@router.post("/otp/verify")
async def verify_code(
    body: CodeVerification, locale: RequestLocale, session: Session, runtime: AppRuntime, now: Now
) -> TokenPair:
    try:
        await codes.redeem_code(session, body.phone, body.code, now)
    except WrongCodeError:
        # The failed attempt must count although the request fails.
        await session.commit()
        raise
    user = await service.get_or_create_user(session, body.phone, locale, now)
    return create_token_pair(runtime.settings, service.create_login(session, user, now), now)


@router.post("/refresh")
async def refresh_tokens(body: RefreshTokenRequest, runtime: AppRuntime, now: Now) -> TokenPair:
    claims = decode_token(runtime.settings, body.refresh_token, "refresh", now)
    async with runtime.database.begin() as session:
        login = await service.rotate_login(session, claims, now)
    if login is None:
        raise UnauthorizedError("The login has been revoked")
    return create_token_pair(runtime.settings, login, now)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_login(body: RefreshTokenRequest, session: Session, runtime: AppRuntime, now: Now) -> None:
    claims = decode_token(runtime.settings, body.refresh_token, "refresh", now)
    await service.revoke_login(session, claims.login_id)
