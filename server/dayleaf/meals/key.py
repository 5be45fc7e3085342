import hashlib
import unicodedata

from dayleaf.estimates.time_words import strip_time_words


def compute_meal_key(raw_text: str) -> bytes | None:
    """Identify a meal by its words, ignoring case, spacing, time words and a final full stop.

    The key is a digest because an entry's text can exceed the size of a B-tree index row.
    Text that has only time words, such as "lunch", names no meal and has no key.
    """
    words = unicodedata.normalize("NFC", strip_time_words(raw_text)).casefold().split()
    normalized_text = " ".join(words).rstrip(".! ")
    return hashlib.sha256(normalized_text.encode()).digest() if normalized_text else None
