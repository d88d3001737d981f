from spalla.jobs import Task

TASKS: list[Task] = []
