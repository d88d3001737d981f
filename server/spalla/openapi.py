"""Writes the API description: `python -m spalla.openapi`."""

import json
from pathlib import Path

from spalla.app import create_routed_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
