"""Runs the verification job in a process that gets SIGKILL at a chosen point."""

import multiprocessing
import os
import signal
from dataclasses import replace
from uuid import UUID

from spalla.context import create_context
from spalla.uploads.staging import StagedUpload
from spalla.uploads.verification import verify_upload


def kill_process(*_):
    os.kill(os.getpid(), signal.SIGKILL)


def run_worker(settings, store, upload_id, kill_point):
    put_file = store.put_file

    def start_put(key, _):
        kill_process(store.client.create_multipart_upload(Bucket=store.bucket, Key=key))

    if kill_point == "during-put":
        store.put_file = start_put
    elif kill_point == "after-put":
        store.put_file = lambda key, path: kill_process(put_file(key, path))
    else:
        StagedUpload.remove_files = kill_process
    verify_upload(create_context(settings, store, mailer=None), upload_id)


def kill_worker_during_job(context, upload_id, kill_point):
    """Return the worker's exit code."""
    # The copy of the store has no cached client, which cannot be pickled.
    arguments = (context.settings, replace(context.media_store), UUID(upload_id), kill_point)
    process = multiprocessing.get_context("spawn").Process(target=run_worker, args=arguments)
    process.start()
    process.join()
    return process.exitcode
