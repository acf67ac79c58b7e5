"""1,000 emails arrive while each part of the deployment fails in turn."""

import time
from concurrent.futures import ThreadPoolExecutor
from itertools import islice

from redis import Redis

from harness.accounts import create_account
from harness.items import build_event_email, build_undated_email
from harness.processes import wait_until
from letter_calendar.billing.usage import FREE_EMAIL_LIMIT
from letter_calendar.enums import Tier

EMAILS_PER_ACCOUNT = 50
TIERS = [Tier.FREE] * 2 + [Tier.PLUS] * 18
CONNECTION_COUNT = 4
OUTAGE_SECONDS = 2
ACCEPTED_COUNT_BEFORE_FAULT = 20

# One row for each message: its cards, events and pending reviews, which must add up to one.
RESULT_COUNTS_QUERY = """
    SELECT subject,
        (status = 'failed' AND error_code IN ('no_date', 'monthly_limit'))::int
        + (SELECT count(*) FROM events WHERE source_item_id = source_items.id)
        + (SELECT count(*) FROM review_items WHERE source_item_id = source_items.id)
    FROM source_items
"""


def restart_process(process):
    process.kill()
    time.sleep(OUTAGE_SECONDS)
    process.start()


def empty_redis(deployment):
    with Redis.from_url(deployment.environment["REDIS_URL"]) as client:
        client.flushall()


def list_faults(deployment):
    return [
        lambda: restart_process(deployment.worker),
        lambda: restart_process(deployment.smtp),
        lambda: restart_process(deployment.redis),
        lambda: restart_process(deployment.postgresql),
        lambda: empty_redis(deployment),
    ] * 2


def build_email(index, subject):
    """Return a mixture of emails that are filed, held for review and shown as a card."""
    if index % 5 == 0:
        return build_undated_email(subject)
    return build_event_email(index, subject, has_time=index % 5 > 1)


def deliver_email(account, message):
    """Retry until the reply is 250, as a mail server does."""

    def is_accepted():
        try:
            account.send_email(message)
        except OSError:
            return False
        return True

    wait_until(is_accepted, "the email is accepted", interval_seconds=0.5)


def deliver_during_fault(deliveries, inject_fault):
    with ThreadPoolExecutor(CONNECTION_COUNT) as executor:
        futures = [executor.submit(deliver_email, *delivery) for delivery in deliveries]
        futures[ACCEPTED_COUNT_BEFORE_FAULT].result()
        inject_fault()
        for future in futures:
            future.result()


def test_every_accepted_email_has_exactly_one_outcome(deployment):
    accounts = [create_account(deployment, tier) for tier in TIERS]
    deliveries_by_subject = {
        (subject := f"School news {number}-{index}"): (account, build_email(index, subject))
        for index in range(EMAILS_PER_ACCOUNT)
        for number, account in enumerate(accounts)
    }
    faults, deliveries = list_faults(deployment), iter(deliveries_by_subject.values())

    for inject_fault in faults:
        batch = list(islice(deliveries, len(deliveries_by_subject) // len(faults)))
        deliver_during_fault(batch, inject_fault)
    deployment.wait_until_processed()

    result_counts = sorted(map(tuple, deployment.run_sql(RESULT_COUNTS_QUERY)))
    assert result_counts == [(subject, 1) for subject in sorted(deliveries_by_subject)]
    assert [account.get_json("/me")["emailsProcessed"] for account in accounts] == [
        FREE_EMAIL_LIMIT if tier == Tier.FREE else EMAILS_PER_ACCOUNT for tier in TIERS
    ]
    kept_keys = deployment.run_sql("SELECT media_key FROM source_items")
    unclaimed_keys = deployment.run_sql("SELECT media_key FROM media_deletions")
    stored_keys = {(path.name,) for path in deployment.media_directory.iterdir()}
    assert stored_keys - set(map(tuple, unclaimed_keys)) == set(map(tuple, kept_keys))
