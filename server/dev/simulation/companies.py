"""The simulated securities. Their names are real; every figure is invented."""

import csv
from datetime import date
from pathlib import Path

from pydantic import BaseModel

# Prices and earnings fluctuate around a trend that passes through each company's figures then.
REFERENCE_DATE = date(2026, 1, 1)


class SimulatedCompany(BaseModel, frozen=True):
    symbol: str
    name: str
    exchange: str
    # Empty for an ETF.
    sector: str
    industry: str
    price: float
    market_cap_billions: float
    # Negative for a company that makes a loss.
    pe: float
    dividend_yield: float

    @property
    def is_etf(self) -> bool:
        return not self.sector

    @property
    def share_count(self) -> int:
        return round(self.market_cap_billions * 1e9 / self.price)

    @property
    def annual_growth(self) -> float:
        """The trend of price, revenue and profit. A higher P/E comes with faster growth."""
        return 0.08 if self.is_etf else min(max((self.pe - 12) / 200, -0.04), 0.25)


def _load_companies() -> list[SimulatedCompany]:
    with Path(__file__).with_name("companies.csv").open(encoding="utf-8", newline="") as file:
        return [SimulatedCompany.model_validate(row) for row in csv.DictReader(file)]


COMPANIES = _load_companies()
