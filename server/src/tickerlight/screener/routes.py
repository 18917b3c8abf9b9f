from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ErrorResponse
from tickerlight.quotas.schemas import QuotaExceededResponse
from tickerlight.screener.history import list_recent_screens
from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.runs import run_screen
from tickerlight.screener.saved_screens import delete_screen, list_saved_screens, save_screen
from tickerlight.screener.schemas import (
    RecentScreenList,
    SavedScreenList,
    SavedScreenPath,
    SavedScreenRequest,
    SavedScreenResponse,
    ScreenDefinition,
    ScreenInterpretation,
    ScreenRunRequest,
    ScreenRunResponse,
)

blueprint = create_blueprint("screener", __name__)


@blueprint.post("/screens/parse", responses={200: ScreenInterpretation})
def parse_screen(body: ScreenDefinition) -> ScreenInterpretation:
    """Return how a screen is read. It does not count towards the quota."""
    return interpret_screen(body)


@blueprint.post(
    "/screens/run",
    responses={200: ScreenRunResponse, 402: QuotaExceededResponse, 409: ErrorResponse},
)
def create_screen_run(body: ScreenRunRequest) -> ScreenRunResponse:
    """Rank the stocks that fit a screen. A repeated `requestId` replays the stored result."""
    session = get_session()
    response = run_screen(session, get_current_user(), body, get_current_time())
    session.commit()
    return response


@blueprint.get("/screens/recent", responses={200: RecentScreenList})
def get_recent_screens() -> RecentScreenList:
    """List the latest distinct screens, newest first."""
    return RecentScreenList(items=list_recent_screens(get_session(), get_current_user().id))


@blueprint.get("/screens/saved", responses={200: SavedScreenList})
def get_saved_screens() -> SavedScreenList:
    """List the saved screens, newest first."""
    return SavedScreenList(items=list_saved_screens(get_session(), get_current_user().id))


@blueprint.put("/screens/saved/<id>", responses={200: SavedScreenResponse, 409: ErrorResponse})
def put_saved_screen(path: SavedScreenPath, body: SavedScreenRequest) -> SavedScreenResponse:
    """Save or rename a screen. The app generates `id`."""
    session = get_session()
    response = save_screen(session, get_current_user().id, path.id, body, get_current_time())
    session.commit()
    return response


@blueprint.delete("/screens/saved/<id>", responses={204: None})
def delete_saved_screen(path: SavedScreenPath) -> NoContent:
    """Delete a saved screen."""
    session = get_session()
    delete_screen(session, get_current_user().id, path.id)
    session.commit()
    return NO_CONTENT
