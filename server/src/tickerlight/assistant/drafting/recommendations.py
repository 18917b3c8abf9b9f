"""Detects wording that recommends or predicts. It errs towards rejecting a harmless sentence."""

import re

_RECOMMENDATION_PATTERN = re.compile(
    r"\b(?:buy(?:s|ing)?|sell(?:s|ing)?(?!-off)|hold(?:ing)?|short(?:ing)?(?![- ](?:term|of))"
    r"|should\w*|ought|must|recommend\w*|advis\w+|advice|consider(?:ing)?|avoid|accumulat\w+"
    r"|purchas\w+|invest(?:ing)?|own(?:ing)? (?:it|this|the stock|shares)|trim|dump|exit|entry"
    r"|get (?:in|out)|load up|stay away|take profits?|add(?:ing)? (?:to|more|shares)|pick up"
    r"|opportunity|bargain|attractive|(?:over|under)weight|(?:price )?target of|price target"
    r"|(?:good|great|right|best|bad) (?:time|investment|pick|bet)|your (?:position|portfolio|money)"
    r"|you (?:could|might|may|can|need)|i(?:['’]d| would| suggest)"
    r"|will|won['’]t|going to|(?:likely|poised|set|bound|expected|about) to|guarantee\w*"
    r"|(?:could|may|might) (?:\w+ )?(?:rise|fall|climb|drop|rebound|recover|reach|hit|go)"
    r"|upside)\b",
    re.IGNORECASE,
)


def contains_recommendation(text: str) -> bool:
    return _RECOMMENDATION_PATTERN.search(text) is not None
