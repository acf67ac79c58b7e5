"""`npm run faults`: each test breaks a private production deployment, as harness/ starts it."""

from contextlib import ExitStack

import pytest

from harness.accounts import create_account
from harness.deployment import run_deployment

REPORTED_LOG_LENGTH = 20_000


@pytest.fixture
def start_deployment():
    """Returns `run_deployment` as a function. pytest shows the logs' end if the test fails."""
    with ExitStack() as stack:

        def start(**options):
            deployment = stack.enter_context(run_deployment(**options))
            stack.callback(lambda: print(deployment.read_logs()[-REPORTED_LOG_LENGTH:]))
            return deployment

        yield start


@pytest.fixture
def deployment(start_deployment):
    # A killed worker's item is retried once this timeout has passed.
    return start_deployment(EXTRACTION_TIMEOUT_SECONDS="20")


@pytest.fixture
def account(deployment):
    return create_account(deployment)
