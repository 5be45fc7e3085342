"""One rectangular table for entries and daily metrics, told apart by `record_type`."""

import csv
from collections.abc import Iterable
from io import StringIO

from sqlalchemy import RowMapping

from dayleaf.exports.queries import ENTRY_RECORDS, METRIC_RECORDS

COLUMNS = list(
    dict.fromkeys(ENTRY_RECORDS.selected_columns.keys() + METRIC_RECORDS.selected_columns.keys())
)
# Excel reads a CSV file as UTF-8 only after a byte order mark.
HEADER = "\N{BYTE ORDER MARK}" + ",".join(COLUMNS) + "\r\n"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def format_records(records: Iterable[RowMapping]) -> str:
    output = StringIO()
    csv.DictWriter(output, COLUMNS).writerows(
        {column: _escape_formula(value) for column, value in record.items()} for record in records
    )
    return output.getvalue()


def _escape_formula(value: object) -> object:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
