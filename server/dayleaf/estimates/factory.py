"""Combines the catalog and the model into the production estimator."""

from dataclasses import dataclass

from dayleaf.estimates.catalog_estimator import CatalogEstimator
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimateError, Estimator
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.estimates.llm_estimator import LlmEstimator, ModelUnreachableError
from dayleaf.llm.client import LlmClient


@dataclass(frozen=True)
class CatalogFirstEstimator:
    """Uses an exact catalog result, else the model, else the catalog's best result.

    The last step applies only to an unreachable model; unusable output fails the estimate.
    """

    catalog_estimator: CatalogEstimator
    llm_estimator: LlmEstimator

    async def estimate_text(self, text: str, kind: EntryKind | None) -> Estimate:
        try:
            catalog_result = self.catalog_estimator.parse_text(text, kind)
        except EstimateError:
            return await self.llm_estimator.estimate_text(text, kind)
        if catalog_result.is_exact:
            return catalog_result.estimate
        try:
            return await self.llm_estimator.estimate_text(text, kind)
        except ModelUnreachableError:
            return catalog_result.estimate

    async def estimate_photo(self, jpeg: bytes, note: str) -> Estimate:
        return await self.llm_estimator.estimate_photo(jpeg, note)


def create_estimator(client: LlmClient) -> Estimator:
    catalog = load_catalog()
    return CatalogFirstEstimator(CatalogEstimator(catalog), LlmEstimator(client, catalog))
