from kindpatch.core.schemas import Schema


class SchoolSummary(Schema):
    """Each count stops at 1,000. User counts leave out deactivated accounts, `openInviteCount`
    leaves out invites to archived classes, and `mediaItemCount` includes drafts.
    """

    active_class_count: int
    teacher_count: int
    student_count: int
    open_invite_count: int
    value_count: int
    mission_count: int
    patch_count: int
    lesson_count: int
    media_item_count: int
    open_report_count: int
    erasure_request_count: int
