from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("summaries", __name__)
