from collections.abc import Iterable, Iterator
from itertools import groupby
from typing import TypeVar

from reportlab.lib.colors import black

from spalla.sheet import board
from spalla.sheet.page import AREA_WIDTH_MM, BODY, INK, SMALL, STRONG, Box, Page

Value = TypeVar("Value")

CENTER_MM = AREA_WIDTH_MM / 2
# With its white border, the board fits the cover of a 6 x 9 inch book.
BORDER_X_MM = 6
BORDER_Y_MM = 10
CUT_WIDTH_MM = board.WIDTH_MM + 2 * BORDER_X_MM
CUT_BOX = Box(CENTER_MM - CUT_WIDTH_MM / 2, 14, CUT_WIDTH_MM, board.HEIGHT_MM + 2 * BORDER_Y_MM)
CUT_MARK_LENGTH_MM = 4
CUT_MARK_GAP_MM = 1.5
LINE_WIDTH_MM = 0.2
RULER_LENGTH_MM = 100
RULER_TOP_MM = 241
# At this resolution every edge of a square or a marker cell lies on a pixel boundary.
PIXELS_PER_SQUARE = 32


def draw_board_page(page: Page) -> None:
    page.fill_boxes(list(_trace_board()), black)
    _draw_cut_guides(page)
    _draw_ruler(page)


def _trace_board() -> Iterator[Box]:
    """Yield the black areas of OpenCV's own image of the board, as vector rectangles."""
    image = board.create_charuco_board().generateImage(
        (board.COLUMN_COUNT * PIXELS_PER_SQUARE, board.ROW_COUNT * PIXELS_PER_SQUARE)
    )
    pixel_mm = board.SQUARE_SIZE_MM / PIXELS_PER_SQUARE
    left, top = CUT_BOX.left + BORDER_X_MM, CUT_BOX.top + BORDER_Y_MM
    for row, y, height in _iterate_runs(image.tolist()):
        for brightness, x, width in _iterate_runs(row):
            if brightness == 0:
                yield Box(
                    left + x * pixel_mm, top + y * pixel_mm, width * pixel_mm, height * pixel_mm
                )


def _iterate_runs(values: Iterable[Value]) -> Iterator[tuple[Value, int, int]]:
    """Yield the value, start index and length of each run of equal values."""
    start = 0
    for value, run in groupby(values):
        length = len(list(run))
        yield value, start, length
        start += length


def _draw_cut_guides(page: Page) -> None:
    page.draw_dashed_outline(CUT_BOX)
    right, bottom = CUT_BOX.left + CUT_BOX.width, CUT_BOX.top + CUT_BOX.height
    before, after = -CUT_MARK_GAP_MM - CUT_MARK_LENGTH_MM, CUT_MARK_GAP_MM
    half_line = LINE_WIDTH_MM / 2
    for x, offset_x, anchor in ((CUT_BOX.left, before, -0.4), (right, after, 1.4)):
        for y, offset_y, baseline in ((CUT_BOX.top, before, 4.5), (bottom, after, -2.8)):
            horizontal = Box(x + offset_x, y - half_line, CUT_MARK_LENGTH_MM, LINE_WIDTH_MM)
            vertical = Box(x - half_line, y + offset_y, LINE_WIDTH_MM, CUT_MARK_LENGTH_MM)
            page.fill_boxes([horizontal, vertical], INK)
            page.draw_text("Tape", x, y + baseline, SMALL, anchor)
    page.draw_text("This way up", CENTER_MM, CUT_BOX.top + 4.5, SMALL, anchor=0.5)
    page.draw_text("Cut along the dashed line", CENTER_MM, CUT_BOX.top - 2, BODY, anchor=0.5)


def _draw_ruler(page: Page) -> None:
    left = CUT_BOX.left
    page.fill_boxes([Box(left, RULER_TOP_MM, RULER_LENGTH_MM, 0.5)], black)
    for position in range(RULER_LENGTH_MM + 1):
        length = 4.5 if position % 10 == 0 else 3.2 if position % 5 == 0 else 2.2
        tick = Box(left + position - LINE_WIDTH_MM / 2, RULER_TOP_MM, LINE_WIDTH_MM, length)
        page.fill_boxes([tick], black)
        if position % 10 == 0:
            page.draw_text(str(position), left + position, RULER_TOP_MM + 8, SMALL, anchor=0.5)
    text_left = left + RULER_LENGTH_MM + 7
    page.draw_text("This line must be 100 mm", text_left, RULER_TOP_MM + 2.5, STRONG)
    page.draw_paragraph(
        "That is 3 15/16 inches. If it isn’t, print again at actual size.",
        text_left,
        RULER_TOP_MM + 7.2,
        width=48,
    )
