from dataclasses import dataclass

from dayleaf.auth.mailer import Mailer
from dayleaf.billing.verifier import PurchaseVerifier
from dayleaf.clock import Clock


@dataclass(frozen=True)
class Services:
    """What an entry point hands to the API. The Estimator goes to the worker alone."""

    clock: Clock
    mailer: Mailer
    purchase_verifier: PurchaseVerifier
