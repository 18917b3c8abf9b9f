"""Scores the assistant's interpretation of labelled questions.

Usage: DATABASE_URL=... python -m evaluation.chat_questions FILE.jsonl...

The database supplies the company directory, so it must hold the companies that the files name.
"""

from pathlib import Path

import click
from flask import Flask

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.assistant.understanding.interpreter import interpret_question
from tickerlight.core.database import get_session, init_database
from tickerlight.core.schemas import Schema
from tickerlight.core.settings import DatabaseSettings, load_settings
from tickerlight.market.directory import CompanyDirectory, get_directory


class QuestionCase(Schema):
    text: str
    intent: Intent
    symbols: list[str]
    thread_symbol: str | None = None
    # The question asked just before this one, in the same thread.
    previous_text: str | None = None


def load_cases(path: Path) -> list[QuestionCase]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [QuestionCase.model_validate_json(line) for line in lines if line.strip()]


def interpret_case(directory: CompanyDirectory, case: QuestionCase) -> Interpretation:
    previous = None
    if case.previous_text:
        previous = interpret_question(directory, case.previous_text, case.thread_symbol)
    return interpret_question(directory, case.text, case.thread_symbol, previous)


def is_correct(case: QuestionCase, question: Interpretation) -> bool:
    """Asking which intent was meant counts as wrong, even if the best guess is correct."""
    has_expected_symbols = set(question.symbols) == set(case.symbols)
    return question.intent is case.intent and has_expected_symbols and not question.alternatives


def load_directory() -> CompanyDirectory:
    app = Flask(__name__)
    init_database(app, load_settings(DatabaseSettings).database_url)
    with app.app_context():
        return get_directory(get_session())


@click.command()
@click.argument(
    "paths", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
def evaluate_interpreter(paths: tuple[Path, ...]) -> None:
    """Print each question of PATHS that the assistant misreads, and the total."""
    cases = [case for path in paths for case in load_cases(path)]
    if not cases:
        raise click.UsageError("PATHS contain no cases")
    directory = load_directory()
    correct_count = 0
    for case in cases:
        question = interpret_case(directory, case)
        if is_correct(case, question):
            correct_count += 1
        else:
            actual = f"{question.intent} {question.symbols}"
            suffix = " (unsure)" if question.alternatives else ""
            click.echo(f"{case.text}: expected {case.intent} {case.symbols}, got {actual}{suffix}")
    click.echo(f"Correct: {correct_count} of {len(cases)} ({correct_count / len(cases):.1%})")


if __name__ == "__main__":
    evaluate_interpreter()
