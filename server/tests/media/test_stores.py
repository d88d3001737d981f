import random
from dataclasses import replace

import pytest

from spalla.media.store import MediaNotFoundError, MediaStoreError


@pytest.fixture
def put_bytes(tmp_path):
    def put(store, key, content=b"video"):
        path = tmp_path / "source"
        path.write_bytes(content)
        store.put_file(key, path)

    return put


class TestEveryStore:
    @pytest.fixture(params=["media_store", "s3_store"])
    def store(self, request):
        return request.getfixturevalue(request.param)

    def test_object_larger_than_one_part_is_read_back(self, store, put_bytes):
        content = random.Random(1).randbytes(9 * 1024 * 1024)

        put_bytes(store, "orders/1/video", content)

        assert b"".join(store.read_chunks("orders/1/video")) == content

    def test_missing_key_raises_before_iteration(self, store):
        with pytest.raises(MediaNotFoundError):
            store.read_chunks("orders/1/video")

    def test_deletion_leaves_other_prefixes(self, store, put_bytes):
        for key in ("orders/1/a", "orders/1/b/c", "orders/10/a"):
            put_bytes(store, key)

        store.delete_prefix("orders/1/")

        assert store.list_keys("") == ["orders/10/a"]

    def test_deletion_can_be_repeated(self, store, put_bytes):
        put_bytes(store, "orders/1/a")

        store.delete_prefix("orders/1/a")
        store.delete_prefix("orders/1/a")

        assert store.list_keys("orders/") == []


class TestS3:
    def test_deletion_erases_old_versions_and_delete_markers(self, s3_store, put_bytes):
        put_bytes(s3_store, "video", b"first")
        s3_store.client.delete_object(Bucket=s3_store.bucket, Key="video")
        put_bytes(s3_store, "video", b"second")

        s3_store.delete_prefix("video")

        listing = s3_store.client.list_object_versions(Bucket=s3_store.bucket)
        assert {"Versions", "DeleteMarkers"}.isdisjoint(listing)

    def test_deletion_works_in_an_unversioned_bucket(self, s3_store, put_bytes):
        store = replace(s3_store, bucket=f"{s3_store.bucket}-plain")
        store.client.create_bucket(Bucket=store.bucket)
        put_bytes(store, "video")

        store.delete_prefix("video")

        assert store.list_keys("") == []

    def test_deletion_aborts_an_unfinished_multipart_upload(self, s3_store):
        s3_store.client.create_multipart_upload(Bucket=s3_store.bucket, Key="video")

        s3_store.delete_prefix("video")

        assert "Uploads" not in s3_store.client.list_multipart_uploads(Bucket=s3_store.bucket)

    def test_failed_write_raises_the_store_error(self, s3_store, put_bytes):
        with pytest.raises(MediaStoreError):
            put_bytes(replace(s3_store, bucket="missing"), "video")

    def test_failed_deletion_raises_the_store_error(self, s3_store):
        with pytest.raises(MediaStoreError):
            replace(s3_store, bucket="missing").delete_prefix("video")
