pytest_plugins = [
    "tests.support.application",
    "tests.support.invites",
    "tests.support.media",
    "tests.support.mural",
    "tests.support.school",
    "tests.support.servers",
    "tests.support.smtp",
    "tests.support.sockets",
    "tests.support.statements",
]
