from fastapi import APIRouter

router = APIRouter(tags=["retention"])
staff_router = APIRouter()
