"""Links a headline to the companies that it names or is tagged with, and scores it for each."""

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


def link_headline(
    directory: CompanyDirectory, text: str, tagged_symbols: Collection[str]
) -> list[CompanyLink]:
    mentions = find_headline_mentions(directory, text, tagged_symbols=tagged_symbols)
    tagged_companies = filter(None, map(directory.companies_by_symbol.get, tagged_symbols))
    spans_by_id: dict[int, list[Span]] = {company.security_id: [] for company in tagged_companies}
    for mention in mentions:
        spans_by_id.setdefault(mention.company.security_id, []).append((mention.start, mention.end))

    model = load_sentiment_model()
    company_spans = [(mention.start, mention.end) for mention in mentions]
    return [
        CompanyLink(
            security_id=security_id,
            is_named=bool(spans),
            prediction=model.predict_sentiment(extract_features(text, spans, company_spans)),
        )
        for security_id, spans in spans_by_id.items()
    ]
