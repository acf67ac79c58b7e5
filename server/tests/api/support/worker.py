"""Runs the tasks that the application published to Redis, in the test's process."""

from concurrent.futures import ThreadPoolExecutor, wait

POLL_INTERVAL_SECONDS = 0.005


class Worker:
    def __init__(self, app):
        self.celery = app.extensions["celery"]
        self.celery.loader.import_default_modules()
        self.channel = self.celery.connection_for_read().channel()

    def take_task(self, queue_name):
        """Remove the oldest task from the queue and return its name and arguments, or None."""
        message = self.channel.basic_get(queue_name, no_ack=True)
        return message and (message.headers["task"], message.decode()[0])

    def run_task(self, name, args=()):
        self.celery.tasks[name](*args)

    def run_queued_tasks(self, *queue_names):
        """Run tasks until the named queues, or all queues, are empty."""
        queue_names = queue_names or [queue.name for queue in self.celery.conf.task_queues]
        while tasks := [task for name in queue_names if (task := self.take_task(name))]:
            for task in tasks:
                self.run_task(*task)

    def run_periodic_tasks(self):
        """Run every task of the schedule once, and then the tasks that they queued."""
        for entry in self.celery.conf.beat_schedule.values():
            self.run_task(entry["task"])
        self.run_queued_tasks()

    def run_during(self, function, *queue_names):
        """Call `function` in another thread, run tasks until it ends, and return its result."""
        with ThreadPoolExecutor(1) as executor:
            future = executor.submit(function)
            while wait([future], POLL_INTERVAL_SECONDS).not_done:
                self.run_queued_tasks(*queue_names)
        self.run_queued_tasks(*queue_names)
        return future.result()
