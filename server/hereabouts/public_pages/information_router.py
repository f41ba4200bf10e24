"""The pages that show no data, and the assets of all pages."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from hereabouts.public_pages.rendering import STATIC_DIRECTORY, render_page

TEMPLATE_NAMES_BY_PATH = {
    "/": "landing.html",
    "/account-deletion": "account_deletion.html",
    "/draw-rules": "draw_rules.html",
    "/privacy": "privacy.html",
    "/support": "support.html",
    "/terms": "terms.html",
}

router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))


def add_page(path: str, template_name: str) -> None:
    @router.get(path)
    async def show_page(request: Request) -> HTMLResponse:
        return render_page(request, template_name)


for page_path, page_template_name in TEMPLATE_NAMES_BY_PATH.items():
    add_page(page_path, page_template_name)
