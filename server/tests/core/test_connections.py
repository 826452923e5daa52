"""A request holds at most one pooled connection, so concurrent requests cannot exhaust a pool."""

from kindpatch.auth.dependencies import ActorBearer, release_connection
from kindpatch.core.dependencies import get_database
from kindpatch.routes import ROUTERS


def list_calls(dependant):
    return [dependency.call for dependency in dependant.dependencies]


def is_authenticated(dependant):
    return isinstance(dependant.call, ActorBearer) or any(
        map(is_authenticated, dependant.dependencies)
    )


def test_authenticated_route_that_opens_its_own_sessions_releases_its_connection():
    is_released_by_route = {
        route.name: release_connection in list_calls(route.dependant)
        for router in ROUTERS
        for route in router.routes
        if is_authenticated(route.dependant) and get_database in list_calls(route.dependant)
    }

    assert set(is_released_by_route.values()) == {True}, is_released_by_route
