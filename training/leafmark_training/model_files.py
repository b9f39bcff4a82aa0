"""Writes a model's directory under server/models."""

import hashlib
import json
from collections.abc import Mapping

from .backbones import WEIGHTS_FILE_NAME
from .cache import hash_bytes
from .catalogue import SPECIES_IDS
from .embeddings import Encoder
from .paths import MODELS_DIRECTORY
from .weight_storage import Checkpoint


def write_model(name: str, encoder: Encoder, head: bytes, fields: Mapping[str, object]) -> None:
    """`fields` are added to model.json, which server/src/recognition/models.ts describes."""
    suffixes = [""] if len(encoder.graphs) == 1 else [f"-{index + 1}" for index in range(len(encoder.graphs))]
    files = {f"encoder{suffix}.onnx": graph for suffix, graph in zip(suffixes, encoder.graphs, strict=True)}
    files["head.onnx"] = head
    manifest = {
        "name": name,
        "version": f"{name}-{hash_bytes(b''.join(files.values()))[:8]}",
        "inputSizePx": encoder.backbone.input_size_px,
        "graphFiles": list(files),
        **fields,
    }
    checkpoint = Checkpoint(encoder.backbone)
    if checkpoint.file_name.encode() in encoder.graphs[0]:
        manifest["weights"] = {
            "repository": encoder.backbone.repository,
            "revision": encoder.backbone.revision,
            "sourceFileName": WEIGHTS_FILE_NAME,
            "startByte": checkpoint.start_byte,
            "sizeBytes": len(checkpoint.content),
            "sha256": hashlib.sha256(checkpoint.content.data).hexdigest(),
            "fileName": checkpoint.file_name,
        }
    files["model.json"] = (json.dumps({**manifest, "speciesIds": SPECIES_IDS}, indent=2) + "\n").encode()
    (MODELS_DIRECTORY / name).mkdir(parents=True, exist_ok=True)
    for file_name, content in files.items():
        (MODELS_DIRECTORY / name / file_name).write_bytes(content)
