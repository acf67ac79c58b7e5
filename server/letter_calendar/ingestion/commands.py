import asyncio

import click
from flask.cli import ScriptInfo, pass_script_info

from letter_calendar.ingestion.smtp import run_receiver


@click.command("receive-mail")
@pass_script_info
def receive_mail(script_info: ScriptInfo) -> None:
    """Run the SMTP receiver."""
    app = script_info.load_app()
    asyncio.run(run_receiver(app, app.extensions["services"].settings))
