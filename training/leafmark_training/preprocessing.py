"""Runs the server's TypeScript preprocessing, so that training and serving cannot diverge."""

import base64
import subprocess
from functools import cache

from .paths import REPOSITORY_ROOT


@cache
def _start_preprocessor() -> subprocess.Popen[bytes]:
    """The child exits when this process does, since its stdin closes."""
    command = ["node", "--import", "tsx", "tools/recognition/preprocessStream.ts"]
    return subprocess.Popen(command, cwd=REPOSITORY_ROOT, stdin=subprocess.PIPE, stdout=subprocess.PIPE)


def preprocess_photo(photo: bytes, size_px: int) -> bytes:
    """Returns `size_px` x `size_px` interleaved RGB pixels."""
    process = _start_preprocessor()
    assert process.stdin is not None and process.stdout is not None
    process.stdin.write(b"%d %b\n" % (size_px, base64.b64encode(photo)))
    process.stdin.flush()
    pixels = process.stdout.read(size_px * size_px * 3)
    if not pixels:
        raise RuntimeError(f"preprocessStream.ts exited with code {process.wait()}")
    return pixels
