"""The declarative base and the column types that all tables share."""

from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar, Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, Index, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column


def get_current_time() -> datetime:
    return datetime.now(UTC)


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[
    datetime, mapped_column(default=get_current_time, server_default=func.now())
]


class Base(DeclarativeBase):
    type_annotation_map: ClassVar = {str: Text, Literal: Text, datetime: DateTime(timezone=True)}
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def create_literal_check(column_name: str, literal_type: Any) -> CheckConstraint:
    """Restrict `column_name` to the members of `literal_type`."""
    members = ", ".join(f"'{member}'" for member in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({members})", name=column_name)


def create_search_index(table_name: str, column_name: str) -> Index:
    """A trigram index, which finds a substring of three characters or more."""
    return Index(
        f"ix_{table_name}_{column_name}_trigrams",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def apply_changes(record: Base, changes: dict[str, Any]) -> None:
    for attribute_name, value in changes.items():
        setattr(record, attribute_name, value)
