import pytest

from tickerlight.news.sentiment.features import extract_features
from training.datasets import PROJECT_EXAMPLES_PATH, read_examples
from training.fitting import train_model
from training.train_sentiment import split_folds


@pytest.fixture(scope="module")
def examples():
    return read_examples(PROJECT_EXAMPLES_PATH)


def test_rows_of_one_headline_stay_in_one_fold(examples):
    for training_indices, test_indices in split_folds(examples):
        training_keys = {examples[index].headline_key for index in training_indices}

        assert training_keys.isdisjoint(examples[index].headline_key for index in test_indices)


def test_reposts_with_another_link_are_one_headline(tmp_path):
    path = tmp_path / "posts.csv"
    path.write_text(
        "text,entity,label\n"
        "Oil falls https://example.com/a,,negative\n"
        "Oil falls. https://example.com/b,,negative\n"
    )

    assert len({example.headline_key for example in read_examples(path)}) == 1


def test_trained_model_scores_an_unseen_word_through_its_class(examples):
    model = train_model(examples)

    prediction = model.predict_sentiment(extract_features("Acme plummets", [(0, 4)]))

    assert prediction.sentiment == "negative"
