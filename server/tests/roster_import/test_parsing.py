import pytest

from kindpatch.core.errors import InvalidInputError
from kindpatch.roster_import.parsing import parse_roster

ANA = ("Ana Reis", "ana@school.example")


def list_people(text, encoding="utf-8"):
    entries = parse_roster(text.encode(encoding))
    return [(entry.name, entry.email) for entry in entries if entry.rejection is None]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(
            "version:v1.0\nName [displayName] Required,User name [userPrincipalName] Required,"
            "Initial password [passwordProfile] Required,First name [givenName]\n"
            "Ana Reis,ana@school.example,secret,Ana",
            id="microsoft-entra",
        ),
        pytest.param(
            "Alternate email address,Username,First name,Last name,Display name\n"
            "home@family.example,ana@school.example,Ana,Reis,",
            id="microsoft-365",
        ),
        pytest.param(
            "username,firstname,lastname,email,role1\nareis,Ana,Reis,ana@school.example,student",
            id="moodle",
        ),
        pytest.param(
            "Student_id,Last_name,First_name,Contact_email,Student_email\n"
            "7,Reis,Ana,mum@family.example,ana@school.example",
            id="clever",
        ),
        "Students\nName,Email\nAna Reis,ana@school.example",
        "sep=;\r\nNAME;E-MAIL\r\nAna Reis;ana@school.example\r\n",
        "Name|Email\rAna Reis|ana@school.example",
        'Name, Email\n"Ana\nReis", "mailto:ana@school.example"',
        "Name,Surname,Email\nAna,Reis,ana@school.example",
        "First name,Name,Email\nAna,Reis,ana@school.example",
        "Name,Email\nAna\u00a0 Reis\u200b,ana@school.example\nName,Email\nTotal: 1,",
        "ana@school.example,Ana Reis",
        "1\tAna\tReis\tana@school.example\tstudent",
        "Autumn list\t\nAna Reis\tana@school.example",
        '"Ana Reis" <ana@school.example>',
    ],
)
def test_layout_gives_the_same_person(text):
    assert list_people(text) == [ANA]


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Zoë 👩‍🔬 ✅", "utf-8"),
        ("Nguyễn Thị Hằng", "utf-8-sig"),
        ("Łukasz Żółć", "utf-16"),
        ("Inês Muñoz Lefèvre", "cp1252"),
    ],
)
def test_name_survives_its_encoding(name, encoding):
    assert list_people(f"name,email\n{name},{ANA[1]}", encoding) == [(name, ANA[1])]


def test_list_of_names_keeps_commas_inside_a_name():
    assert list_people("Reis, Ana\nLima, Theo") == [("Reis, Ana", ""), ("Lima, Theo", "")]


def test_role_cell_is_not_taken_for_a_header():
    text = "Ana Reis\tana@school.example\tstudent\nTheo Lima\t\tstudent"

    assert list_people(text) == [ANA, ("Theo Lima", "")]


@pytest.mark.parametrize("placeholder", ["N/A", "-", "none"])
def test_placeholder_is_no_address(placeholder):
    assert list_people(f"name,email\nAna Reis,{placeholder}") == [("Ana Reis", "")]


def test_teacher_address_column_is_not_the_students_address():
    assert list_people("Name,Teacher email\nAna Reis,helena@school.example") == [("Ana Reis", "")]


@pytest.mark.parametrize(
    "text",
    [
        "Teacher_id,Teacher_email,First_name,Last_name\n1,ana@school.example,Ana,Reis",
        "Email Address [Required],Org Unit Path [Required]\nana@school.example,/Staff/Teachers",
        "email,role1\nana@school.example,editingteacher",
    ],
)
def test_export_identifies_a_teacher(text):
    [entry] = parse_roster(text.encode())

    assert (entry.email, entry.role) == (ANA[1], "teacher")


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("Status [READ ONLY]", "Suspended"),
        ("enabledUser", "FALSE"),
        ("suspended", "1"),
        ("role", "administrator"),
    ],
)
def test_row_marked_as_not_importable_is_skipped(header, value):
    [entry] = parse_roster(f"email,{header}\nana@school.example,{value}".encode())

    assert entry.rejection.outcome == "skip"


def test_line_numbers_count_blank_and_continued_lines():
    entries = parse_roster(b'name\n\n"Ana\nReis"\nTheo Lima')

    assert [entry.line_number for entry in entries] == [3, 5]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (b"name,email\n", "empty_file"),
        (b'name\n"Ana Reis\nTheo Lima\n', "unreadable_file"),
        (bytes(range(256)) * 4, "unreadable_file"),
        (b"PK\x03\x04truncated", "unreadable_file"),
        (b"Ana Reis\t5A\tana@school.example", "unknown_columns"),
        (b"1\n2\n", "unknown_columns"),
    ],
)
def test_unusable_file_is_refused(content, expected_code):
    with pytest.raises(InvalidInputError) as error:
        parse_roster(content)

    assert error.value.code == expected_code


@pytest.mark.parametrize("line", ["```", "-----", "***"])
def test_line_of_punctuation_is_not_a_person(line):
    assert list_people(f"name,email\nAna Reis,ana@school.example\n{line}") == [ANA]
