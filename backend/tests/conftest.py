from hypothesis import settings

from dev.logging import configure_dev_logging

pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.server",
    "tests.fixtures.organisation",
    "tests.fixtures.sockets",
    "tests.fixtures.accounts",
    "tests.fixtures.templates",
]

configure_dev_logging()
settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")
