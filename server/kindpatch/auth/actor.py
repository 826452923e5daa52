"""The authenticated user, and the SQL parameters that visibility conditions are built from."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, DateTime, Uuid, bindparam

from kindpatch.core.models import get_current_time
from kindpatch.users.models import Role

# Statements are built once, at import, from these parameters. Execute them with
# `Actor.get_parameters`.
ACTOR_ID = bindparam("actor_id", type_=Uuid)
ACTOR_IS_STAFF = bindparam("actor_is_staff", type_=Boolean)
# Written into the SQL text, because it decides whether a statement reads all classes or a few.
ACTOR_IS_COORDINATOR = bindparam("actor_is_coordinator", type_=Boolean, literal_execute=True)
ACTOR_CLASS_IDS = bindparam("actor_class_ids", type_=ARRAY(Uuid))
ACTOR_TAUGHT_CLASS_IDS = bindparam("actor_taught_class_ids", type_=ARRAY(Uuid))
CURRENT_TIME = bindparam("current_instant", type_=DateTime(timezone=True))


@dataclass(frozen=True)
class Membership:
    is_muted: bool
    is_class_archived: bool


@dataclass(frozen=True)
class Actor:
    id: UUID
    session_id: UUID
    role: Role
    memberships: dict[UUID, Membership]

    @property
    def is_staff(self) -> bool:
        return self.role != "student"

    @property
    def is_coordinator(self) -> bool:
        return self.role == "coordinator"

    def can_read_class(self, class_id: UUID) -> bool:
        return self.is_coordinator or class_id in self.memberships

    def teaches_class(self, class_id: UUID) -> bool:
        return self.is_staff and class_id in self.memberships

    def get_parameters(self, **other_parameters: Any) -> dict[str, Any]:
        class_ids = list(self.memberships)
        return {
            "actor_id": self.id,
            "actor_is_staff": self.is_staff,
            "actor_is_coordinator": self.is_coordinator,
            "actor_class_ids": class_ids,
            "actor_taught_class_ids": class_ids if self.is_staff else [],
            "current_instant": get_current_time(),
            **other_parameters,
        }
