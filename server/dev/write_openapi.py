"""Writes openapi.json, from which the app's types are generated: `python -m dev.write_openapi`."""

import json

from dayleaf.app import create_app
from dev.services import create_dev_services
from dev.settings import SERVER_DIRECTORY, DevSettings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    document = create_app(DevSettings(), create_dev_services()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
