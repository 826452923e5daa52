import json
import logging

from kindpatch.core.logs import JsonFormatter

CHILD_TEXT = "My name is Maya"


def test_exception_chain_is_logged_without_its_messages(caplog):
    error = RuntimeError(CHILD_TEXT)
    error.__cause__ = OSError(28, CHILD_TEXT)
    logging.getLogger("kindpatch.test").error("Failed", exc_info=error)

    line = JsonFormatter().format(caplog.records[0])

    assert CHILD_TEXT not in line
    assert [(link["type"], link["errno"]) for link in json.loads(line)["exception"]] == [
        ("builtins.RuntimeError", None),
        ("builtins.OSError", 28),
    ]


def test_library_record_is_logged_by_its_source_line(caplog):
    logging.getLogger("asyncio").error(f"Task failed: ValueError({CHILD_TEXT!r})")

    line = JsonFormatter().format(caplog.records[0])

    assert CHILD_TEXT not in line
    assert json.loads(line)["source"].startswith(__file__)
