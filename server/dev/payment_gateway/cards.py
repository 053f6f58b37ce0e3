"""The test cards and what the test gateway does with each."""

import re
from dataclasses import dataclass
from typing import Literal

APPROVED_CARD = "4242 4242 4242 4242"
DECLINED_CARD = "4000 0000 0000 0002"
DELAYED_WEBHOOK_CARD = "4000 0000 0000 0077"
REPEATED_WEBHOOK_CARD = "4000 0000 0000 0093"
DROPPED_WEBHOOK_CARD = "4000 0000 0000 0119"


@dataclass(frozen=True)
class CardBehavior:
    status: Literal["succeeded", "declined"]
    webhook_count: int = 1
    is_webhook_delayed: bool = False


_BEHAVIORS = {
    APPROVED_CARD: CardBehavior("succeeded"),
    DELAYED_WEBHOOK_CARD: CardBehavior("succeeded", is_webhook_delayed=True),
    REPEATED_WEBHOOK_CARD: CardBehavior("succeeded", webhook_count=3),
    DROPPED_WEBHOOK_CARD: CardBehavior("succeeded", webhook_count=0),
}


def get_card_behavior(card_number: str) -> CardBehavior | None:
    """Return None for a malformed `card_number`. Every card that is not listed is declined."""
    digits = re.sub(r"[\s-]", "", card_number)
    if not re.fullmatch(r"[0-9]{13,19}", digits):
        return None
    return _BEHAVIORS.get(" ".join(re.findall(r".{1,4}", digits)), CardBehavior("declined"))
