from fastapi import APIRouter

router = APIRouter(tags=["Public pages"])
