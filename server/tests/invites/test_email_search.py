import pytest

from tests.support.responses import list_items

ANA, DIANA, OTHER_ANA = "ana@school.example", "diana@school.example", "ana@home.example"


@pytest.mark.parametrize(
    ("search", "expected_emails"),
    [
        ("Diana@School.example", {DIANA}),
        ("ana@sch", {ANA, DIANA}),
        ("ana@", {ANA, DIANA, OTHER_ANA}),
        ("@home", {OTHER_ANA}),
        ("an@", set()),
        ("a_a@", set()),
    ],
)
async def test_word_with_an_at_sign_matches_any_part_of_the_address(
    coordinator_client, factory, school_class, search, expected_emails
):
    for email in (ANA, DIANA, OTHER_ANA):
        await factory.create_invite(school_class, name=None, email=email)

    invites = await list_items(coordinator_client, "/invites", search=search)

    assert {invite["email"] for invite in invites} == expected_emails
