"""The estimator that asks a language model, with catalog rows as reference values."""

from dataclasses import asdict, dataclass
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from dayleaf.estimates.activities.activity_types import load_activity_types
from dayleaf.estimates.activities.energy import Workout, estimate_workouts
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.meal_parser import parse_meal
from dayleaf.estimates.nutrition import Nutrition
from dayleaf.estimates.time_words import strip_time_words
from dayleaf.estimates.validation import validate_estimate
from dayleaf.llm.client import LlmClient, LlmUnreachableError, LlmUnusableReplyError, ReplyT
from dayleaf.llm.reply_schema import ReplyText

Amount = Annotated[float, Field(ge=0, le=10_000)]


class ModelUnreachableError(EstimateError):
    """The model produced no output, so another estimator may answer instead."""


class NutritionReply(BaseModel):
    kcal: Amount
    protein_g: Amount
    carbs_g: Amount
    fat_g: Amount


class ItemReply(BaseModel):
    name: ReplyText = Field(min_length=1)
    quantity: ReplyText = ""
    grams: Amount | None = None
    nutrition: NutritionReply | None


class PhotoReply(BaseModel):
    items: list[ItemReply]


class TextReply(BaseModel):
    kind: Literal["food", "activity", "leisure", "unknown"]
    items: list[ItemReply] = []
    activity: str | None = None
    duration_min: Amount | None = None
    distance_km: Amount | None = None


@dataclass(frozen=True)
class LlmEstimator:
    client: LlmClient
    catalog: FoodCatalog

    async def estimate_text(self, text: str, kind: EntryKind | None) -> Estimate:
        data: dict[str, object] = {
            "text": text,
            "kind": kind,
            "reference_foods": self._find_reference_foods(text),
            "activity_names": [] if kind is EntryKind.FOOD else list(load_activity_types()),
        }
        reply = await self._request_reply("estimate_text", data, TextReply)
        return validate_estimate(_convert_text_reply(reply, kind))

    async def estimate_photo(self, jpeg: bytes, note: str) -> Estimate:
        data: dict[str, object] = {
            "note": note,
            "reference_foods": self._find_reference_foods(note),
        }
        reply = await self._request_reply("estimate_photo", data, PhotoReply, jpeg)
        return validate_estimate(_convert_items(reply.items))

    def _find_reference_foods(self, text: str) -> list[dict[str, object]]:
        return [
            {
                "name": food.name,
                "per_100_g": asdict(food.nutrition_per_100_g),
                "serving_g": round(food.serving_grams),
            }
            for food in parse_meal(strip_time_words(text), self.catalog).foods
        ]

    async def _request_reply(
        self,
        prompt_name: str,
        data: dict[str, object],
        reply_type: type[ReplyT],
        jpeg: bytes | None = None,
    ) -> ReplyT:
        try:
            return await self.client.request_reply(prompt_name, data, reply_type, jpeg)
        except LlmUnreachableError as error:
            raise ModelUnreachableError(str(error)) from error
        except LlmUnusableReplyError as error:
            raise EstimateError(str(error)) from error


def _convert_text_reply(reply: TextReply, requested_kind: EntryKind | None) -> Estimate:
    kind = requested_kind.value if requested_kind else reply.kind
    activity_type = load_activity_types().get(reply.activity or "")
    workout = Workout(activity_type, reply.duration_min, reply.distance_km)
    if kind == "food":
        return _convert_items(reply.items)
    if kind == "leisure":
        return Estimate(EntryKind.LEISURE, duration_min=round(reply.duration_min or 0) or None)
    if kind == "activity" and (reply.kind == "activity" or any(workout)):
        return estimate_workouts([workout])
    raise EstimateError("the model recognized nothing in the text")


def _convert_items(replies: list[ItemReply]) -> Estimate:
    items = (
        EstimatedItem(
            name=reply.name,
            quantity=reply.quantity,
            grams=reply.grams,
            nutrition=Nutrition(**reply.nutrition.model_dump()) if reply.nutrition else None,
        )
        for reply in replies
    )
    return Estimate(EntryKind.FOOD, tuple(items))
