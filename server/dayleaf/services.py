from dataclasses import dataclass

from dayleaf.auth.mailer import Mailer
from dayleaf.billing.verifier import PurchaseVerifier
from dayleaf.clock import Clock
from dayleaf.llm.assistant import Assistant


@dataclass(frozen=True)
class Services:
    """What an entry point hands to the API. The Estimator goes to the worker alone."""

    assistant: Assistant
    clock: Clock
    mailer: Mailer
    purchase_verifier: PurchaseVerifier
