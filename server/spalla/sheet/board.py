"""The ChArUco board: one definition for the sheet, the worker and the detector training.

The constants import without OpenCV, which is too slow for the start-up path of the API.
"""

from typing import TYPE_CHECKING

if TYPE_CHECKING:
    import cv2

COLUMN_COUNT = 5
ROW_COUNT = 7
SQUARE_SIZE_MM = 28
MARKER_SIZE_MM = 21
DICTIONARY_NAME = "DICT_6X6_250"

WIDTH_MM = COLUMN_COUNT * SQUARE_SIZE_MM
HEIGHT_MM = ROW_COUNT * SQUARE_SIZE_MM
INNER_CORNER_COUNT = (COLUMN_COUNT - 1) * (ROW_COUNT - 1)


def create_charuco_board() -> "cv2.aruco.CharucoBoard":
    """Return the OpenCV board. Its object points are in millimetres."""
    import cv2

    dictionary = cv2.aruco.getPredefinedDictionary(getattr(cv2.aruco, DICTIONARY_NAME))
    return cv2.aruco.CharucoBoard(
        (COLUMN_COUNT, ROW_COUNT), SQUARE_SIZE_MM, MARKER_SIZE_MM, dictionary
    )
