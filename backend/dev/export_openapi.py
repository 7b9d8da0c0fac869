"""Writes backend/openapi.json: python -m dev.export_openapi"""

import json

from crewline.app_factory import create_app
from crewline.providers.registry import create_providers
from dev.settings import BACKEND_DIRECTORY, create_dev_settings


def main() -> None:
    settings = create_dev_settings()
    document = create_app(settings, create_providers(settings)).openapi()
    (BACKEND_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
