"""An app with routes that exercise the shared request handling."""

from typing import Annotated

import pytest
from pydantic import Field
from sqlalchemy import select, text

from hereabouts.auth.dependencies import CurrentUser, ModeratorUser, limit_rate
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.pagination import Page, PagedQuery, PageQuery
from hereabouts.core.rate_limits import REPORT_RATE_LIMIT
from hereabouts.core.schemas import Latitude, Schema, Text, TimeZoneName
from hereabouts.main import create_app
from hereabouts.users.models import User


class Sample(Schema):
    display_name: Annotated[Text, Field(min_length=1, max_length=3)]
    lat: Latitude = 0
    time_zone: TimeZoneName = "UTC"


def add_sample_routes(app):
    @app.post("/samples")
    async def create_sample(sample: Sample) -> Sample:
        return sample

    @app.post("/samples/large", max_body_size=2**20)
    async def create_large_sample(sample: Sample) -> Sample:
        return sample

    @app.post("/samples/limited", dependencies=[limit_rate(REPORT_RATE_LIMIT)])
    async def create_limited_sample(user: CurrentUser) -> None: ...

    @app.get("/samples/moderated")
    async def get_moderated_sample(user: ModeratorUser) -> None: ...

    @app.get("/samples/failing")
    async def get_failing_sample(session: DatabaseSession, email: str) -> None:
        await session.execute(text("SELECT CAST(:email AS text)::integer"), {"email": email})

    @app.get("/samples")
    async def list_samples(session: DatabaseSession, page: PageQuery) -> Page[str]:
        query = PagedQuery(select(User), (User.created_at, User.id), descending=True)
        result = await query.fetch_page(session, page)
        names = [user.display_name for (user,) in result.rows]
        return Page(items=names, next_cursor=result.next_cursor)


@pytest.fixture
def create_sample_client(settings, create_client):
    def create(**setting_values):
        app = create_app(settings.model_copy(update=setting_values))
        add_sample_routes(app)
        return create_client(app)

    return create


@pytest.fixture
def sample_client(create_sample_client):
    return create_sample_client()
