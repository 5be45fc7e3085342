"""Stand-ins for what the API and the worker are handed."""

import re
from datetime import UTC, datetime, timedelta

from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem
from dayleaf.estimates.nutrition import Nutrition

EGGS_AND_TOAST = Estimate(
    EntryKind.FOOD,
    (
        EstimatedItem("Egg", "2", 100, Nutrition(140, 12.6, 0.7, 9.5)),
        EstimatedItem("Toast", "1 slice", 30, Nutrition(80, 2.7, 14.7, 1.0)),
    ),
)


def build_meal_estimate(**nutrition):
    return Estimate(EntryKind.FOOD, (EstimatedItem("Wrap", "1", 250, Nutrition(**nutrition)),))


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 12, 12, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeEstimator:
    """Returns `result`, or raises it if it is an exception.

    `during_next_call` is awaited once, inside the next call, to interleave a request with it.
    """

    def __init__(self):
        self.result = EGGS_AND_TOAST
        self.during_next_call = None
        self.text_calls = []
        self.photo_calls = []

    async def estimate_text(self, text, kind):
        self.text_calls.append((text, kind))
        return await self._get_result()

    async def estimate_photo(self, jpeg, note):
        self.photo_calls.append((jpeg, note))
        return await self._get_result()

    async def _get_result(self):
        callback, self.during_next_call = self.during_next_call, None
        if callback:
            await callback()
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


class FakeMailer:
    def __init__(self):
        self.body_by_recipient = {}

    async def send_message(self, recipient, subject, body):
        self.body_by_recipient[recipient] = body

    def get_code(self, recipient):
        return re.search(r"\d{6}", self.body_by_recipient[recipient]).group()
