import re

import pytest

from hereabouts.main import create_app

DOCUMENT_PATHS = ["/terms", "/privacy", "/draw-rules", "/account-deletion", "/support"]


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
async def test_document_names_the_operator(client, settings, path):
    html = (await client.get(path)).text

    assert settings.operator_name in html
    assert f"mailto:{settings.operator_email}" in html


async def test_every_link_and_asset_of_the_landing_page_exists(client):
    paths = set(re.findall(r'(?:href|src)="(/.*?)"', (await client.get("/")).text))

    missing_paths = [path for path in paths if not (await client.get(path)).is_success]

    assert "/static/pages.css" in paths
    assert missing_paths == []


async def test_landing_page_links_only_to_configured_stores(create_client, settings):
    store_url = "https://apps.apple.com/app/id1"
    client = create_client(create_app(settings.model_copy(update={"app_store_url": store_url})))

    html = (await client.get("/")).text

    assert store_url in html
    assert "Android" not in html
