"""Who may use each route on the records of `scenario.py`.

`owner`, `classmate` and `teacher` belong to the class under test, and `owner` wrote its content.
`outsider` and `other_teacher` belong to another class. `coordinator` teaches no class.
"""

from functools import partial

from tests.api.routes import Route
from tests.media.samples import PHOTO
from tests.support.factory import PASSWORD

OWNER = ("owner",)
TEACHER = ("teacher",)
COORDINATOR = ("coordinator",)
CLASS_STUDENTS = ("owner", "classmate")
CLASS_STAFF = (*TEACHER, *COORDINATOR)
CLASS_READERS = (*CLASS_STUDENTS, *CLASS_STAFF)
STAFF = (*CLASS_STAFF, "other_teacher")
USERS = (*CLASS_STUDENTS, "outsider", *STAFF)
EVERYONE = ("anonymous", *USERS)

IN_CLASS = {"classId": "$class_id"}
FUTURE_TIME = "2100-01-04T09:00:00Z"
NEW_PASSWORD = {"password": "battery staple"}

# A write that belongs to no class, or that the rules allow in an archived one.
SchoolWrite = partial(Route, works_when_archived=True)

# fmt: off
ACCOUNT_ROUTES = [
    Route("GET /health", EVERYONE),
    Route("GET /health/ready", EVERYONE),
    SchoolWrite("POST /auth/login", EVERYONE, {"email": "$email", "password": PASSWORD}),
    SchoolWrite("POST /auth/logout", USERS),
    SchoolWrite("POST /auth/password-reset/request", EVERYONE, {"email": "$email"}),
    SchoolWrite("POST /auth/password-reset/accept", EVERYONE,
                {"code": "$reset_code", **NEW_PASSWORD}),
    Route("GET /me", USERS),
    SchoolWrite("PATCH /me", USERS, {"phone": "123"}),
    SchoolWrite("POST /me/password", USERS, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    Route("GET /me/export", USERS),
    SchoolWrite("POST /me/erasure-request", USERS),
    SchoolWrite("DELETE /me/erasure-request", USERS),
    Route("GET /notifications", USERS),
    SchoolWrite("POST /notifications/read", USERS, {}),
    Route("GET /users", COORDINATOR),
    Route("GET /users/{user_id}", (*OWNER, *CLASS_STAFF)),
    SchoolWrite("PATCH /users/{user_id}", COORDINATOR, {"name": "Maya"}),
    SchoolWrite("DELETE /users/{user_id}", COORDINATOR, path_values={"user_id": "$unused_user_id"}),
    Route("DELETE /users/{user_id}/photo", CLASS_STAFF),
    Route("POST /users/{user_id}/password-reset", CLASS_STAFF),
    Route("GET /users/{user_id}/export", COORDINATOR),
    SchoolWrite("POST /users/{user_id}/erase", COORDINATOR),
    Route("GET /audit-entries", COORDINATOR),
]

INVITE_ROUTES = [
    Route("GET /invites", COORDINATOR),
    Route("POST /invites", COORDINATOR, {"email": "a@example.org", "role": "student", **IN_CLASS}),
    Route("GET /invites/{invite_id}", COORDINATOR),
    Route("PATCH /invites/{invite_id}", COORDINATOR),
    Route("DELETE /invites/{invite_id}", COORDINATOR),
    Route("GET /invites/cards", COORDINATOR, query=IN_CLASS),
    SchoolWrite("POST /invites/retry-mail", COORDINATOR),
    Route("POST /invites/import", COORDINATOR, form={"dryRun": "false", **IN_CLASS},
          file=("roster.csv", b"name,email\nAna Reis,ana@example.org\n")),
    Route("GET /invite/{code}", EVERYONE),
    Route("POST /auth/invite/lookup", EVERYONE, {"code": "$code"}),
    Route("POST /auth/invite/accept", EVERYONE, {"code": "$code", "name": "Ana", **NEW_PASSWORD}),
]

CLASS_ROUTES = [
    Route("GET /school/summary", COORDINATOR),
    Route("GET /classes", USERS),
    SchoolWrite("POST /classes", COORDINATOR, {"name": "7A", "term": "Autumn"}),
    Route("GET /classes/{class_id}", CLASS_READERS),
    SchoolWrite("PATCH /classes/{class_id}", COORDINATOR, {"name": "5C"}),
    SchoolWrite("DELETE /classes/{class_id}", COORDINATOR,
                path_values={"class_id": "$unused_class_id"}),
    Route("PUT /classes/{class_id}/members/{user_id}", COORDINATOR, {},
          path_values={"user_id": "$unused_user_id"}),
    Route("DELETE /classes/{class_id}/members/{user_id}", COORDINATOR),
    Route("POST /classes/{class_id}/members/{user_id}/mute", TEACHER),
    Route("DELETE /classes/{class_id}/members/{user_id}/mute", TEACHER),
    Route("GET /roster", TEACHER, query=IN_CLASS),
    Route("GET /roster/export", TEACHER, query=IN_CLASS),
]

JOURNEY_ROUTES = [
    Route("GET /values", USERS),
    SchoolWrite("POST /values", COORDINATOR, {"name": "Honesty"}),
    SchoolWrite("PUT /values/order", COORDINATOR,
                {"ids": ["$unused_value_id", "$released_value_id", "$value_id"]}),
    Route("GET /values/{value_id}", USERS),
    SchoolWrite("PATCH /values/{value_id}", COORDINATOR, {"name": "Respect"}),
    SchoolWrite("DELETE /values/{value_id}", COORDINATOR,
                path_values={"value_id": "$unused_value_id"}),
    SchoolWrite("PUT /values/{value_id}/mission-order", COORDINATOR, {"ids": ["$mission_id"]}),
    Route("GET /missions", STAFF),
    SchoolWrite("POST /missions", COORDINATOR,
                {"valueId": "$value_id", "title": "Help", "instructions": "Help", "points": 5,
                 "proofTypes": ["text"]}),
    Route("GET /missions/{mission_id}", STAFF),
    SchoolWrite("PATCH /missions/{mission_id}", COORDINATOR, {"points": 5}),
    SchoolWrite("DELETE /missions/{mission_id}", COORDINATOR),
    Route("GET /patches", USERS),
    SchoolWrite("POST /patches", COORDINATOR,
                {"valueId": "$value_id", "name": "Star", "ruleMissionsApproved": 1}),
    Route("GET /patches/{patch_id}", USERS),
    SchoolWrite("PATCH /patches/{patch_id}", COORDINATOR, {"name": "Star"}),
    SchoolWrite("DELETE /patches/{patch_id}", COORDINATOR),
]

MISSION_ROUTES = [
    Route("GET /releases", CLASS_READERS, query=IN_CLASS),
    Route("POST /releases", TEACHER, {"missionId": "$mission_id", **IN_CLASS}),
    Route("GET /releases/{release_id}", CLASS_READERS),
    Route("PATCH /releases/{release_id}", TEACHER, {"dueAt": FUTURE_TIME}),
    Route("DELETE /releases/{release_id}", TEACHER),
    Route("GET /releases/{release_id}/students", TEACHER),
    Route("GET /classes/{class_id}/missions", TEACHER),
    Route("GET /me/missions", CLASS_STUDENTS, query=IN_CLASS),
    Route("GET /me/journey", CLASS_STUDENTS, query=IN_CLASS),
    Route("GET /submissions", (*CLASS_STUDENTS, *TEACHER), query=IN_CLASS),
    Route("POST /submissions", CLASS_STUDENTS, {"releaseId": "$release_id", "text": "Done"}),
    Route("GET /submissions/{submission_id}", (*OWNER, *TEACHER)),
    Route("DELETE /submissions/{submission_id}", OWNER),
    Route("POST /submissions/{submission_id}/review", TEACHER, {"outcome": "approve"}),
    Route("GET /me/feedback-phrases", STAFF),
    Route("GET /me/celebrations", USERS),
    SchoolWrite("POST /me/celebrations/{submission_id}/seen", OWNER,
                path_values={"submission_id": "$approved_submission_id"}),
]

MURAL_ROUTES = [
    Route("GET /posts", CLASS_READERS, query=IN_CLASS),
    Route("POST /posts", CLASS_READERS, {"text": "Hello", **IN_CLASS}),
    Route("GET /posts/{post_id}", CLASS_READERS),
    Route("PATCH /posts/{post_id}", OWNER, {"text": "Hello again"}),
    Route("DELETE /posts/{post_id}", OWNER),
    # A share is a write to its target class.
    SchoolWrite("POST /posts/{post_id}/share", TEACHER, {"classId": "$second_class_id"}),
    Route("POST /posts/{post_id}/like", CLASS_READERS),
    Route("DELETE /posts/{post_id}/like", CLASS_READERS),
    Route("POST /posts/{post_id}/hide", TEACHER),
    Route("DELETE /posts/{post_id}/hide", TEACHER),
    Route("POST /posts/{post_id}/pin", TEACHER),
    Route("DELETE /posts/{post_id}/pin", TEACHER),
    Route("GET /posts/{post_id}/comments", CLASS_READERS),
    Route("POST /posts/{post_id}/comments", CLASS_READERS, {"text": "Nice"}),
    Route("DELETE /comments/{comment_id}", OWNER),
    Route("POST /comments/{comment_id}/hide", TEACHER),
    Route("DELETE /comments/{comment_id}/hide", TEACHER),
    SchoolWrite("POST /content-reports", CLASS_READERS,
                {"commentId": "$comment_id", "reason": "unkind"}),
    Route("GET /content-reports", STAFF),
    SchoolWrite("POST /content-reports/{report_id}/resolve", CLASS_STAFF, {"resolution": "hidden"}),
]

LESSON_AND_MEDIA_ROUTES = [
    Route("GET /lessons", CLASS_STAFF, query=IN_CLASS),
    Route("POST /lessons", COORDINATOR,
          {"startsAt": FUTURE_TIME, "durationMin": 50, "title": "Sharing", **IN_CLASS}),
    Route("GET /lessons/{lesson_id}", CLASS_STAFF),
    Route("PATCH /lessons/{lesson_id}", COORDINATOR, {"title": "Sharing"}),
    Route("DELETE /lessons/{lesson_id}", COORDINATOR),
    Route("POST /lessons/{lesson_id}/copy", COORDINATOR,
          {"targets": [{"startsAt": FUTURE_TIME, **IN_CLASS}]}),
    Route("POST /classes/{class_id}/lessons/copy", COORDINATOR, {"classIds": ["$class_id"]},
          path_values={"class_id": "$second_class_id"}),
    Route("GET /media-items", USERS),
    SchoolWrite("POST /media-items", COORDINATOR,
                {"section": "technical", "title": "Filming", "videoKey": "$video_key"}),
    Route("GET /media-items/{item_id}", USERS),
    SchoolWrite("PATCH /media-items/{item_id}", COORDINATOR, {"title": "Filming"}),
    SchoolWrite("DELETE /media-items/{item_id}", COORDINATOR),
    SchoolWrite("POST /media", USERS, file=("photo.jpg", PHOTO)),
    Route("GET /media/{key}", CLASS_READERS),
    Route("HEAD /media/{key}", CLASS_READERS),
    Route("GET /media/{key}/thumbnail", CLASS_READERS),
    Route("HEAD /media/{key}/thumbnail", CLASS_READERS),
]
# fmt: on

ROUTES = [
    *ACCOUNT_ROUTES,
    *INVITE_ROUTES,
    *CLASS_ROUTES,
    *JOURNEY_ROUTES,
    *MISSION_ROUTES,
    *MURAL_ROUTES,
    *LESSON_AND_MEDIA_ROUTES,
]
