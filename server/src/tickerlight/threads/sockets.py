from flask import Flask


def init_live_updates(app: Flask) -> None:
    pass
