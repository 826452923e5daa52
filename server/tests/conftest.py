pytest_plugins = [
    "tests.support.application",
    "tests.support.invites",
    "tests.support.school",
    "tests.support.sockets",
]
