from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("watchlist", __name__)
