"""gunicorn reads this file when it is started in this directory."""

wsgi_app = "letter_calendar.production:app"
# A scan's request waits for the worker, so a process needs threads to keep serving meanwhile.
worker_class = "gthread"
threads = 16
# The paths of feeds and the queries of emailed links are secrets.
accesslog = None
control_socket_disable = True
