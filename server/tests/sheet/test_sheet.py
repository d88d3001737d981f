import cv2
import numpy as np
import pypdfium2
import pytest

from spalla.sheet.board import create_charuco_board
from tests.responses import get_error

PIXELS_PER_MM = 12
POINTS_PER_MM = 72 / 25.4
PAPER_SIZES_MM = {"a4": (210, 297), "letter": (215.9, 279.4)}
PRINTER_MARGIN_MM = 10


@pytest.fixture(params=PAPER_SIZES_MM)
def paper(request):
    return request.param


@pytest.fixture
def document(client, paper):
    return pypdfium2.PdfDocument(client.get("/sheet", params={"paper": paper}).content)


def rasterise_page(page):
    return page.render(scale=PIXELS_PER_MM / POINTS_PER_MM, grayscale=True).to_numpy().squeeze()


def detect_corners_mm(page):
    detector = cv2.aruco.CharucoDetector(create_charuco_board())
    corners, ids, _, _ = detector.detectBoard(rasterise_page(page))
    return corners.reshape(-1, 2) / PIXELS_PER_MM, ids.ravel().tolist()


def test_sheet_is_a_named_pdf(client, paper):
    response = client.get("/sheet", params={"paper": paper})

    assert response.headers["content-type"] == "application/pdf"
    assert f'filename="spalla-sheet-{paper}.pdf"' in response.headers["content-disposition"]


def test_sheet_has_two_pages_of_the_requested_paper(document, paper):
    sizes_mm = np.array([page.get_size() for page in document]) / POINTS_PER_MM

    np.testing.assert_allclose(sizes_mm, [PAPER_SIZES_MM[paper]] * 2, atol=0.1)


def test_opencv_finds_all_24_inner_corners(document):
    _, ids = detect_corners_mm(document[1])

    assert ids == list(range(24))


def test_every_square_measures_28_mm(document):
    grid = detect_corners_mm(document[1])[0].reshape(6, 4, 2)

    for axis in (0, 1):
        side_lengths_mm = np.linalg.norm(np.diff(grid, axis=axis), axis=2)
        np.testing.assert_allclose(side_lengths_mm, 28, atol=0.1)


def test_check_line_measures_100_mm(document):
    last_corner_y_mm = detect_corners_mm(document[1])[0][:, 1].max()
    below_board = rasterise_page(document[1])[round((last_corner_y_mm + 30) * PIXELS_PER_MM) :]

    _, _, statistics, _ = cv2.connectedComponentsWithStats((below_board < 128).astype(np.uint8))

    widest_mark_mm = statistics[1:, cv2.CC_STAT_WIDTH].max() / PIXELS_PER_MM
    # The two end ticks each extend 0.1 mm beyond the line.
    assert widest_mark_mm == pytest.approx(100.2, abs=0.15)


def test_nothing_is_drawn_in_the_printer_margins(document):
    margin = PRINTER_MARGIN_MM * PIXELS_PER_MM

    for page in document:
        has_ink = rasterise_page(page) < 250
        assert has_ink.sum() == has_ink[margin:-margin, margin:-margin].sum()


@pytest.mark.parametrize(
    "instruction",
    [
        "Print at 100%",
        "With one helper",
        "With two helpers",
        "never turn it",
        "no instrument",
        "fitted, patterned top",
        "hair tied back",
        "even light",
    ],
)
def test_first_page_gives_each_instruction(client, instruction):
    page = pypdfium2.PdfDocument(client.get("/sheet").content)[0]

    assert instruction in " ".join(page.get_textpage().get_text_bounded().split())


def test_unknown_paper_is_refused(client):
    response = client.get("/sheet", params={"paper": "a3"})

    assert get_error(response) == (422, "invalid_request")
