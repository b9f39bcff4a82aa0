"""Runs server/models on the test set, with cached embeddings, for `npm run bench:recognition`."""

import json

import numpy as np

from .arrays import Array
from .backbones import BACKBONES
from .dataset import Photo
from .embeddings import Encoder
from .heads import run_head
from .paths import CACHE_DIRECTORY, MODELS_DIRECTORY
from .views import View

REPLY_OUTPUT_NAMES = ("scores", "outsideScore", "subjectScores")


def write_model_outputs(photos: list[Photo], thread_count: int) -> None:
    outputs: dict[str, Array] = {}
    for name, backbone in BACKBONES.items():
        manifest = json.loads((MODELS_DIRECTORY / name / "model.json").read_text())
        *graphs, head = ((MODELS_DIRECTORY / name / file).read_bytes() for file in manifest["graphFiles"])
        rows = np.arange(len(photos))
        if "skipScore" in manifest:
            decisive_scores = np.maximum(outputs["scores"].max(axis=1), outputs["subjectScores"][:, -1])
            rows = rows[decisive_scores < manifest["skipScore"]]
        embeddings = Encoder(backbone, graphs, thread_count).embed_views([View(photos[row]) for row in rows])
        inputs = {key: values[rows] for key, values in outputs.items()}
        for key, values in run_head(
            head, {**inputs, "embedding": embeddings, "imageTextEmbedding": embeddings}
        ).items():
            outputs.setdefault(key, values)[rows] = values

        outputs_by_file = {
            photo.file: {key: {"data": outputs[key][row].tolist()} for key in REPLY_OUTPUT_NAMES}
            for row, photo in enumerate(photos)
        }
        path = CACHE_DIRECTORY / f"{name}.json"
        path.write_text(json.dumps(outputs_by_file))
        print(f"Wrote {path}")
