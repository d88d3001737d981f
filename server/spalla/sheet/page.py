"""Drawing primitives over one layout area that fits both A4 and US Letter."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.units import mm
from reportlab.lib.utils import ImageReader, simpleSplit
from reportlab.pdfgen.canvas import Canvas

AREA_WIDTH_MM = 180
AREA_HEIGHT_MM = 256
LINE_SPACING = 1.3
# Exported from the app's components by dev/sheet/generateSheetAssets.ts.
ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"

INK = HexColor("#1B2422")
SECONDARY_INK = HexColor("#4B5754")
PRIMARY = HexColor("#14564F")
PRIMARY_SOFT = HexColor("#E0EFEC")
ACCENT_SOFT = HexColor("#FBEEDD")
WHITE = HexColor("#FFFFFF")


@dataclass(frozen=True)
class TextStyle:
    font: str
    size_pt: float
    colour: Color


TITLE = TextStyle("Helvetica-Bold", 24, INK)
WORDMARK = TextStyle("Helvetica-Bold", 15, PRIMARY)
HEADING = TextStyle("Helvetica-Bold", 13, INK)
STRONG = TextStyle("Helvetica-Bold", 10, INK)
BODY = TextStyle("Helvetica", 9.5, SECONDARY_INK)
SMALL = TextStyle("Helvetica", 7.5, SECONDARY_INK)


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    width: float
    height: float


class Page:
    """Coordinates are millimetres from the top left of the layout area, with y downward."""

    def __init__(self, canvas: Canvas, size_pt: tuple[float, float]) -> None:
        self.canvas = canvas
        width_pt, height_pt = size_pt
        canvas.translate((width_pt - AREA_WIDTH_MM * mm) / 2, (height_pt + AREA_HEIGHT_MM * mm) / 2)

    def draw_header(self, page_label: str) -> None:
        self.draw_text("Spalla", 0, 4, WORDMARK)
        self.draw_text(page_label, AREA_WIDTH_MM, 4, BODY, anchor=1)

    def draw_text(
        self, text: str, x: float, baseline: float, style: TextStyle, anchor: float = 0
    ) -> None:
        """`anchor` is the fraction of the text's width that lies to the left of `x`."""
        width_pt = self.canvas.stringWidth(text, style.font, style.size_pt)
        self.canvas.setFont(style.font, style.size_pt)
        self.canvas.setFillColor(style.colour)
        self.canvas.drawString(x * mm - anchor * width_pt, -baseline * mm, text)

    def draw_paragraph(self, text: str, left: float, baseline: float, width: float) -> None:
        for index, line in enumerate(simpleSplit(text, BODY.font, BODY.size_pt, width * mm)):
            self.draw_text(line, left, baseline + index * BODY.size_pt * LINE_SPACING / mm, BODY)

    def draw_panel(self, box: Box, colour: Color, radius: float) -> None:
        self.canvas.setFillColor(colour)
        self.canvas.roundRect(*_convert_to_points(box), radius * mm, stroke=0, fill=1)

    def draw_illustration(self, name: str, box: Box, background: Color) -> None:
        self.draw_panel(box, background, radius=3.5)
        # ReportLab ignores the transparency of a palette image.
        image = Image.open(ILLUSTRATION_DIRECTORY / f"{name}.png").convert("RGBA")
        self.canvas.drawImage(
            ImageReader(image),
            *_convert_to_points(box),
            mask="auto",
            preserveAspectRatio=True,
        )

    def fill_boxes(self, boxes: list[Box], colour: Color) -> None:
        """Fill all boxes as one path, so that no seam shows between neighbours."""
        path = self.canvas.beginPath()
        for box in boxes:
            path.rect(*_convert_to_points(box))
        self.canvas.setFillColor(colour)
        self.canvas.drawPath(path, stroke=0, fill=1)

    def draw_dashed_outline(self, box: Box) -> None:
        self.canvas.setStrokeColor(SECONDARY_INK)
        self.canvas.setLineWidth(0.5)
        self.canvas.setDash(4, 3)
        self.canvas.rect(*_convert_to_points(box))


def _convert_to_points(box: Box) -> tuple[float, float, float, float]:
    return box.left * mm, -(box.top + box.height) * mm, box.width * mm, box.height * mm
