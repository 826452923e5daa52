"""The values of a role column."""

from kindpatch.roster_import.headers import get_keyword
from kindpatch.users.models import Role

ROLE_ALIASES: dict[Role, str] = {
    "student": "student pupil learner aluno aluna estudante alumno alumna estudiante",
    "teacher": "teacher editingteacher noneditingteacher faculty professor professora profesor",
    "coordinator": "coordinator coordenador coordenadora coordinador coordinadora",
}
ROLES_BY_KEYWORD = {
    alias: role for role, aliases in ROLE_ALIASES.items() for alias in aliases.split()
}
# Roles of OneRoster and Moodle. An administrator there does not become a coordinator here.
SKIPPED_ROLE_KEYWORDS = {
    "administrator",
    "aide",
    "guardian",
    "guest",
    "manager",
    "parent",
    "proctor",
    "relative",
}


def parse_role(text: str) -> Role | None:
    return ROLES_BY_KEYWORD.get(get_keyword(text).removesuffix("s"))


def is_skipped_role(text: str) -> bool:
    return get_keyword(text).removesuffix("s") in SKIPPED_ROLE_KEYWORDS
