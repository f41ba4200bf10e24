from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from hereabouts.public_pages.rendering import STATIC_DIRECTORY, render_page

router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))


@router.get("/")
async def show_landing_page(request: Request) -> HTMLResponse:
    return render_page(request, "landing.html")


@router.get("/terms")
async def show_terms(request: Request) -> HTMLResponse:
    return render_page(request, "terms.html")


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> HTMLResponse:
    return render_page(request, "privacy.html")


@router.get("/draw-rules")
async def show_draw_rules(request: Request) -> HTMLResponse:
    return render_page(request, "draw_rules.html")


@router.get("/account-deletion")
async def show_account_deletion_instructions(request: Request) -> HTMLResponse:
    return render_page(request, "account_deletion.html")


@router.get("/support")
async def show_support_page(request: Request) -> HTMLResponse:
    return render_page(request, "support.html")
