from typing import Any

from fastapi import APIRouter, Response

from spalla.schemas import BINARY_SCHEMA
from spalla.sheet.document import Paper, render_sheet

router = APIRouter(tags=["sheet"])

MEDIA_TYPE = "application/pdf"
_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {MEDIA_TYPE: {"schema": BINARY_SCHEMA}}}
}


@router.get("/sheet", response_class=Response, responses=_RESPONSES)
def download_sheet(paper: Paper = Paper.A4) -> Response:
    """The two-page PDF. It is the same for every order, so it needs no token."""
    disposition = f'inline; filename="spalla-sheet-{paper}.pdf"'
    return Response(
        render_sheet(paper), media_type=MEDIA_TYPE, headers={"Content-Disposition": disposition}
    )
