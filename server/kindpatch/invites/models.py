from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, case, exists, func, text
from sqlalchemy.orm import Mapped, mapped_column

from kindpatch.classes.models import SchoolClass
from kindpatch.core.email_indexes import create_email_indexes
from kindpatch.core.models import (
    Base,
    CreationTime,
    PrimaryKey,
    create_literal_check,
    create_search_index,
)
from kindpatch.users.models import Role

InviteStatus = Literal["open", "expired", "used", "revoked"]
MailStatus = Literal["not_sent", "pending", "sent", "failed"]


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        create_literal_check("role", Role),
        create_literal_check("mail_status", MailStatus),
        CheckConstraint("email = lower(btrim(email))", name="email_normalized"),
        CheckConstraint("role <> 'student' OR class_id IS NOT NULL", name="student_has_class"),
        Index(None, "created_at", "id"),
        Index(None, "mail_status", postgresql_where=text("mail_status IN ('pending', 'failed')")),
        Index(None, "expires_at", postgresql_where=text("used_at IS NULL AND revoked_at IS NULL")),
        create_search_index("invites", "name"),
        create_search_index("invites", "email"),
        *create_email_indexes("invites"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str | None]
    role: Mapped[Role]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    mail_status: Mapped[MailStatus] = mapped_column(default="not_sent", server_default="not_sent")
    mail_claimed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


# An outstanding invite is open or expired: its invitee has not joined yet.
IS_INVITE_OUTSTANDING = and_(Invite.used_at.is_(None), Invite.revoked_at.is_(None))
IS_INVITE_OPEN = and_(IS_INVITE_OUTSTANDING, Invite.expires_at > func.now())
# An open invite to an archived class can be neither accepted nor revoked.
IS_INVITE_CLASS_ARCHIVED = (
    exists()
    .where(SchoolClass.id == Invite.class_id, SchoolClass.archived)
    .correlate_except(SchoolClass)
)
IS_INVITE_ACCEPTABLE = and_(IS_INVITE_OPEN, ~IS_INVITE_CLASS_ARCHIVED)
INVITE_STATUS = case(
    (Invite.used_at.is_not(None), "used"),
    (Invite.revoked_at.is_not(None), "revoked"),
    (IS_INVITE_OPEN, "open"),
    else_="expired",
)
