"""The /auth routes. They are in `account` because sign-in returns the `GET /me` resource."""

from fastapi import APIRouter, Request

from hereabouts.account.profile import build_user_account
from hereabouts.account.schemas import SignInResponse
from hereabouts.auth import errors, refresh_tokens
from hereabouts.auth.providers.registry import IdentityProviders
from hereabouts.auth.schemas import RefreshTokenRequest, SignInRequest, TokenPair
from hereabouts.auth.service import sign_in_user
from hereabouts.core.dependencies import AppSettings, DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.rate_limits import SIGN_IN_RATE_LIMIT, count_user_request, limit_address_rate
from hereabouts.users.models import AuthProvider

router = APIRouter(tags=["Auth"])


@router.post("/auth/refresh", responses=declare_errors(errors.InvalidRefreshTokenError))
async def refresh_session(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenPair:
    tokens = await refresh_tokens.rotate_refresh_token(session, settings, body.refresh_token)
    # A refusal can revoke the token family, so it is committed too.
    await session.commit()
    if tokens is None:
        raise errors.InvalidRefreshTokenError
    return tokens


@router.post("/auth/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await refresh_tokens.revoke_token_family(session, body.refresh_token)
    await session.commit()


@router.post(
    "/auth/{provider}",
    dependencies=[limit_address_rate(SIGN_IN_RATE_LIMIT)],
    responses=declare_errors(
        errors.InvalidCredentialError,
        errors.AccountSuspendedError,
        errors.ProviderUnavailableError,
        errors.ProviderNotConfiguredError,
    ),
)
async def sign_in(
    provider: AuthProvider,
    body: SignInRequest,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
) -> SignInResponse:
    providers: IdentityProviders = request.app.state.identity_providers
    identity = await providers.verify_credential(provider, body)
    user, is_new_user = await sign_in_user(session, provider, identity, body.time_zone)
    await count_user_request(request, SIGN_IN_RATE_LIMIT, user.id)
    tokens = await refresh_tokens.start_token_family(session, settings, user)
    await session.commit()
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=build_user_account(user),
        is_new_user=is_new_user,
    )
