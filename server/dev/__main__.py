"""The processes of the development stack: `python -m dev COMMAND`."""

import asyncio
import json
import logging
import os
import shutil
from pathlib import Path

import click
import flask_migrate
from apiflask import APIFlask
from redis import Redis
from sqlalchemy import make_url

from dev import prerequisites
from dev.settings import API_PORT, HOST, load_settings

WORKER_COUNT = 2
OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def create_app() -> APIFlask:
    """Import the application late, so that a missing system library gets its own message."""
    prerequisites.check_programs()
    from dev.app import create_app as create_dev_app

    return create_dev_app()


@click.group()
def main() -> None:
    logging.basicConfig(level=logging.WARNING)


@main.command("prepare")
@click.option("--seed/--no-seed", default=True)
def prepare_database(*, seed: bool) -> None:
    """Check the prerequisites, then create, migrate and seed the database."""
    settings, app = load_settings(), create_app()
    prerequisites.check_redis(settings.redis_url)
    prerequisites.create_database(settings.database_url)
    from dev.seed import seed_empty_database

    with app.app_context():
        flask_migrate.upgrade()
        if seed:
            seed_empty_database()


@main.command("drop")
def drop_database() -> None:
    """Delete the database and its originals, and empty the Redis database."""
    settings = load_settings()
    prerequisites.drop_database(settings.database_url)
    prerequisites.check_redis(settings.redis_url)
    Redis.from_url(settings.redis_url).flushdb()
    shutil.rmtree(settings.media_storage_url, ignore_errors=True)


@main.command("api")
def run_api() -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    create_app().run(HOST, API_PORT, threaded=True)


@main.command("smtp")
def run_smtp() -> None:
    app = create_app()
    from letter_calendar.ingestion.smtp import run_receiver

    asyncio.run(run_receiver(app, load_settings()))


@main.command("worker")
def run_worker() -> None:
    arguments = [
        "--quiet",
        "worker",
        f"--concurrency={WORKER_COUNT}",
        "--without-mingle",
        "--without-gossip",
    ]
    celery = create_app().extensions["celery"]
    # Celery otherwise logs what the fakes print as warnings.
    celery.conf.worker_redirect_stdouts = False
    celery.worker_main(arguments)


@main.command("scheduler")
def run_scheduler() -> None:
    arguments = ["--quiet", "beat", "--scheduler=celery.beat.Scheduler"]
    create_app().extensions["celery"].start(arguments)


def format_openapi(app: APIFlask) -> str:
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


@main.command("openapi")
def write_openapi() -> None:
    OPENAPI_PATH.write_text(format_openapi(create_app()))


@main.command("check")
def check_generated_files() -> None:
    """Fail if openapi.json differs from the routes, or the migrations from the models."""
    url = make_url(load_settings().database_url).set(
        database=f"letter_calendar_check_{os.getpid()}"
    )
    database_url = os.environ["DATABASE_URL"] = url.render_as_string(hide_password=False)
    app = create_app()
    if OPENAPI_PATH.read_text() != format_openapi(app):
        raise SystemExit(f"{OPENAPI_PATH.name} is stale. Run `npm run api:generate`.")
    prerequisites.create_database(database_url)
    try:
        with app.app_context():
            flask_migrate.upgrade()
            flask_migrate.check()
    finally:
        prerequisites.drop_database(database_url)


main()
