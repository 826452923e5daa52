"""Who may see and change posts and comments."""

from sqlalchemy import and_, exists, or_
from sqlalchemy.orm import aliased

from kindpatch.classes.permissions import is_class_readable, is_class_taught
from kindpatch.mural.models import Comment, Post

SharedSource = aliased(Post, name="shared_source")

IS_SHARE_WITHDRAWN = and_(
    Post.shared_from_post_id.is_not(None),
    exists().where(SharedSource.id == Post.shared_from_post_id, SharedSource.hidden),
)

IS_POST_VISIBLE = and_(
    is_class_readable(Post.class_id),
    or_(~Post.hidden, is_class_taught(Post.class_id)),
    ~IS_SHARE_WITHDRAWN,
)

# For a statement that joins the comment's post.
IS_COMMENT_VISIBLE = and_(IS_POST_VISIBLE, or_(~Comment.hidden, is_class_taught(Post.class_id)))
