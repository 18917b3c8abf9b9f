from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("ingestion", __name__)
