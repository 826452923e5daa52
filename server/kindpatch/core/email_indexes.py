"""Indexed expressions of an `email` column. Their constants are SQL text, as in the indexes."""

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, column, func, text

Email = SQLColumnExpression[str]


def extract_local_part(email: Email) -> ColumnElement[str]:
    return func.split_part(email, text("'@'"), text("1"))


def reverse_local_part(email: Email) -> ColumnElement[str]:
    """Reversed, so that the text just before the @ is a prefix."""
    return func.reverse(extract_local_part(email), type_=Text)


def extract_stem(email: Email) -> ColumnElement[str]:
    """The local part without a numeric suffix."""
    return func.rtrim(extract_local_part(email), text("'0123456789'"))


def create_email_indexes(table_name: str) -> tuple[Index, Index]:
    email = column("email", Text)
    return (
        Index(
            f"ix_{table_name}_email_reversed_local_part",
            reverse_local_part(email).label("reversed_local_part"),
            postgresql_ops={"reversed_local_part": "text_pattern_ops"},
        ),
        Index(f"ix_{table_name}_email_stem", extract_stem(email)),
    )
