import asyncio
from uuid import uuid4

import pytest

from spalla.uploads.staging import MAX_WRITE_PARTS, NotWriterError, StagedUpload

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def staged(tmp_path):
    staged = StagedUpload(tmp_path, uuid4())
    staged.create_files()
    return staged


async def append_block(staged, offset, block):
    async with staged.open_writer(offset) as writer:
        await writer.write_block(block)


async def test_appends_at_the_current_offset(staged):
    await append_block(staged, 0, b"abc")
    await append_block(staged, 3, b"de")

    assert staged.sync_offset() == 5
    assert staged.data_path.read_bytes() == b"abcde"


async def test_creating_the_files_again_keeps_their_content(staged):
    await append_block(staged, 0, b"abc")

    staged.create_files()

    assert staged.sync_offset() == 3


async def test_a_new_writer_displaces_a_stalled_one(staged):
    async with staged.open_writer(0) as stalled_writer, staged.open_writer(0) as new_writer:
        with pytest.raises(NotWriterError):
            await stalled_writer.write_block(b"old")
        await new_writer.write_block(b"new")

    assert staged.data_path.read_bytes() == b"new"


async def test_a_stale_offset_does_not_displace_the_writer(staged):
    async with staged.open_writer(0) as writer:
        await writer.write_block(b"abc")
        with pytest.raises(NotWriterError):
            await append_block(staged, 0, b"abc")
        await writer.write_block(b"de")

    assert staged.data_path.read_bytes() == b"abcde"


async def test_concurrent_copies_of_a_block_write_it_once(staged):
    requests = [append_block(staged, 0, b"abc") for _ in range(50)]

    results = await asyncio.gather(*requests, return_exceptions=True)

    assert results.count(None) == 1
    assert staged.data_path.read_bytes() == b"abc"


async def test_a_block_with_more_parts_than_iov_max_is_written_completely(staged):
    parts = [index.to_bytes(4) for index in range(MAX_WRITE_PARTS + 5)]

    async with staged.open_writer(0) as writer:
        await writer.write_block(*parts)

    assert staged.data_path.read_bytes() == b"".join(parts)


async def test_removal_stops_the_writer_and_leaves_no_file(staged):
    async with staged.open_writer(0) as writer:
        staged.remove_files()
        with pytest.raises(FileNotFoundError):
            await writer.write_block(b"abc")

    assert not staged.directory.exists()
