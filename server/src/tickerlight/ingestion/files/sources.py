"""Lists the files under a local directory or an S3 prefix."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path, PurePosixPath

import boto3
from botocore.config import Config

S3_SCHEME = "s3://"
_S3_CONFIG = Config(connect_timeout=5, read_timeout=30, retries={"mode": "standard"})


@dataclass(frozen=True)
class SourceFile:
    uri: str
    relative_path: PurePosixPath
    size_bytes: int
    # Changes whenever the content does.
    fingerprint: str
    read_bytes: Callable[[], bytes]


def list_source_files(location: str) -> list[SourceFile]:
    """Return the files under `location` in name order, without hidden ones."""
    is_s3 = location.startswith(S3_SCHEME)
    files = _list_s3_objects(location) if is_s3 else _list_local_files(Path(location).resolve())
    visible_files = [
        file for file in files if not any(part.startswith(".") for part in file.relative_path.parts)
    ]
    return sorted(visible_files, key=lambda file: file.relative_path)


def _list_local_files(directory: Path) -> Iterator[SourceFile]:
    for path in filter(Path.is_file, directory.glob("*/**/*")):
        status = path.stat()
        yield SourceFile(
            uri=path.as_uri(),
            relative_path=PurePosixPath(path.relative_to(directory).as_posix()),
            size_bytes=status.st_size,
            fingerprint=f"{status.st_size}:{status.st_mtime_ns}",
            read_bytes=path.read_bytes,
        )


def _list_s3_objects(url: str) -> Iterator[SourceFile]:
    """boto3 reads the endpoint and the credentials from the AWS_* environment variables."""
    bucket, _, prefix = f"{url.removeprefix(S3_SCHEME).rstrip('/')}/".partition("/")
    client = boto3.Session().client("s3", config=_S3_CONFIG)

    def read_object(key: str) -> bytes:
        return client.get_object(Bucket=bucket, Key=key)["Body"].read()

    for page in client.get_paginator("list_objects_v2").paginate(Bucket=bucket, Prefix=prefix):
        for entry in page.get("Contents", []):
            if not entry["Key"].endswith("/"):
                yield SourceFile(
                    uri=f"{S3_SCHEME}{bucket}/{entry['Key']}",
                    relative_path=PurePosixPath(entry["Key"].removeprefix(prefix)),
                    size_bytes=entry["Size"],
                    fingerprint=entry["ETag"],
                    read_bytes=partial(read_object, entry["Key"]),
                )
