"""Embeds views with an encoder graph, caching the results on disk."""

import hashlib
import sqlite3
from collections.abc import Callable, Sequence
from functools import cache, partial

import numpy as np
import onnxruntime
from tqdm import tqdm

from .arrays import Array
from .backbones import BACKBONES, WEIGHTS_FILE_NAME
from .paths import CACHE_DIRECTORY, MODELS_DIRECTORY
from .preprocessing import INPUT_SHAPE, preprocess_photo
from .views import View, render_view

# Increment after changing the server's preprocessing or an augmentation.
PIXELS_VERSION = 1


@cache
def _open_cache() -> sqlite3.Connection:
    CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    connection = sqlite3.connect(CACHE_DIRECTORY / "cache.sqlite", timeout=60, isolation_level=None)
    connection.executescript(
        "PRAGMA journal_mode=WAL; PRAGMA synchronous=OFF;"
        "CREATE TABLE IF NOT EXISTS cache (key PRIMARY KEY, value)"
    )
    return connection


def _get_or_compute(key: str, compute_value: Callable[[], Array]) -> bytes:
    row = _open_cache().execute("SELECT value FROM cache WHERE key = ?", [key]).fetchone()
    if row:
        return bytes(row[0])
    value = compute_value().tobytes()
    _open_cache().execute("INSERT OR REPLACE INTO cache VALUES (?, ?)", [key, value])
    return value


def _hash_bytes(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:24]


def load_pixels(view: View) -> Array:
    key = f"{PIXELS_VERSION}/{_hash_bytes(view.photo.path.read_bytes())}/{view.transform}/{view.index}"
    pixels = _get_or_compute(key, lambda: preprocess_photo(render_view(view)))
    return np.frombuffer(pixels, np.uint8).reshape(INPUT_SHAPE)


def _create_session(model_name: str, graph: bytes, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    if WEIGHTS_FILE_NAME.encode() in graph:
        weights = np.fromfile(BACKBONES[model_name].download_weights(), np.uint8)
        options.add_external_initializers_from_files_in_memory([WEIGHTS_FILE_NAME], [weights], [len(weights)])
    return onnxruntime.InferenceSession(graph, options)


def embed_views(model_name: str, views: Sequence[View], thread_count: int) -> Array:
    graph = (MODELS_DIRECTORY / model_name / "encoder.onnx").read_bytes()
    graph_hash = _hash_bytes(graph)
    get_session = cache(partial(_create_session, model_name, graph, thread_count))

    def embed_view(view: View) -> Array:
        pixels = load_pixels(view)
        key = f"{graph_hash}/{_hash_bytes(pixels.tobytes())}"
        embedding = _get_or_compute(key, lambda: get_session().run(None, {"pixels": pixels[None]})[0])
        return np.frombuffer(embedding, np.float32)

    return np.stack(
        [embed_view(view) for view in tqdm(views, f"Embedding ({model_name})", mininterval=10, delay=10)]
    )
