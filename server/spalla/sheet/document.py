from enum import StrEnum
from functools import cache
from io import BytesIO

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas

from spalla.sheet.board_page import draw_board_page
from spalla.sheet.instructions_page import draw_instructions_page
from spalla.sheet.page import Page


class Paper(StrEnum):
    A4 = "a4"
    LETTER = "letter"


PAGE_SIZES = {Paper.A4: A4, Paper.LETTER: LETTER}
PAPER_NAMES = {Paper.A4: "A4", Paper.LETTER: "US Letter"}
PAGE_DRAWERS = (draw_instructions_page, draw_board_page)


@cache
def render_sheet(paper: Paper) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=PAGE_SIZES[paper], invariant=1, lang="en-GB")
    canvas.setTitle("Spalla scan sheet")
    canvas.setAuthor("Spalla")
    # Makes actual size the default in the print dialogs that honour it.
    canvas.setViewerPreference("PrintScaling", "None")
    for page_number, draw_page in enumerate(PAGE_DRAWERS, start=1):
        page = Page(canvas, PAGE_SIZES[paper])
        page.draw_header(f"{PAPER_NAMES[paper]}  ·  Page {page_number} of {len(PAGE_DRAWERS)}")
        draw_page(page)
        canvas.showPage()
    canvas.save()
    return output.getvalue()
