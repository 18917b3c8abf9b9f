from collections.abc import Sequence
from statistics import fmean

import click
from flask.cli import AppGroup

from tickerlight.core.connectivity import exit_on_database_failure
from tickerlight.core.database import get_session
from tickerlight.insights.models import SetupName
from tickerlight.insights.replay import ReplayedCall, replay_stored_histories

commands = AppGroup("insights", help="Evaluate insight setups.")


@commands.command("replay")
@exit_on_database_failure()
def replay_insights() -> None:
    """Print each setup's hit rate over the stored history, beside its base rate."""
    calls = list(replay_stored_histories(get_session()))
    if not calls:
        raise click.ClickException("The stored history yields no graded call. Import more candles.")
    click.echo(f"{'Setup':<20}{'Calls':>8}{'Hit rate':>11}{'Base rate':>11}{'Difference':>12}")
    for setup_name in SetupName:
        if setup_calls := [call for call in calls if call.signal.setup_name is setup_name]:
            click.echo(_format_row(setup_name, setup_calls))
    click.echo(_format_row("all", calls))


def _format_row(label: str, calls: Sequence[ReplayedCall]) -> str:
    hit_rate = 100 * fmean(call.is_right for call in calls)
    base_rate = fmean(call.signal.base_rate for call in calls)
    rates = f"{hit_rate:>10.1f}%{base_rate:>10.1f}%{hit_rate - base_rate:>+12.1f}"
    return f"{label:<20}{len(calls):>8,}{rates}"
