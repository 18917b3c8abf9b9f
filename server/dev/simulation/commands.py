from flask.cli import AppGroup

commands = AppGroup("feed", help="Run the simulated market feed.")
