class ConsoleMailer:
    """Prints each message instead of sending it."""

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}: {' '.join(body.split())}", flush=True)
