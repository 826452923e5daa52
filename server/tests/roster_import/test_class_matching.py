import pytest


async def is_class_created(import_file, class_name):
    response = await import_file(f"name,email,class\nAna Silva,,{class_name}")
    [imported_class] = response.raise_for_status().json()["classes"]
    return imported_class["isNew"]


@pytest.mark.parametrize(
    ("class_name", "is_new"), [("LÉA\u2019S  STRASSE", False), ("Lea's Straße", True)]
)
async def test_class_name_matches_regardless_of_case_but_not_of_accents(
    import_file, factory, class_name, is_new
):
    await factory.create_class(name="Léa's Straße")

    assert await is_class_created(import_file, class_name) is is_new


async def test_import_finds_the_class_that_an_earlier_import_created(import_file):
    await is_class_created(import_file, "Música")

    assert await is_class_created(import_file, "MÚSICA") is False
