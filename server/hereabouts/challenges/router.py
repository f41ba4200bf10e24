from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.challenges import errors, service
from hereabouts.challenges.schemas import AppOpen, ChallengeList
from hereabouts.coins.schemas import CoinCredit
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId

router = APIRouter(tags=["Coins"])


@router.get("/challenges")
async def list_challenges(session: DatabaseSession, user: CurrentUser) -> ChallengeList:
    """List today's three challenges with the user's progress, and the two other rewards."""
    challenge_list = await service.list_challenges(session, user)
    await session.commit()
    return challenge_list


@router.post(
    "/challenges/{id}/claim",
    responses=declare_errors(
        errors.ChallengeNotFoundError,
        errors.ChallengeAlreadyClaimedError,
        errors.ChallengeIncompleteError,
        errors.ChallengeNotActiveError,
    ),
)
async def claim_challenge(
    challenge_id: PathId, session: DatabaseSession, user: CurrentUser
) -> CoinCredit:
    amount = await service.claim_challenge(session, user, challenge_id)
    await session.commit()
    return CoinCredit(amount=amount, coin_balance=user.coin_balance)


@router.post("/me/app-opens", status_code=204)
async def record_app_open(session: DatabaseSession, user: CurrentUser, body: AppOpen) -> None:
    """Store the device's zone and approximate position, and count the open for a challenge."""
    await service.record_app_open(session, user, body)
    await session.commit()


@router.post("/me/app-shares")
async def record_app_share(session: DatabaseSession, user: CurrentUser) -> CoinCredit:
    """Pay the daily share reward. `amount` is 0 if it was already paid today."""
    amount = await service.award_app_share(session, user)
    await session.commit()
    return CoinCredit(amount=amount, coin_balance=user.coin_balance)
