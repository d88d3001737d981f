from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass, field
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

from spalla.media.store import READ_CHUNK_BYTES, MediaNotFoundError, MediaStoreError

if TYPE_CHECKING:
    from botocore.response import StreamingBody
    from mypy_boto3_s3 import S3Client

# boto3 is imported on first use, to keep it off the CLI's start-up path.


@contextmanager
def _translate_errors() -> Iterator[None]:
    from boto3.exceptions import Boto3Error
    from botocore.exceptions import BotoCoreError, ClientError

    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise MediaStoreError(f"The S3 request failed: {error}") from error


def _stream_body(body: "StreamingBody") -> Iterator[bytes]:
    with _translate_errors(), closing(body):
        yield from body.iter_chunks(READ_CHUNK_BYTES)


@dataclass
class S3MediaStore:
    bucket: str
    region: str
    access_key_id: str
    secret_access_key: str = field(repr=False)
    endpoint_url: str | None = None

    @cached_property
    def client(self) -> "S3Client":
        import boto3
        from botocore.config import Config

        session = boto3.Session(
            aws_access_key_id=self.access_key_id,
            aws_secret_access_key=self.secret_access_key,
            region_name=self.region,
        )
        config = Config(connect_timeout=5, retries={"mode": "standard"})
        return session.client("s3", endpoint_url=self.endpoint_url, config=config)

    def put_file(self, key: str, path: Path) -> None:
        with _translate_errors():
            self.client.upload_file(str(path), self.bucket, key)

    def read_chunks(self, key: str) -> Iterator[bytes]:
        with _translate_errors():
            try:
                response = self.client.get_object(Bucket=self.bucket, Key=key)
            except self.client.exceptions.NoSuchKey as error:
                raise MediaNotFoundError(key) from error
        return _stream_body(response["Body"])

    def list_keys(self, prefix: str) -> list[str]:
        with _translate_errors():
            paginator = self.client.get_paginator("list_objects_v2")
            pages = paginator.paginate(Bucket=self.bucket, Prefix=prefix)
            return [item["Key"] for page in pages for item in page.get("Contents", [])]

    def delete_prefix(self, prefix: str) -> None:
        with _translate_errors():
            self._abort_multipart_uploads(prefix)
            self._delete_versions(prefix)

    def _abort_multipart_uploads(self, prefix: str) -> None:
        """Erase the parts that a killed worker left, which no object listing shows."""
        paginator = self.client.get_paginator("list_multipart_uploads")
        for page in paginator.paginate(Bucket=self.bucket, Prefix=prefix):
            for upload in page.get("Uploads", []):
                self.client.abort_multipart_upload(
                    Bucket=self.bucket, Key=upload["Key"], UploadId=upload["UploadId"]
                )

    def _delete_versions(self, prefix: str) -> None:
        """Delete by version id. An unversioned bucket lists each object as version "null"."""
        paginator = self.client.get_paginator("list_object_versions")
        for page in list(paginator.paginate(Bucket=self.bucket, Prefix=prefix)):
            for versions in (page.get("Versions", []), page.get("DeleteMarkers", [])):
                for version in versions:
                    self.client.delete_object(
                        Bucket=self.bucket, Key=version["Key"], VersionId=version["VersionId"]
                    )
