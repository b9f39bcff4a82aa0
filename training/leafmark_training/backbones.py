"""The pretrained DINOv2 backbones."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from huggingface_hub import hf_hub_download

WEIGHTS_FILE_NAME = "model.safetensors"
LAYER_COUNT = 12
PATCH_SIZE_PX = 14
ATTENTION_HEAD_SIZE = 64
PIXEL_MEAN = np.array([0.485, 0.456, 0.406], np.float32) * 255
PIXEL_DEVIATION = np.array([0.229, 0.224, 0.225], np.float32) * 255


@dataclass(frozen=True)
class Backbone:
    repository: str
    revision: str
    hidden_size: int

    def download_weights(self) -> Path:
        return Path(hf_hub_download(self.repository, WEIGHTS_FILE_NAME, revision=self.revision))


BACKBONES = {
    "large": Backbone("facebook/dinov2-base", "f9e44c814b77203eaa57a6bdbbd535f21ede1415", 768),
    "built-in": Backbone("facebook/dinov2-small", "ed25f3a31f01632728cabb09d1542f84ab7b0056", 384),
}
