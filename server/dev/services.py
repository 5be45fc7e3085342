from dayleaf.clock import get_system_time
from dayleaf.llm.client import LlmClient
from dayleaf.llm.llm_assistant import LlmAssistant
from dayleaf.services import Services
from dev.console_mailer import ConsoleMailer
from dev.sandbox_verifier import SandboxPurchaseVerifier
from dev.template_assistant import TemplateAssistant


def create_dev_services(client: LlmClient | None = None) -> Services:
    return Services(
        assistant=LlmAssistant(client) if client else TemplateAssistant(),
        clock=get_system_time,
        mailer=ConsoleMailer(),
        purchase_verifier=SandboxPurchaseVerifier(get_system_time),
    )
