from decimal import Decimal
from pathlib import Path
from unittest.mock import patch

import pytest

from tests.support.clock import parse_eastern_time
from tests.support.ingestion import select_rows, select_values
from tickerlight.ingestion.kinds import MAX_BATCH_SIZE
from tickerlight.market.models import DailyCandle, Security, Split
from tickerlight.news.models import Headline

CANDLES = "date,open,high,low,close,volume\n2027-01-11,60,60,60,60,100\n"


@pytest.fixture
def import_files(app, tmp_path):
    """Return a function that writes files by relative path and then runs `flask market import`."""

    def run_command(texts_by_path, *options):
        for relative_path, text in texts_by_path.items():
            (tmp_path / relative_path).parent.mkdir(exist_ok=True)
            (tmp_path / relative_path).write_text(text)
        arguments = ["market", "import", str(tmp_path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_command


def test_imported_figures_are_served_at_the_current_price(import_files, client):
    import_files(
        {
            "candles/ACME.csv": CANDLES,
            "fundamentals/all.csv": "Symbol,Price,Earnings/Share,Dividend Yield\nACME,30,3,0.04",
            "financials/ACME.csv": "fiscal_quarter_end,revenue\n2025-09-30,100\n2026-09-30,110",
            "earnings/all.csv": "ticker,earnings_dt,eps_actual\nACME,2026-10-29 16:00:00-04:00,0.8",
        }
    )

    fundamentals = client.get("/fundamentals?symbol=ACME").json

    expected = {"pe": 20, "dividendYield": 2, "revenueGrowthYoY": 10, "lastEps": 0.8}
    assert {name: fundamentals[name] for name in expected} == expected


def test_exchange_list_yields_only_stocks_and_etfs(import_files, session):
    lines = [
        "ACT Symbol|Security Name|Exchange|ETF|Test Issue",
        "ACME |Acme Corporation Common Stock|N|N|N",
        "ACME$A|Acme Corporation Series A|N|N|N",
        "ACMP|Acme Corporation 6.5% Series B Preferred Shares|N|N|N",
        "ACME.W|Acme Corporation Warrants|N|N|N",
        "PREF|Example 5% Preferred ETF|P|Y|N",
        "ZTST|Test Stock|N|N|Y",
        "File Creation Time: 0111202718:01||||",
    ]

    import_files({"symbols/listed.txt": "\n".join(lines)})

    assert select_rows(session, Security.symbol, Security.exchange, Security.is_etf) == [
        ("ACME", "NYSE", False),
        ("PREF", "NYSE Arca", True),
    ]


@pytest.mark.parametrize("ratio", ["3:2", "3/2", "3-for-2", "1.5", '"1,5"'])
def test_split_ratio_has_several_spellings(import_files, session, ratio):
    import_files(
        {"candles/ACME.csv": CANDLES, "splits/ACME.csv": f"Date,Ratio\n2024-06-10,{ratio}"}
    )

    [(new_shares, old_shares)] = select_rows(session, Split.new_shares, Split.old_shares)
    assert new_shares / old_shares == Decimal("1.5")


def test_news_file_is_tagged_by_its_name_and_timed_in_new_york(import_files, session):
    news = "Published,Source,Title,Url\n2027-01-11 20:30,Wire,Rates &amp; you,https://example.com/1"

    import_files({"candles/ACME.csv": CANDLES, "news/ACME.csv": news})

    assert select_rows(session, Headline.text, Headline.published_at) == [
        ("Rates & you", parse_eastern_time("2027-01-11 20:30"))
    ]


def test_skipped_row_is_reported_by_file_line_and_reason(import_files):
    result = import_files({"candles/ACME.csv": f"{CANDLES}2027-01-09,1,1,1,1,1"})

    assert "candles/ACME.csv:3: skipped: 2027-01-09 is not a trading day" in result.output
    assert result.exit_code == 0


def test_unusable_file_fails_the_command_but_not_the_other_files(import_files, session):
    result = import_files({"candles/AAA.csv": "no table", "candles/ACME.csv": CANDLES})

    assert "candles/AAA.csv: not imported: no header row" in result.stderr
    assert (result.exit_code, select_values(session, DailyCandle.close)) == (1, [60])


def test_file_that_fails_after_its_first_batch_stores_nothing(import_files, session):
    lines = [
        "symbol,date,open,high,low,close,volume",
        "ACME,2027-01-11,1,1,1,1,1",
        *["ACME,2027-01-08,,,,,"] * MAX_BATCH_SIZE,
        *[f"WEEK,2026-11-{day:02},1,1,1,1,1" for day in range(2, 31, 7)],
    ]

    import_files({"candles/prices.csv": "\n".join(lines)})

    assert select_values(session, DailyCandle.close) == []


def test_unchanged_file_is_not_imported_again(import_files):
    import_files({"candles/ACME.csv": CANDLES})

    assert import_files({}).output == "No file has changed since the last import.\n"


def test_forced_import_is_idempotent(import_files, session):
    import_files({"candles/ACME.csv": CANDLES})

    result = import_files({}, "--force")

    assert "1 of 1 files imported" in result.output
    assert select_rows(session, DailyCandle.close, DailyCandle.volume) == [(60, 100)]


def test_file_without_an_accepted_row_is_tried_again(import_files, session):
    import_files({"splits/ACME.csv": "Date,Ratio\n2024-06-10,10"})

    import_files({"candles/ACME.csv": CANDLES})

    assert select_values(session, Split.new_shares) == [10]


def test_later_symbol_list_still_wins_after_an_earlier_one_changes(import_files, session):
    import_files({"symbols/a.csv": "Symbol\nACME", "symbols/b.csv": "Symbol,Sector\nACME,Energy"})

    import_files({"symbols/a.csv": "Symbol,Name,Sector\nACME,Acme,Finance"})

    assert select_rows(session, Security.name, Security.sector) == [("Acme", "Energy")]


def test_interrupted_import_resumes_with_the_overriding_symbol_list(import_files, session):
    import_files({"symbols/a.csv": "Symbol\nACME", "symbols/b.csv": "Symbol,Sector\nACME,Energy"})
    changed_list = "Symbol,Sector\nACME,Finance"
    with patch.object(Path, "read_bytes", side_effect=[changed_list.encode(), KeyboardInterrupt]):
        import_files({"symbols/a.csv": changed_list})

    import_files({})

    assert select_values(session, Security.sector) == ["Energy"]


def test_directory_without_data_files_is_an_error(import_files):
    result = import_files({"ACME.csv": CANDLES, "candles/.DS_Store": ""})

    assert (result.exit_code, "has no files in any of symbols/" in result.stderr) == (1, True)
