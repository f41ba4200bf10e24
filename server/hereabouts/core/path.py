from typing import Annotated
from uuid import UUID

from fastapi import Path

# Binds `{id}` in a route's path to a parameter with a more specific name.
PathId = Annotated[UUID, Path(alias="id")]
