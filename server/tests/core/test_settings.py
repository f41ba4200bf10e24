import pytest
from pydantic import ValidationError

from hereabouts.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["changeme", "x" * 64])
def test_placeholder_secret_is_refused(settings, secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump() | {"secret_key": secret_key})
