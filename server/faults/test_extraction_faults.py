"""A file that ends or stalls the worker's process, and a backlog of emails."""

import os

import pytest

from harness.accounts import create_account
from harness.items import build_event_email, build_flyer
from harness.processes import wait_until
from letter_calendar.ingestion.pipeline import MAX_ATTEMPTS

BACKLOG_SIZE = 300


@pytest.mark.parametrize("script", ["kill -KILL $PPID", "exec sleep 300"], ids=["crash", "stall"])
def test_file_that_breaks_the_extractor_fails_alone(start_deployment, tmp_path, script):
    # The worker runs this in place of Tesseract, so every image breaks it and no email does.
    program_path = tmp_path / "tesseract"
    program_path.write_text(f"#!/bin/sh\n{script}\n")
    program_path.chmod(0o755)
    search_path = f"{tmp_path}{os.pathsep}{os.environ['PATH']}"
    deployment = start_deployment(PATH=search_path, EXTRACTION_TIMEOUT_SECONDS="8")
    account = create_account(deployment)

    item_id = account.upload_scan(build_flyer(0)).json()["sourceItemId"]
    account.send_email(build_event_email(1))
    deployment.wait_until_processed()

    [card] = account.get_json("/source-items", status="failed")["items"]
    assert (card["id"], card["errorCode"]) == (item_id, "unreadable")
    assert len(account.get_json("/events")["items"]) == 1
    # The last claim only records the failure.
    assert deployment.count_rows(f"source_items WHERE attempt_count > {MAX_ATTEMPTS + 1}") == 0


def test_scan_does_not_wait_for_a_backlog_of_emails(deployment, account):
    flyer, other_account = build_flyer(0), create_account(deployment)
    deployment.worker.kill()
    for index in range(BACKLOG_SIZE):
        other_account.send_email(build_event_email(index))
    deployment.worker.start()
    wait_until(lambda: deployment.count_rows("events"), "the worker is on the backlog")

    result = account.upload_scan(flyer).json()

    assert result["status"] == "added"
    assert deployment.count_unprocessed_items() > BACKLOG_SIZE * 0.8
