from celery import shared_task

from letter_calendar.notifications.mail import send_pending_mail
from letter_calendar.notifications.models import PendingMail, PendingPush
from letter_calendar.notifications.outbox import deliver_due_entries
from letter_calendar.notifications.push import send_pending_push


@shared_task(name="send_pushes")
def send_pushes() -> None:
    deliver_due_entries(PendingPush, send_pending_push)


@shared_task(name="send_mails")
def send_mails() -> None:
    deliver_due_entries(PendingMail, send_pending_mail)
