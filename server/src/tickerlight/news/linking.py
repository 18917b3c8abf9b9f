"""Links a headline to the companies that it names or is tagged with, and scores it for each."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass

from tickerlight.market.directory import CompanyDirectory
from tickerlight.market.mentions import find_headline_mentions
from tickerlight.news.sentiment.features import extract_features
from tickerlight.news.sentiment.model import SentimentPrediction, load_sentiment_model
from tickerlight.news.sentiment.tokens import Span


@dataclass(frozen=True)
class CompanyLink:
    security_id: int
    is_named: bool
    prediction: SentimentPrediction


class HeadlineLinker:
    def __init__(self, directory: CompanyDirectory) -> None:
        self._directory = directory
        self._model = load_sentiment_model()
        # The share classes of a company have one name, and share its news.
        self._security_ids_by_name: dict[str, list[int]] = defaultdict(list)
        for company in directory.companies:
            self._security_ids_by_name[company.name].append(company.security_id)

    def link_headline(self, text: str, tagged_symbols: Collection[str]) -> list[CompanyLink]:
        mentions = find_headline_mentions(self._directory, text, tagged_symbols=tagged_symbols)
        tagged_companies = filter(
            None, map(self._directory.companies_by_symbol.get, tagged_symbols)
        )
        spans_by_id: dict[int, list[Span]] = {
            company.security_id: [] for company in tagged_companies
        }
        for mention in mentions:
            for security_id in self._security_ids_by_name[mention.company.name]:
                spans_by_id.setdefault(security_id, []).append((mention.start, mention.end))

        all_spans = [(mention.start, mention.end) for mention in mentions]
        return [
            CompanyLink(
                security_id=security_id,
                is_named=bool(spans),
                prediction=self._model.predict_sentiment(extract_features(text, spans, all_spans)),
            )
            for security_id, spans in spans_by_id.items()
        ]
