from fastapi import APIRouter

router = APIRouter(tags=["uploads"])
staff_router = APIRouter()
