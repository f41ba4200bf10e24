from fastapi import FastAPI

from dev.identity_provider import LocalIdentityProvider
from dev.scenario_router import router as scenario_router
from dev.smtp_sink import SmtpSink
from hereabouts.core.settings import Settings
from hereabouts.main import create_app


def create_dev_app(settings: Settings, smtp_sink: SmtpSink) -> FastAPI:
    """Return the API with the local identity provider and the /dev routes."""
    identity_provider = LocalIdentityProvider()
    app = create_app(settings, identity_provider.identity_providers)
    app.include_router(identity_provider.router)
    app.include_router(smtp_sink.router)
    app.include_router(scenario_router)
    return app
