from fastapi import APIRouter

router = APIRouter(tags=["placement"])
staff_router = APIRouter()
