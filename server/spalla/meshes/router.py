from fastapi import APIRouter

router = APIRouter(tags=["meshes"])
staff_router = APIRouter()
