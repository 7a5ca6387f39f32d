"""Prints the OpenAPI document: `python -m app.openapi > openapi.json`."""

import json

from app.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
