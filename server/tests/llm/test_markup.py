import pytest

from dayleaf.llm.markup import simplify_markup


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("## Lemon rice", "**Lemon rice**"),
        ("### **Lemon rice**", "**Lemon rice**"),
        ("* rice\n  + lemon\n• salt", "- rice\n- lemon\n- salt"),
        ("1) Boil\n2) Stir", "1. Boil\n2. Stir"),
        ("Stir *gently* and _slowly_", "Stir gently and slowly"),
        ("__Rice__ and `salt`", "**Rice** and salt"),
        ("See [this](https://example.com)", "See this"),
        ("<b>Rice</b><br>salt", "Rice\nsalt"),
        ("Rice\n\n---\n\nSalt", "Rice\n\nSalt"),
        ("| Item | Amount |\n|---|---|\n| Rice | 75 g |", "- Item, Amount\n- Rice, 75 g"),
        ("An **unclosed mark", "An unclosed mark"),
    ],
)
def test_unsupported_markup_is_converted(text, expected):
    assert simplify_markup(text) == expected


def test_supported_markup_is_unchanged():
    text = "**Rice** and **salt**\n\n- 2 * 75 g rice\n\n1. Boil for < 10 minutes.\n1.5 l is plenty."

    assert simplify_markup(text) == text
