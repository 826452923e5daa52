import pytest

from kindpatch.core.references import format_count


@pytest.mark.parametrize(
    ("count", "noun", "expected"),
    [
        (1, "class", "1 class"),
        (2, "class", "2 classes"),
        (2, "patch", "2 patches"),
        (3, "mission", "3 missions"),
    ],
)
def test_noun_agrees_with_its_count(count, noun, expected):
    assert format_count(count, noun) == expected
