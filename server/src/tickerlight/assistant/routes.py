from flask import Response, stream_with_context

from tickerlight.accounts.authentication import get_current_user
from tickerlight.assistant.conversation import accept_question
from tickerlight.assistant.explanations import explain_term
from tickerlight.assistant.language_model import get_language_model
from tickerlight.assistant.schemas import ChatEvent, ChatRequest, Explanation, ExplanationQuery
from tickerlight.assistant.streaming import stream_answer
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ErrorResponse
from tickerlight.market.securities import require_security
from tickerlight.quotas.schemas import QuotaExceededResponse

NDJSON_MEDIA_TYPE = "application/x-ndjson"

blueprint = create_blueprint("assistant", __name__)


@blueprint.post("/chat", responses={200: ChatEvent, 402: QuotaExceededResponse, 409: ErrorResponse})
def post_question(body: ChatRequest) -> Response:
    """Store a question and stream its answer, one event a line."""
    session, language_model = get_session(), get_language_model()
    accepted = accept_question(
        session, get_current_user(), body, get_current_time(), can_reword=language_model is not None
    )
    session.commit()
    lines = (f"{event.model_dump_json()}\n" for event in stream_answer(accepted, language_model))
    # X-Accel-Buffering stops nginx from holding the events back.
    headers = {"X-Accel-Buffering": "no"}
    return Response(stream_with_context(lines), mimetype=NDJSON_MEDIA_TYPE, headers=headers)


# flask-openapi documents every response schema as application/json.
_chat_content = blueprint.paths["/chat"].post.responses["200"].content
_chat_content[NDJSON_MEDIA_TYPE] = _chat_content.pop("application/json")


@blueprint.get("/explanations", responses={200: Explanation})
def get_explanation(query: ExplanationQuery) -> Explanation:
    """Explain a term with a stock's current value. This uses no quota."""
    session = get_session()
    security = require_security(session, query.symbol)
    return explain_term(
        session, get_current_user(), query.term, security.symbol, get_current_time()
    )
