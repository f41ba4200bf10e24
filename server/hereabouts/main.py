"""The API. Run it with `uvicorn --factory hereabouts.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from hereabouts.account.auth_router import router as auth_router
from hereabouts.account.router import router as account_router
from hereabouts.auth.providers.registry import IdentityProviders, create_identity_providers
from hereabouts.challenges.router import router as challenges_router
from hereabouts.coins.router import router as coins_router
from hereabouts.core import errors
from hereabouts.core.database import create_database_engine, create_session_factory
from hereabouts.core.error_handlers import register_error_handlers
from hereabouts.core.logs import configure_logging
from hereabouts.core.middleware import (
    MAX_JSON_BODY_BYTES,
    BodyLimitResponseMiddleware,
    RequestContextMiddleware,
)
from hereabouts.core.rate_limits import RateLimiter, limit_address_writes
from hereabouts.core.router import router as core_router
from hereabouts.core.settings import Settings
from hereabouts.discovery.router import router as discovery_router
from hereabouts.draws.router import router as draws_router
from hereabouts.favorites.router import router as favorites_router
from hereabouts.follows.router import router as follows_router
from hereabouts.media.router import router as media_router
from hereabouts.moderation.router import router as moderation_router
from hereabouts.notifications.router import router as notifications_router
from hereabouts.organizers.router import router as organizers_router
from hereabouts.participations.router import router as participations_router
from hereabouts.public_pages.router import router as public_pages_router
from hereabouts.publishing.router import router as publishing_router
from hereabouts.reviews.router import router as reviews_router
from hereabouts.streams.router import router as streams_router

ROUTERS = (
    # First, so that /events/pins matches before any /events/{id}.
    discovery_router,
    account_router,
    auth_router,
    challenges_router,
    coins_router,
    core_router,
    draws_router,
    favorites_router,
    follows_router,
    media_router,
    moderation_router,
    notifications_router,
    organizers_router,
    participations_router,
    public_pages_router,
    publishing_router,
    reviews_router,
    streams_router,
)
# Shorter than the app's 15 s timeout, so that an overloaded process answers 503 in time.
POOL_TIMEOUT_SECONDS = 10
COMMON_ERRORS = errors.declare_errors(
    errors.BadRequestError,
    errors.UnauthorizedError,
    errors.BodyTooLargeError,
    errors.InvalidFieldsError,
    errors.RateLimitedError,
    errors.ServiceUnavailableError,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A full collection would otherwise scan every imported object while requests wait.
    gc.freeze()
    yield
    await app.state.engine.dispose()


def build_middleware(settings: Settings) -> list[Middleware]:
    """List the middleware, outermost first."""
    return [
        Middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"],
        ),
        Middleware(RequestContextMiddleware, settings),
        Middleware(BodyLimitResponseMiddleware),
        Middleware(RequestBodyLimitMiddleware, MAX_JSON_BODY_BYTES),
    ]


def create_app(
    settings: Settings | None = None, identity_providers: IdentityProviders | None = None
) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)

    app = FastAPI(
        title="Hereabouts",
        version="1.0.0",
        docs=None,
        redirect_slashes=False,
        responses=COMMON_ERRORS,
        dependencies=[Depends(limit_address_writes)],
        middleware=build_middleware(settings),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.identity_providers = identity_providers or create_identity_providers(settings)

    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
