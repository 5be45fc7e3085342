from dataclasses import dataclass

from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, Estimator
from dayleaf.estimates.nutrition import Nutrition

SAMPLE_ITEMS = (
    EstimatedItem("Grilled chicken (sample)", "1 breast", 120, Nutrition(198, 37.2, 0, 4.3)),
    EstimatedItem("White rice (sample)", "1 cup", 158, Nutrition(205, 4.3, 44.5, 0.4)),
    EstimatedItem("Broccoli (sample)", "1 cup", 91, Nutrition(31, 2.6, 6, 0.3)),
)


@dataclass(frozen=True)
class SamplePhotoEstimator:
    """Only a model can read a photo, so without one every photo gets the same labelled sample."""

    text_estimator: Estimator

    async def estimate_text(self, text: str, kind: EntryKind | None) -> Estimate:
        return await self.text_estimator.estimate_text(text, kind)

    async def estimate_photo(self, jpeg: bytes, note: str) -> Estimate:
        return Estimate(EntryKind.FOOD, SAMPLE_ITEMS)
