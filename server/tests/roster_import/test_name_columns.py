import pytest

from kindpatch.roster_import.parsing import parse_roster


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Name,Surname\nLisa,Li", "Lisa Li"),
        ("Vorname,Name\nJohn,Johnson", "John Johnson"),
        ("Name,Surname\nLisa Li,Li", "Lisa Li"),
        ("Name,Surname\n山田太郎,山田", "山田太郎"),
    ],
)
def test_name_column_gains_only_a_missing_part(text, expected_name):
    [entry] = parse_roster(text.encode())

    assert entry.name == expected_name
