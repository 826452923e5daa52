pytest_plugins = [
    "tests.support.application",
    "tests.support.school",
    "tests.support.sockets",
]
