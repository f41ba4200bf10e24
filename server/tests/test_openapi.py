from dev.export_openapi import OPENAPI_PATH, render_openapi_document


def test_committed_openapi_document_matches_the_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()

    assert is_current, "openapi.json is out of date: run `npm run generate:api`"
