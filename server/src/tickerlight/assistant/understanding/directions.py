"""Whether a question speaks of a rise or a fall."""

import re

_DIRECTION_PATTERN = re.compile(
    r"\b(?:(?P<rise>up|higher|green"
    r"|ris(?:e|es|ing)|rose|rall(?:y|ies|ied|ying)|pop(?:s|ped|ping)?|ripp\w+|flying|tops|exceeds"
    r"|(?:jump|soar|surg|spik|climb|gain|moon|skyrocket)\w*)"
    r"|down|lower|red|fell|sank|dip(?:s|ped|ping)?|los(?:e|es|ing|t)|sell-? ?off|hammered|crushed"
    r"|smoked|wrecked|slammed|clobbered|pummeled|destroyed|killed|sold off|selling off|dived?"
    r"|(?:drop|fall|tank|plung|plummet|crash|sink|slid|slip|slump|tumbl|dump|declin|bleed"
    r"|crater|collaps|nosediv)\w*)\b",
    re.IGNORECASE,
)
_IDIOM_PATTERN = re.compile(
    r"\b(?:(?:woke|wake me|heads|set|set \w+|end)[ -]up|up with|break down|drop me"
    r"|what['’]?s up|why \w+n['’]t .*)\b",
    re.IGNORECASE,
)


def find_direction(text: str) -> int:
    """Return 1 if the first word of direction in `text` is a rise, -1 for a fall, 0 for none."""
    match = _DIRECTION_PATTERN.search(_IDIOM_PATTERN.sub("", text))
    if match is None:
        return 0
    return 1 if match["rise"] else -1
