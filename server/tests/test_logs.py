from dayleaf.logs import RedactingFormatter
from tests.support.api import create_entry


async def test_a_crash_is_logged_with_its_stack_but_without_journal_text(
    client, estimator, run_jobs, caplog
):
    caplog.handler.setFormatter(RedactingFormatter())
    entry = await create_entry(client, rawText="a private note")
    estimator.result = KeyError(entry["rawText"])
    estimator.result.__cause__ = ValueError(entry["rawText"])

    await run_jobs()

    assert all(part in caplog.text for part in ("KeyError", "ValueError", "in estimate_text"))
    assert "private" not in caplog.text
