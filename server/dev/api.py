"""The development API: `uvicorn dev.api:app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.context import create_dev_context
from spalla.app import create_app

# The browser preview is the only client that needs CORS.
app = CORSMiddleware(
    create_app(create_dev_context()),
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Upload-Offset", "Upload-Length", "Retry-After"],
)
