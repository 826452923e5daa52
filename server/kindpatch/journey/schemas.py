"""Requests and responses of the routes that build the journey."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kindpatch.core.schemas import Name, Schema, constrain_text, declare_omittable_field
from kindpatch.journey.models import AccentColor, Icon, ProofType
from kindpatch.journey.progress_schemas import ValueSummary


def normalize_proof_types(proof_types: list[ProofType]) -> list[ProofType]:
    return sorted(set(proof_types))


Description = Annotated[str, constrain_text(max_length=1000)]
Instructions = Annotated[str, constrain_text(max_length=5000)]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]
Points = Annotated[int, Field(ge=1, le=100)]
ProofTypes = Annotated[
    list[ProofType], Field(min_length=1, max_length=3), AfterValidator(normalize_proof_types)
]
ApprovalThreshold = Annotated[int, Field(ge=1, le=1000)]


class OrderUpdate(Schema):
    """Every id of the list, once, in the new order."""

    ids: Annotated[list[UUID], Field(max_length=1000)]


class ValueRecord(ValueSummary):
    description: str
    order: int
    mission_count: int
    patch_count: int


class ValueCreate(Schema):
    """By default the value comes last and takes the next icon and colour of a fixed cycle."""

    name: Name
    description: Description = ""
    order: SortOrder | None = None
    icon: Icon | None = None
    accent_color: AccentColor | None = None


class ValueUpdate(Schema):
    name: Name = declare_omittable_field()
    description: Description = declare_omittable_field()
    order: SortOrder = declare_omittable_field()
    icon: Icon = declare_omittable_field()
    accent_color: AccentColor = declare_omittable_field()


class MissionRecord(Schema):
    """`releaseCount` stops at 100."""

    id: UUID
    value_id: UUID
    value: ValueSummary
    title: str
    instructions: str
    points: int
    proof_types: list[ProofType]
    stage_order: int
    release_count: int


class MissionCreate(Schema):
    """By default the mission comes last in its value."""

    value_id: UUID
    title: Name
    instructions: Instructions
    points: Points
    proof_types: ProofTypes
    stage_order: SortOrder | None = None


class MissionUpdate(Schema):
    """A mission that changes value without a `stageOrder` comes last in the new value."""

    value_id: UUID = declare_omittable_field()
    title: Name = declare_omittable_field()
    instructions: Instructions = declare_omittable_field()
    points: Points = declare_omittable_field()
    proof_types: ProofTypes = declare_omittable_field()
    stage_order: SortOrder = declare_omittable_field()


class PatchRecord(Schema):
    """`awardCount` stops at 1,000, and is null unless the user is a coordinator."""

    id: UUID
    value_id: UUID
    value: ValueSummary
    name: str
    icon: Icon
    image_key: UUID | None
    rule_missions_approved: int
    value_mission_count: int
    award_count: int | None


class PatchCreate(Schema):
    """By default the patch takes its value's icon. An image is shown instead of the icon."""

    value_id: UUID
    name: Name
    rule_missions_approved: ApprovalThreshold
    icon: Icon | None = None
    image_key: UUID | None = None


class PatchUpdate(Schema):
    value_id: UUID = declare_omittable_field()
    name: Name = declare_omittable_field()
    rule_missions_approved: ApprovalThreshold = declare_omittable_field()
    icon: Icon = declare_omittable_field()
    image_key: UUID | None = declare_omittable_field()
