"""Prints HTML to PDF with Chromium, in place of the phone's print service."""

import os
import shutil
import subprocess
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi import FastAPI, HTTPException, Response
from fastapi.middleware.cors import CORSMiddleware
from pydantic import BaseModel

EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]
TIMEOUT_SECONDS = 60
# The document runs no script and loads no file or URL.
DOCUMENT_PREFIX = (
    '<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" '
    "content=\"default-src 'none'; img-src data:; style-src 'unsafe-inline'\">"
)

app = FastAPI(openapi_url=None)
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["POST"],
)


class PrintRequest(BaseModel):
    html: str


def find_chromium() -> str:
    for path in (os.getenv("CHROMIUM_PATH"), *map(shutil.which, EXECUTABLE_NAMES)):
        if path:
            return path
    detail = "Chromium is not on PATH. Install it or set CHROMIUM_PATH."
    raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE, detail)


@app.post("/pdf")
def print_pdf(body: PrintRequest) -> Response:
    with TemporaryDirectory(ignore_cleanup_errors=True) as directory:
        html_path, pdf_path = Path(directory, "input.html"), Path(directory, "output.pdf")
        html_path.write_text(DOCUMENT_PREFIX + body.html, "utf-8")
        options = [f"--user-data-dir={directory}", f"--print-to-pdf={pdf_path}"]
        # Chromium refuses to start its sandbox as root, which is the user in CI.
        if os.geteuid() == 0:
            options.append("--no-sandbox")
        subprocess.run(
            [
                find_chromium(),
                "--headless",
                "--no-pdf-header-footer",
                "--disable-background-networking",
                *options,
                html_path.as_uri(),
            ],
            check=True,
            capture_output=True,
            timeout=TIMEOUT_SECONDS,
        )
        return Response(pdf_path.read_bytes(), media_type="application/pdf")
