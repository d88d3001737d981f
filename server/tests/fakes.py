from spalla.celery_app import TASKS
from spalla.mail.mailer import MailError


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.is_failing = False

    def send_email(self, email):
        if self.is_failing:
            raise MailError("The mail server is down.")
        self.messages.append(email)


class RecordingJobQueue:
    def __init__(self):
        self.jobs = []

    def enqueue(self, task_name, *args):
        self.jobs.append((task_name, *args))

    def run_pending(self, context):
        """Run the queued jobs, and those that they enqueue, in order."""
        functions = {task.name: task.function for task in TASKS}
        while self.jobs:
            task_name, *args = self.jobs.pop(0)
            functions[task_name](context, *args)
