"""Every organizer route refuses everyone but the event's organizer."""

import pytest

from hereabouts.organizers.router import router as organizers_router
from hereabouts.publishing.router import router as publishing_router

PARTICIPANTS_PATH = "/organizers/{id}/events/{eventId}/participants"
OWN_ACCOUNT_ROUTES = [("POST", "/events"), ("GET", "/me/events")]
EVENT_ROUTES = [
    ("GET", "/me/events/{id}"),
    ("PATCH", "/events/{id}"),
    ("DELETE", "/events/{id}"),
    ("POST", "/events/{id}/submit"),
    ("POST", "/events/{id}/withdraw"),
    ("POST", "/events/{id}/cancel"),
    ("POST", "/events/{id}/duplicate"),
    ("POST", "/events/{id}/announcements"),
]
PARTICIPANT_ROUTES = [
    ("GET", PARTICIPANTS_PATH),
    ("GET", PARTICIPANTS_PATH + ".csv"),
    ("POST", PARTICIPANTS_PATH + "/{userId}/check-in"),
    ("DELETE", PARTICIPANTS_PATH + "/{userId}/check-in"),
]
OWNER_ROUTES = [*EVENT_ROUTES, *PARTICIPANT_ROUTES, ("GET", "/organizers/{id}/dashboard")]
PUBLIC_PROFILE_ROUTE = ("GET", "/organizers/{id}")
ALL_ROUTES = [*OWN_ACCOUNT_ROUTES, *OWNER_ROUTES]


@pytest.fixture
def send_request(client, authorize, create_user, create_participation):
    async def send(route, caller, event, path_organizer_id=None):
        method, template = route
        participant = await create_user()
        await create_participation(participant, event)
        organizer_id = path_organizer_id or event.organizer_id
        path = template.format(
            id=organizer_id if template.startswith("/organizers") else event.id,
            eventId=event.id,
            userId=participant.id,
        )
        body = {"version": 1, "text": "Hello"} if method in ("POST", "PATCH") else None
        return await client.request(method, path, json=body, headers=authorize(caller))

    return send


def test_table_lists_every_route():
    routes = [*publishing_router.routes, *organizers_router.routes]

    expected_routes = {*ALL_ROUTES, PUBLIC_PROFILE_ROUTE}

    assert {(method, route.path) for route in routes for method in route.methods} == expected_routes


@pytest.mark.parametrize("route", ALL_ROUTES, ids=" ".join)
@pytest.mark.parametrize(
    ("role", "expected_status"), [(None, 401), ("participant", 403), ("moderator", 403)]
)
async def test_route_refuses_other_roles(
    send_request, create_user, create_event, route, role, expected_status
):
    caller = await create_user(role=role) if role else None

    response = await send_request(route, caller, await create_event())

    assert response.status_code == expected_status


@pytest.mark.parametrize("route", OWNER_ROUTES, ids=" ".join)
async def test_route_refuses_another_organizer(send_request, organizer, create_event, route):
    response = await send_request(route, organizer, await create_event())

    assert response.status_code == 403


@pytest.mark.parametrize("route", PARTICIPANT_ROUTES, ids=" ".join)
async def test_own_organizer_id_does_not_open_another_organizers_event(
    send_request, organizer, create_event, route
):
    response = await send_request(route, organizer, await create_event(), organizer.id)

    assert response.status_code == 403


@pytest.mark.parametrize("route", EVENT_ROUTES, ids=" ".join)
async def test_another_organizers_draft_is_not_found(send_request, organizer, create_event, route):
    response = await send_request(route, organizer, await create_event(status="draft"))

    assert response.status_code == 404


@pytest.mark.parametrize("route", ALL_ROUTES, ids=" ".join)
async def test_route_admits_the_events_organizer(send_request, organizer, create_event, route):
    response = await send_request(route, organizer, await create_event(organizer))

    assert response.is_success or response.json()["code"] == "invalid_transition"
