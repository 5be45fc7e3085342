from dayleaf.clock import get_system_time
from dayleaf.services import Services
from dev.console_mailer import ConsoleMailer
from dev.sandbox_verifier import SandboxPurchaseVerifier


def create_dev_services() -> Services:
    return Services(
        clock=get_system_time,
        mailer=ConsoleMailer(),
        purchase_verifier=SandboxPurchaseVerifier(get_system_time),
    )
