class Inbox:
    """An aiosmtpd handler that records each message and answers with `reply`."""

    def __init__(self):
        self.port = None
        self.reply = "250 OK"
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply
