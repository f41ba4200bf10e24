"""Writes server/openapi.json from the production routes: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from hereabouts.core.settings import Settings
from hereabouts.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# Building the document connects to nothing, so the values only need to be well formed.
PLACEHOLDER_SETTINGS = Settings.model_construct(
    database_url="postgresql://",
    rate_limit_storage_url="memory://",
    media_directory=Path("media"),
)


def render_openapi_document() -> str:
    document = create_app(PLACEHOLDER_SETTINGS).openapi()
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
