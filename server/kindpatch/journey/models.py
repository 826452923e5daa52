from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.core.models import Base, CreationTime, PrimaryKey, create_literal_check

AccentColor = Literal["rose", "amber", "mint", "violet", "sky", "green"]
ProofType = Literal["photo", "text", "video"]
# Ionicons glyph names.
Icon = Literal[
    "heart", "leaf", "flame", "people", "star", "sunny", "bulb", "book",
    "earth", "happy", "hand-left", "shield-checkmark", "rocket", "musical-notes", "color-palette",
    "paw", "trophy", "sparkles", "chatbubbles", "compass", "flower", "gift", "scale", "ribbon",
]  # fmt: skip


class Value(Base):
    __tablename__ = "journey_values"
    __table_args__ = (create_literal_check("accent_color", AccentColor),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    description: Mapped[str]
    order: Mapped[int]
    icon: Mapped[Icon]
    accent_color: Mapped[AccentColor]
    created_at: Mapped[CreationTime]


class Mission(Base):
    __tablename__ = "missions"
    __table_args__ = (
        CheckConstraint("points BETWEEN 1 AND 100", name="points"),
        CheckConstraint(
            "cardinality(proof_types) > 0 AND proof_types <@ '{photo,text,video}'",
            name="proof_types",
        ),
    )

    id: Mapped[PrimaryKey]
    value_id: Mapped[UUID] = mapped_column(ForeignKey("journey_values.id"), index=True)
    title: Mapped[str]
    instructions: Mapped[str]
    points: Mapped[int]
    proof_types: Mapped[list[ProofType]] = mapped_column(ARRAY(Text))
    stage_order: Mapped[int]
    created_at: Mapped[CreationTime]


class Patch(Base):
    __tablename__ = "patches"
    __table_args__ = (CheckConstraint("rule_missions_approved > 0", name="rule"),)

    id: Mapped[PrimaryKey]
    value_id: Mapped[UUID] = mapped_column(ForeignKey("journey_values.id"), index=True)
    name: Mapped[str]
    icon: Mapped[Icon]
    image_key: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    rule_missions_approved: Mapped[int]
    created_at: Mapped[CreationTime]


class ApprovalCount(Base):
    """A student's approved missions in a value. `awards.py` maintains it.

    With it, the students who qualify for a patch are a range of an index.
    """

    __tablename__ = "approval_counts"
    __table_args__ = (Index(None, "value_id", "approved_count"),)

    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    value_id: Mapped[UUID] = mapped_column(
        ForeignKey("journey_values.id", ondelete="CASCADE"), primary_key=True
    )
    approved_count: Mapped[int]


class PatchAward(Base):
    __tablename__ = "patch_awards"
    __table_args__ = (UniqueConstraint("student_id", "patch_id"),)

    id: Mapped[PrimaryKey]
    patch_id: Mapped[UUID] = mapped_column(ForeignKey("patches.id"), index=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The approval that earned the patch. NULL when a change to the journey earned it.
    submission_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("submissions.id", ondelete="SET NULL"), index=True
    )
    awarded_at: Mapped[CreationTime]
