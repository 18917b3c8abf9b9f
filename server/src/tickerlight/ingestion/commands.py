"""The `flask market ...` commands."""

from collections.abc import Sequence
from itertools import groupby, islice

import click
from flask.cli import AppGroup

from tickerlight.core.clock import get_current_time
from tickerlight.core.connectivity import exit_on_database_failure
from tickerlight.core.database import get_session
from tickerlight.ingestion.derived_tables import refresh_derived_tables
from tickerlight.ingestion.files import importer
from tickerlight.ingestion.files.importer import FileResult, ImportLocationError
from tickerlight.ingestion.files.sources import SourceFile

MAX_LISTED_SKIPPED_ROWS = 3

commands = AppGroup("market", help="Load market data.")


@commands.command("import")
@click.argument("location")
@click.option("--force", is_flag=True, help="Also import the files that have not changed.")
@click.option("--verbose", is_flag=True, help="List every skipped row, not a file's first few.")
@exit_on_database_failure()
def import_market_data(location: str, force: bool, verbose: bool) -> None:
    """Import the files under LOCATION, a directory or an s3:// prefix.

    They are in its symbols/, candles/, fundamentals/, financials/, earnings/, splits/ and news/.
    """
    if not run_import(location, force=force, verbose=verbose):
        raise SystemExit(1)


def run_import(location: str, *, force: bool = False, verbose: bool = False) -> bool:
    """Import `location` and print a report. Return whether every file was imported."""
    try:
        files = importer.list_pending_files(get_session(), location, force=force)
    except ImportLocationError as error:
        raise click.ClickException(str(error)) from None
    if not files:
        click.echo("No file has changed since the last import.")
        return True
    results = []
    for directory_name, directory_files in groupby(files, importer.get_directory_name):
        results += _import_directory(directory_name, list(directory_files), verbose)
    click.echo("Refreshing sector returns and screener metrics")
    refresh_derived_tables(get_session(), get_current_time())
    return not any(result.error for result in results)


def _import_directory(name: str, files: Sequence[SourceFile], verbose: bool) -> list[FileResult]:
    with click.progressbar(files, label=f"Importing {name}/", show_pos=True) as progress:
        results = [
            importer.import_file(get_session(), file, get_current_time()) for file in progress
        ]
    for file, result in zip(files, results, strict=True):
        _print_problems(file, result, verbose)
    imported_count = sum(result.error is None for result in results)
    stored_count = sum(result.stored_count for result in results)
    skipped_count = sum(len(result.skip_reasons_by_line) for result in results)
    click.echo(
        f"  {imported_count} of {len(files)} files imported: "
        f"{stored_count:,} rows accepted, {skipped_count:,} skipped"
    )
    return results


def _print_problems(file: SourceFile, result: FileResult, verbose: bool) -> None:
    skipped_count = len(result.skip_reasons_by_line)
    listed_count = skipped_count if verbose else MAX_LISTED_SKIPPED_ROWS
    for line_number, reason in islice(result.skip_reasons_by_line.items(), listed_count):
        click.echo(f"  {file.relative_path}:{line_number}: skipped: {reason}")
    if skipped_count > listed_count:
        unlisted_count = skipped_count - listed_count
        click.echo(f"  {file.relative_path}: {unlisted_count:,} more (--force --verbose lists all)")
    if result.error:
        click.echo(f"  {file.relative_path}: not imported: {result.error}", err=True)
