"""Instants relative to the current time."""

from datetime import timedelta

from kindpatch.core.models import get_current_time


def get_relative_time(**offset):
    return get_current_time() + timedelta(**offset)
