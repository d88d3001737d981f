import json
import shutil
from datetime import timedelta

import pytest
import time_machine

from spalla.clock import get_current_time
from spalla.media.store import MediaStoreError
from spalla.meshes import isolation, publishing
from spalla.meshes.schemas import MeshSummary
from spalla.meshes.staging import create_work_directory, remove_abandoned_directories
from spalla.orders.service import lock_order
from tests.meshes.fixtures import MESH_TO_SOURCE, SAMPLE_PATH, publish_sample
from tests.meshes.scans import MANNEQUIN_PATH
from tests.responses import get_error


@pytest.fixture
def post_mesh(staff_client, order):
    def post(content=None, file_name="scan.glb", **fields):
        return staff_client.post(
            f"/staff/orders/{order.id}/mesh",
            files={"file": (file_name, content or MANNEQUIN_PATH.read_bytes())},
            data={"units": "mm", **fields},
        )

    return post


@pytest.fixture
def stub_preparation(monkeypatch):
    """Replace the child process, and call `during` while it would be running."""

    def install(during=lambda: None):
        def run_preparation(_source_path, output_path, _options):
            during()
            shutil.copyfile(SAMPLE_PATH, output_path)
            return MeshSummary(
                size_bytes=1,
                triangle_count=1,
                shoulder_width_mm=420,
                source_sha256="0" * 64,
                mesh_to_source=MESH_TO_SOURCE,
            )

        monkeypatch.setattr(publishing, "run_preparation", run_preparation)

    return install


def list_staged_files(settings):
    return [path for path in settings.staging_directory.rglob("*") if path.is_file()]


def test_publishing_serves_the_player_what_prepare_mesh_writes(
    post_mesh, order, client, player_headers, run_cli, settings, tmp_path
):
    run_cli("prepare-mesh", MANNEQUIN_PATH, tmp_path / "out.glb", "--units", "mm")

    response = post_mesh()

    assert response.status_code == 201
    model = client.get(f"/orders/{order.id}/model", headers=player_headers(order)).json()
    download = client.get(model["meshUrl"], headers=player_headers(order))
    assert download.content == (tmp_path / "out.glb").read_bytes()
    assert list_staged_files(settings) == []


def test_publishing_readies_the_order_and_emails_the_player(
    run_cli, stub_preparation, order, reload_order, mailer
):
    stub_preparation()

    result = run_cli("publish-mesh", order.id, MANNEQUIN_PATH, "--units", "MM")

    assert json.loads(result.stdout)["emailStatus"] == "sent"
    assert reload_order(order).status == "ready_to_place"
    assert [email.recipient for email in mailer.messages] == [order.email]


def test_publishing_from_uploaded_passes_through_processing(context, create_order, reload_order):
    order = create_order(status="uploaded")

    publish_sample(context, order)

    assert set(reload_order(order).status_dates) == {"processing", "ready_to_place"}


def test_refused_mesh_changes_nothing(
    post_mesh, order, reload_order, media_store, mailer, settings
):
    response = post_mesh(units="m")

    assert get_error(response) == (422, "mesh_rejected")
    assert "units mm" in response.json()["message"]
    assert reload_order(order).status == "processing"
    assert (media_store.list_keys("meshes/"), mailer.messages) == ([], [])
    assert list_staged_files(settings) == []


def test_timeout_removes_the_source(post_mesh, settings, monkeypatch):
    monkeypatch.setattr(isolation, "PREPARATION_TIMEOUT_S", 0)

    response = post_mesh()

    assert "timeout" in response.json()["message"]
    assert list_staged_files(settings) == []


def test_source_of_a_killed_process_is_removed_once_it_is_old(context, settings):
    directory = create_work_directory(context)
    shutil.copy(MANNEQUIN_PATH, directory.name)

    remove_abandoned_directories(context)
    recent_count = len(list_staged_files(settings))
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        remove_abandoned_directories(context)

    assert (recent_count, list_staged_files(settings)) == (1, [])


def test_media_store_failure_keeps_the_previous_mesh(
    context, post_mesh, stub_preparation, order, client, player_headers, media_store, monkeypatch
):
    previous = publish_sample(context, order)
    stub_preparation()

    def fail(*_):
        raise MediaStoreError("The store is down.")

    monkeypatch.setattr(media_store, "put_file", fail)

    response = post_mesh()

    model = client.get(f"/orders/{order.id}/model", headers=player_headers(order)).json()
    assert (response.status_code, model["meshId"]) == (503, str(previous.id))


def test_order_cancelled_during_preparation_gets_no_mesh(
    context, post_mesh, stub_preparation, order, media_store
):
    def cancel_order():
        with context.begin() as session:
            lock_order(session, order.id).cancelled_at = get_current_time()

    stub_preparation(during=cancel_order)

    response = post_mesh()

    assert response.json()["error"] == "order_cancelled"
    assert media_store.list_keys("meshes/") == []


def test_republishing_erases_the_previous_object(context, order, job_queue, media_store):
    publish_sample(context, order)

    current = publish_sample(context, order)
    job_queue.run_pending(context)

    assert media_store.list_keys("meshes/") == [current.object_key]


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        ("unlocked", "invalid_status"),
        ("placement_confirmed", "placement_locked"),
        ("printing", "placement_locked"),
    ],
)
def test_publishing_is_refused_outside_its_statuses(
    staff_client, create_order, status, expected_error
):
    order = create_order(status=status)

    response = staff_client.post(f"/staff/orders/{order.id}/mesh", files={"file": ("a.glb", b"x")})

    assert get_error(response) == (409, expected_error)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"lowerCutMm": "-5"}, "lowerCutMm"),
        ({"lowerCutMm": "nan"}, "lowerCutMm"),
        ({"units": "feet"}, "units"),
        ({"up": "+z"}, "must be different axes"),
        ({"lowerCut": "5"}, "lowerCut"),
        ({"file_name": "scan.fbx"}, ".fbx"),
    ],
)
def test_invalid_form_is_refused_with_the_field(post_mesh, fields, expected_text):
    response = post_mesh(b"x", **fields)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


def test_oversized_mesh_is_refused_before_it_is_read(staff_client, order):
    headers = {"Content-Type": "multipart/form-data; boundary=b", "Content-Length": "300000000"}

    response = staff_client.post(f"/staff/orders/{order.id}/mesh", headers=headers, content=b"")

    assert response.status_code == 413
    assert "200 MB" in response.json()["message"]


def test_prepare_mesh_does_not_overwrite_its_input(run_cli, tmp_path):
    path = shutil.copy(MANNEQUIN_PATH, tmp_path)

    result = run_cli("prepare-mesh", path, path, "--units", "mm")

    assert (result.exit_code, result.stderr) == (1, "Error: OUTPUT must not be the INPUT file.\n")
