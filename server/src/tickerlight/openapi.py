"""Prints the OpenAPI document: `python -m tickerlight.openapi > openapi.json`."""

import json

from tickerlight import registry
from tickerlight.core.api import Api


def render_openapi_document() -> str:
    app = Api()
    for blueprint in [*registry.PUBLIC_BLUEPRINTS, *registry.AUTHENTICATED_BLUEPRINTS]:
        app.register_api(blueprint)
    return json.dumps(app.api_doc, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(render_openapi_document())
