"""Orders a write to another user's record against the erasure of that user."""

from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from kindpatch.users.models import User

Owner = aliased(User, name="owner")


def select_owner_lock(owner_id: SQLColumnExpression[UUID]) -> ScalarSelect[UUID]:
    """A column that locks the account `owner_id` before its statement locks the owner's record.

    An erasure locks the account and then deletes its records. A write that locked the record first
    would deadlock with it, on storing a notification or any other reference to the account.
    """
    return (
        select(Owner.id)
        .where(Owner.id == owner_id)
        .with_for_update(read=True, key_share=True)
        .scalar_subquery()
    )
