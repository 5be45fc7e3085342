class ConsoleMailer:
    """Prints each message instead of sending it."""

    async def send_message(self, recipient: str, subject: str, body: str) -> None:
        # One line, so that the code stays beside its recipient in interleaved output.
        print(f"Mail to {recipient}: {subject}: {' '.join(body.split())}", flush=True)
