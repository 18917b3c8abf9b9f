import re
from pathlib import Path

from evaluation import chat_questions
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.classifier import load_classifier
from tickerlight.assistant.understanding.features import COMPANY_MASK
from tickerlight.assistant.understanding.phrases import tokenize_text
from training.train_intents import list_examples, read_training_questions

EVALUATION_PATHS = sorted(Path(chat_questions.__file__).parent.glob("chat_cases/*.jsonl"))


def normalize_question(text):
    return " ".join(tokenize_text(text))


def test_no_evaluation_question_is_a_training_example():
    examples = (re.escape(normalize_question(text)) for text in read_training_questions())
    any_example = re.compile("|".join(examples).replace(COMPANY_MASK, r"\w+"))
    texts = [case.text for path in EVALUATION_PATHS for case in chat_questions.load_cases(path)]

    assert len(texts) > 500
    assert [text for text in texts if any_example.fullmatch(normalize_question(text))] == []


def test_every_intent_has_examples():
    labels = read_training_questions().values()

    assert {label.partition(".")[0] for label in labels} == set(Intent)


def test_committed_weights_have_the_features_of_the_current_examples():
    examples = list_examples(read_training_questions())

    features = {feature for example in examples for feature in example.features}

    assert features == load_classifier().feature_indices.keys()
