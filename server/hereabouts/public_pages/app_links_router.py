"""The files that let iOS and Android open shared links in the app."""

from fastapi import APIRouter

from hereabouts.core.dependencies import AppSettings
from hereabouts.core.errors import NotFoundError

LINKED_PATH_PATTERNS = ("/e/*", "/o/*")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(settings: AppSettings) -> dict[str, object]:
    if not (settings.apple_team_id and settings.apple_bundle_id):
        raise NotFoundError
    detail = {
        "appIDs": [f"{settings.apple_team_id}.{settings.apple_bundle_id}"],
        "components": [{"/": pattern} for pattern in LINKED_PATH_PATTERNS],
    }
    return {"applinks": {"details": [detail]}}


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    if not settings.android_certificate_fingerprints:
        raise NotFoundError
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
