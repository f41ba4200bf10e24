from uuid import uuid4

import pytest

from hereabouts.auth.access_tokens import create_access_token
from hereabouts.auth.models import TokenFamily
from hereabouts.coins.models import CoinReason, CoinTransaction
from hereabouts.users.models import AuthProvider, User, UserRole


@pytest.fixture
def create_user(save_rows):
    """Create a signed-in user. A `coin_balance` gets its ledger row."""

    async def create(**values):
        defaults = {
            "id": uuid4(),
            "auth_provider": AuthProvider.GOOGLE,
            "subject": uuid4().hex,
            "display_name": "Sam Rivera",
            "time_zone": "America/Chicago",
        }
        user = User(**defaults | values)
        rows = [user, TokenFamily(id=user.id, user_id=user.id)]
        if user.coin_balance:
            rows.append(
                CoinTransaction(
                    user_id=user.id,
                    amount=user.coin_balance,
                    reason=CoinReason.CHALLENGE,
                    ref_id="opening-balance",
                    description="Opening balance",
                )
            )
        await save_rows(*rows)
        return user

    return create


@pytest.fixture
def create_organizer(create_user):
    async def create(**values):
        return await create_user(
            **{"role": UserRole.ORGANIZER, "display_name": "Lakeside Arts"} | values
        )

    return create


@pytest.fixture
def create_moderator(create_user):
    async def create(**values):
        return await create_user(**{"role": UserRole.MODERATOR} | values)

    return create


@pytest.fixture
def authorize(settings):
    """Build the request headers of a user from `create_user`, or of a guest for None."""

    def build_headers(user):
        if user is None:
            return {}
        token = create_access_token(settings, user.id, family_id=user.id)
        return {"Authorization": f"Bearer {token}"}

    return build_headers


@pytest.fixture
async def organizer(create_organizer):
    return await create_organizer()


@pytest.fixture
async def user(create_user):
    return await create_user()
