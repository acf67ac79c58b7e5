from letter_calendar.database import db
from letter_calendar.notifications.models import PendingMail
from letter_calendar.services import Mail, get_services
from letter_calendar.task_queue import dispatch_after_commit


def queue_mail(mail: Mail) -> None:
    db.session.add(PendingMail(recipient=mail.recipient, subject=mail.subject, body=mail.body))
    dispatch_after_commit("send_mails")


def send_pending_mail(entry: PendingMail) -> None:
    get_services().mailer.send_mail(Mail(entry.recipient, entry.subject, entry.body))
