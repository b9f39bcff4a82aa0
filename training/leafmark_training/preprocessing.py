"""Runs the server's TypeScript preprocessing, so that training and serving cannot diverge."""

import base64
import subprocess
from functools import cache

import numpy as np

from .arrays import Array
from .paths import REPOSITORY_ROOT

INPUT_SIZE_PX = 224
INPUT_SHAPE = (INPUT_SIZE_PX, INPUT_SIZE_PX, 3)


@cache
def _start_preprocessor() -> subprocess.Popen[bytes]:
    """The child exits when this process does, since its stdin closes."""
    command = ["node", "--import", "tsx", "tools/recognition/preprocessStream.ts"]
    return subprocess.Popen(command, cwd=REPOSITORY_ROOT, stdin=subprocess.PIPE, stdout=subprocess.PIPE)


def preprocess_photo(photo: bytes) -> Array:
    process = _start_preprocessor()
    assert process.stdin is not None and process.stdout is not None
    process.stdin.write(base64.b64encode(photo) + b"\n")
    process.stdin.flush()
    pixels = process.stdout.read(INPUT_SIZE_PX * INPUT_SIZE_PX * 3)
    if not pixels:
        raise RuntimeError(f"preprocessStream.ts exited with code {process.wait()}")
    return np.frombuffer(pixels, np.uint8).reshape(INPUT_SHAPE)
