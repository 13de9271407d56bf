from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import select

from sabat.accounts.models import Login, User
from sabat.accounts.tokens import TokenClaims, decode_token
from sabat.core.errors import ForbiddenError, UnauthorizedError
from sabat.core.types import Locale
from sabat.runtime import Session, get_runtime

SELECT_LOGIN_USER = select(User).join(Login).where(Login.id == bindparam("login_id"))

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_access_token(request: Request, credentials: BearerCredentials) -> TokenClaims:
    """Check the token alone, without a query. Only public data such as catalogs may rely on this."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header is missing")
    runtime = get_runtime(request)
    return decode_token(runtime.settings, credentials.credentials, "access", runtime.clock.now())


AccessToken = Annotated[TokenClaims, Depends(require_access_token)]


async def require_user(session: Session, claims: AccessToken) -> User:
    """Load the account through its login, so that sign-out and deletion end access at once."""
    user = (await session.exec(SELECT_LOGIN_USER, params={"login_id": claims.login_id})).first()
    if user is None:
        raise UnauthorizedError("The login has been revoked")
    return user


CurrentUser = Annotated[User, Depends(require_user)]


async def require_admin(user: CurrentUser) -> User:
    if not user.is_admin:
        raise ForbiddenError("This endpoint requires the admin role")
    return user


CurrentAdmin = Annotated[User, Depends(require_admin)]


async def provide_locale(accept_language: Annotated[str, Header(include_in_schema=False)] = "ar") -> Locale:
    return Locale.EN if accept_language.lower().startswith("en") else Locale.AR


RequestLocale = Annotated[Locale, Depends(provide_locale)]
