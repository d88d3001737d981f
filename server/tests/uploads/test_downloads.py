import hashlib
import json
import stat

import pytest

from tests.uploads.phone import CONSENT, create_pass
from tests.uploads.videos import create_video, hash_frames


@pytest.fixture
def get_manifest(staff_client, phone):
    return lambda: staff_client.get(f"/staff/orders/{phone.order.id}/scan").json()


@pytest.fixture
def list_downloads(staff_client, phone):
    return lambda: staff_client.get(f"/staff/orders/{phone.order.id}/copies").json()


def test_the_manifest_describes_the_order_consent_and_board(store_scan, get_manifest):
    store_scan()

    manifest = get_manifest()

    assert (manifest["instrument"], manifest["size"]) == ("violin", "4/4")
    assert manifest["consent"] == CONSENT
    assert manifest["board"] == {
        "pattern": "charuco",
        "dictionary": "DICT_6X6_250",
        "columnCount": 5,
        "rowCount": 7,
        "squareSizeMm": 28,
        "markerSizeMm": 21,
    }


def test_the_manifest_has_measured_values_rather_than_declared_ones(phone, run_jobs, get_manifest):
    phone.send_pass(create_video(board_duration_s=15), pass_number=1, durationS=99)
    phone.send_pass(create_pass(2), pass_number=2)
    run_jobs()

    video = get_manifest()["videos"][0]

    assert video["durationS"] == pytest.approx(20, abs=0.3)
    assert (video["measuredCoveragePct"], video["reportedCoveragePct"]) == (75, 80)


def test_an_incomplete_scan_has_no_manifest(phone, run_jobs, get_manifest):
    phone.send_pass(create_pass(1))
    run_jobs()

    assert get_manifest()["error"] == "not_found"


def test_a_download_matches_the_manifest(store_scan, get_manifest, staff_client):
    store_scan()
    video = get_manifest()["videos"][1]

    response = staff_client.get(video["url"])

    assert int(response.headers["Content-Length"]) == video["sizeBytes"]
    assert hashlib.sha256(response.content).hexdigest() == video["sha256"]
    assert hash_frames(response.content) == hash_frames(create_pass(2))


def test_a_download_is_recorded_with_the_key_name(
    store_scan, get_manifest, staff_client, list_downloads
):
    store_scan()

    staff_client.get(get_manifest()["videos"][0]["url"])

    [download] = list_downloads()
    assert (download["downloadedBy"], download["fileName"]) == ("workshop", "pass-1.mp4")


def test_a_player_token_cannot_download(phone, store_scan, get_manifest, client):
    store_scan()

    response = client.get(get_manifest()["videos"][0]["url"], headers=phone.headers)

    assert response.status_code == 401


def test_a_replaced_video_is_not_served(store_scan, get_manifest, staff_client):
    store_scan("first")
    old_url = get_manifest()["videos"][0]["url"]
    store_scan("second")

    assert staff_client.get(old_url).status_code == 404


def test_the_cli_writes_both_videos_and_the_manifest(
    phone, store_scan, run_cli, tmp_path, get_manifest, list_downloads
):
    store_scan()
    directory = tmp_path / "new scans" / "Müller"

    run_cli("download-scan", phone.order.id, directory)

    assert json.loads((directory / "manifest.json").read_text()) == get_manifest()
    for number in (1, 2):
        path = directory / f"pass-{number}.mp4"
        assert hash_frames(path.read_bytes()) == hash_frames(create_pass(number))
        assert stat.S_IMODE(path.stat().st_mode) == 0o600
    assert len(list_downloads()) == 2


def test_the_cli_overwrites_no_file(phone, store_scan, run_cli, tmp_path, list_downloads):
    store_scan()
    (tmp_path / "pass-2.mp4").write_bytes(b"another player")

    result = run_cli("download-scan", phone.order.id, tmp_path)

    assert result.exit_code == 1
    assert (tmp_path / "pass-2.mp4").read_bytes() == b"another player"
    assert list_downloads() == []


def test_the_cli_leaves_no_file_after_a_corrupt_download(
    phone, store_scan, run_cli, tmp_path, media_store
):
    upload_id = store_scan()[1]
    next(media_store.directory.rglob(f"{upload_id}.mp4")).write_bytes(b"corrupt")

    result = run_cli("download-scan", phone.order.id, tmp_path / "scan")

    assert "checksum" in result.stderr
    assert list((tmp_path / "scan").iterdir()) == []


def test_showing_a_scan_records_no_download(phone, store_scan, run_cli, list_downloads):
    store_scan()

    result = run_cli("show-scan", phone.order.id)

    assert json.loads(result.stdout)["sessionId"] == "first"
    assert list_downloads() == []
