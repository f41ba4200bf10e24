from fastapi import APIRouter, Response

from hereabouts.account import deletion, profile
from hereabouts.account.errors import ModeratorCannotOrganizeError
from hereabouts.account.export import DataExport, build_data_export
from hereabouts.account.schemas import PushTokenRequest, UserAccount, UserUpdate
from hereabouts.auth.dependencies import CurrentClaims, CurrentUser, limit_rate
from hereabouts.auth.push_tokens import assign_push_token
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.rate_limits import RateLimit

EXPORT_RATE_LIMIT = RateLimit("downloads", per_user=5, per_address=30)

router = APIRouter(tags=["Account"])


@router.get("/me")
async def get_current_user(user: CurrentUser) -> UserAccount:
    return profile.build_user_account(user)


@router.patch("/me")
async def update_current_user(
    body: UserUpdate, session: DatabaseSession, user: CurrentUser
) -> UserAccount:
    user = await profile.update_profile(session, user.id, body)
    await session.commit()
    return profile.build_user_account(user)


@router.post("/me/organizer-role", responses=declare_errors(ModeratorCannotOrganizeError))
async def acquire_organizer_role(session: DatabaseSession, user: CurrentUser) -> UserAccount:
    user = await profile.grant_organizer_role(session, user.id)
    await session.commit()
    return profile.build_user_account(user)


@router.put("/me/push-token", status_code=204)
async def set_push_token(
    body: PushTokenRequest, session: DatabaseSession, user: CurrentUser, claims: CurrentClaims
) -> None:
    await assign_push_token(session, user.id, claims.family_id, body.push_token)
    await session.commit()


@router.get("/me/export", dependencies=[limit_rate(EXPORT_RATE_LIMIT)])
async def export_user_data(
    response: Response, session: DatabaseSession, user: CurrentUser
) -> DataExport:
    response.headers["Cache-Control"] = "no-store"
    return await build_data_export(session, user)


@router.post("/me/deletion-request", status_code=204)
async def request_account_deletion(session: DatabaseSession, user: CurrentUser) -> None:
    await deletion.request_deletion(session, user.id)
    await session.commit()
