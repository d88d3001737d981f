from datetime import timedelta

from spalla.jobs import Task
from spalla.unlock.lockout import purge_old_failures

TASKS = [Task("unlock.purge_old_failures", purge_old_failures, interval=timedelta(minutes=10))]
