"""The column headers of plain lists and of the supported user exports."""

import re
import unicodedata
from typing import Literal

Field = Literal[
    "name",
    "first_name",
    "last_name",
    "email",
    "username",
    "role",
    "org_unit",
    "class_name",
    "status",
    "enabled",
    "disabled",
    "teacher_id",
    "teacher_email",
]

# When a file has several headers of one field, the earlier alias takes precedence.
HEADER_ALIASES: dict[Field, str] = {
    "name": """student name, student full name, pupil name, child name, full name, display name,
        name, names, student, students, pupil, learner, nome completo, nome do aluno, nome,
        aluno, nombre completo, nombre, alumno, nom""",
    "first_name": """student first name, first name, given name, given names, forename, first,
        name first, legal first name, legal forename, primeiro nome, prenom, vorname""",
    "last_name": """student last name, last name, family name, surname, last, name last,
        legal last name, legal surname, sobrenome, apelido, apellido, apellidos, nachname""",
    "email": """student email, student email address, pupil email, school email, email,
        email address, emails, primary email, mail, email adresse, adresse email, correo,
        correo electronico, courriel, sign in address""",
    "username": "user principal name, username, login",
    "role": "role, roles, user role, role1, funcao, perfil, rol, rolle",
    "org_unit": "org unit path",
    "class_name": """class, class name, classes, classroom, homeroom, section name, section, form,
        reg group, group, course1, cohort1, turma, classe, clase, grupo, klasse""",
    "status": "status",
    "enabled": "enabled user, account enabled",
    "disabled": "suspended, deleted, block credential",
    "teacher_id": "teacher id",
    "teacher_email": "teacher email",
}
MAX_HEADER_LENGTH = 80
# Google Workspace writes "Email Address [Required]", Microsoft "Name [displayName] Required".
ANNOTATION_PATTERN = re.compile(r"\[.*|\((required|optional|s)\)|['\u2019]s\b")


def get_keyword(text: str) -> str:
    """Reduce a header or an enumerated value to lower-case ASCII letters and digits."""
    decomposed_text = unicodedata.normalize("NFKD", text[:MAX_HEADER_LENGTH]).casefold()
    return re.sub(r"[^a-z0-9]", "", ANNOTATION_PATTERN.sub("", decomposed_text))


FIELDS_BY_KEYWORD = {
    get_keyword(alias): field
    for field, aliases in HEADER_ALIASES.items()
    for alias in aliases.split(",")
}


def get_header_field(header: str) -> Field | None:
    return None if "@" in header else FIELDS_BY_KEYWORD.get(get_keyword(header))
