import pytest

from tests.support.api import ALERT_ID, SAMPLE_REQUESTS, SAVED_SCREEN_ID, THREAD_ID, send_request

LABELS_WITH_AN_OWNED_ID = [
    label
    for label, request in SAMPLE_REQUESTS.items()
    if any(owned_id in repr(request) for owned_id in (ALERT_ID, SAVED_SCREEN_ID, THREAD_ID))
]


def test_every_path_parameter_is_a_symbol_or_an_owned_id():
    other_labels = set(SAMPLE_REQUESTS) - set(LABELS_WITH_AN_OWNED_ID)

    assert {name for label in other_labels for name in SAMPLE_REQUESTS[label].path} == {"symbol"}


@pytest.mark.parametrize("label", LABELS_WITH_AN_OWNED_ID)
def test_id_is_found_only_for_its_owner(sample_data, client, other_client, label):
    other_response = send_request(other_client, SAMPLE_REQUESTS[label])
    owner_response = send_request(client, SAMPLE_REQUESTS[label])

    assert other_response.status_code == 404
    assert owner_response.status_code in (200, 204)
