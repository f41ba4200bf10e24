from typing import Annotated
from uuid import UUID

from fastapi import Path

EventIdPath = Annotated[UUID, Path(alias="id")]
