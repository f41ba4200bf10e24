from pathlib import Path

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from hereabouts.core.public_url import get_public_base_url
from hereabouts.core.settings import Settings
from hereabouts.public_pages import formatting

STATIC_DIRECTORY = Path(__file__).parent / "static"
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
}

templates = Environment(
    loader=PackageLoader("hereabouts.public_pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(
    initials=formatting.format_initials,
    quantity=formatting.format_quantity,
)


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    settings: Settings = request.app.state.settings
    base_url = get_public_base_url()
    html = templates.get_template(template_name).render(
        base_url=base_url,
        page_url=f"{base_url}{request.url.path}",
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
        **context,
    )
    return HTMLResponse(html, status_code, SECURITY_HEADERS)
