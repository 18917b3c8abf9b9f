from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import event, func, select

from tickerlight.core.database import get_engine


def count_rows(session, table):
    return session.scalar(select(func.count()).select_from(table))


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    engine = get_engine()
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)


def run_concurrently(function, count):
    """Call `function(index)` from `count` threads that start together; return the results."""
    barrier = Barrier(count)

    def call_function(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_function, range(count)))
