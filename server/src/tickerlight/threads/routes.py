from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("threads", __name__)
