"""Writes openapi.json, from which the app's types are generated: `python -m dev.write_openapi`."""

import json
from typing import Any

from dayleaf.app import create_app
from dev.services import create_dev_services
from dev.settings import SERVER_DIRECTORY, DevSettings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def read_operations() -> dict[tuple[str, str], dict[str, Any]]:
    """Return the operations of openapi.json by upper-case method and path template."""
    return {
        (method.upper(), path): operation
        for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
        for method, operation in operations.items()
    }


if __name__ == "__main__":
    document = create_app(DevSettings(), create_dev_services()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
