import pytest

from tests.support.insights import close_window, create_insight, fetch_insight
from tests.support.market import set_quote


def test_wrong_call_is_explained_with_its_own_figures(session, clock, client, stock, insight):
    close_window(session, clock, stock, insight, 104)

    assert fetch_insight(client, insight)["explanation"] == (
        "Nvidia rose 4.0%, but the call needed a close of $105.00 or more on Jan 20. "
        "It closed $1.00 short."
    )


@pytest.mark.parametrize(
    ("direction", "price", "close", "expected_start", "expected_end"),
    [
        ("up", 100, 105.4, "Nvidia rose 5.4%, and", "It closed $0.40 above that."),
        ("up", 100, 105, "Nvidia rose 5.0%, and", "It closed exactly there."),
        ("up", 100, 100, "Nvidia ended flat, but", "It closed $5.00 short."),
        ("up", 0.04, 0.039, "Nvidia fell 2.5%, but", "It closed $0.0030 short."),
        ("down", 100, 93, "Nvidia fell 7.0%, and", "less on Jan 20. It closed $2.00 below that."),
        ("down", 100, 102, "Nvidia rose 2.0%, but", "less on Jan 20. It closed $7.00 too high."),
    ],
)
def test_explanation_states_the_move_and_the_margin(
    session, clock, client, user, stock, direction, price, close, expected_start, expected_end
):
    set_quote(session, stock, price)
    insight = create_insight(session, user, stock, direction=direction)

    close_window(session, clock, stock, insight, close)

    explanation = fetch_insight(client, insight)["explanation"]
    assert explanation.startswith(expected_start)
    assert explanation.endswith(expected_end)


def test_open_call_explains_what_it_needs(client, insight):
    assert fetch_insight(client, insight)["explanation"].startswith(
        "This call will be Right if Nvidia closes at $105.00 or more on Jan 20"
    )
