from spalla.sheet.page import (
    ACCENT_SOFT,
    AREA_WIDTH_MM,
    HEADING,
    PRIMARY,
    PRIMARY_SOFT,
    STRONG,
    TITLE,
    WHITE,
    Box,
    Page,
    TextStyle,
)

GAP_MM = 6
COLUMN_WIDTH_MM = (AREA_WIDTH_MM - GAP_MM) / 2
RIGHT_COLUMN_MM = COLUMN_WIDTH_MM + GAP_MM
TILE_HEIGHT_MM = 22
SCENE_HEIGHT_MM = 53
STEP_NUMBER = TextStyle("Helvetica-Bold", 10, WHITE)

BOARD_STEPS = (
    ("print", "Print at 100%", "One-sided, with “Fit to page” off."),
    ("ruler", "Measure the line", "The line on page 2 must be 100 mm long."),
    ("cut", "Cut out the board", "Follow the dashed line. Keep the white border."),
    ("tape", "Tape all four corners", "Flat, on a hardcover book. No tape on the squares."),
)
TWO_HELPERS = (
    "two-helpers",
    "With two helpers",
    "One films. The other holds the book at the player’s right, a little forward, with the board "
    "facing the middle of the arc. Keep the book still and never turn it.",
)
ONE_HELPER = (
    "one-helper",
    "With one helper",
    "The player sits. Fix the book on a music stand at their right, just above the shoulder and "
    "a little forward, with the board facing the middle of the arc.",
)
POSTURE = (
    "posture",
    "Stay still, with no instrument",
    "Relax the shoulders and look ahead. Wear a fitted, patterned top, and keep long hair tied "
    "back. Choose a spot with bright, even light.",
)
ARC = (
    "arc",
    "Across, then back",
    "Stay a metre away, with the phone upright and just above shoulder height. Take about "
    "30 seconds each way. The app guides you.",
)


def draw_instructions_page(page: Page) -> None:
    page.draw_text("Get ready for your shoulder scan", 0, 17, TITLE)

    _draw_step_heading(page, 1, "Make the board", 0, 24)
    step_width = (COLUMN_WIDTH_MM - GAP_MM) / 2
    for index, (name, title, text) in enumerate(BOARD_STEPS):
        box = Box(index * (step_width + GAP_MM), 33, step_width, TILE_HEIGHT_MM)
        page.draw_illustration(name, box, ACCENT_SOFT)
        _draw_caption(page, title, text, box)

    _draw_step_heading(page, 2, "Set up the book", 0, 78)
    _draw_scene(page, TWO_HELPERS, 0, 87)
    _draw_scene(page, ONE_HELPER, RIGHT_COLUMN_MM, 87)

    _draw_step_heading(page, 3, "Get the player ready", 0, 167)
    _draw_scene(page, POSTURE, 0, 176)
    _draw_step_heading(page, 4, "Walk a slow arc", RIGHT_COLUMN_MM, 167)
    _draw_scene(page, ARC, RIGHT_COLUMN_MM, 176)


def _draw_step_heading(page: Page, number: int, title: str, left: float, top: float) -> None:
    page.draw_panel(Box(left, top, 6, 6), PRIMARY, radius=3)
    page.draw_text(str(number), left + 3, top + 4.25, STEP_NUMBER, anchor=0.5)
    page.draw_text(title, left + 8.5, top + 4.6, HEADING)


def _draw_scene(page: Page, scene: tuple[str, str, str], left: float, top: float) -> None:
    name, title, text = scene
    box = Box(left, top, COLUMN_WIDTH_MM, SCENE_HEIGHT_MM)
    page.draw_illustration(name, box, PRIMARY_SOFT)
    _draw_caption(page, title, text, box)


def _draw_caption(page: Page, title: str, text: str, picture: Box) -> None:
    bottom = picture.top + picture.height
    page.draw_text(title, picture.left, bottom + 5.5, STRONG)
    page.draw_paragraph(text, picture.left, bottom + 10.2, picture.width)
