import gc

pytest_plugins = [
    "tests.support.application",
    "tests.support.media",
    "tests.support.mural",
    "tests.support.school",
    "tests.support.servers",
    "tests.support.smtp",
    "tests.support.sockets",
    "tests.support.statements",
]

# With the default thresholds, collections take a sixth of the suite's CPU time.
gc.set_threshold(50_000, 10, 100)
