"""The pretrained image encoders."""

from dataclasses import dataclass
from pathlib import Path

from huggingface_hub import hf_hub_download

WEIGHTS_FILE_NAME = "model.safetensors"


@dataclass(frozen=True)
class Backbone:
    repository: str
    revision: str
    input_size_px: int = 224
    pixel_mean: tuple[float, ...] = (0.485, 0.456, 0.406)
    pixel_deviation: tuple[float, ...] = (0.229, 0.224, 0.225)
    # Selects the image encoder's tensors in a checkpoint that also holds a text encoder.
    tensor_prefix: str = ""

    def download_weights(self) -> Path:
        return Path(hf_hub_download(self.repository, WEIGHTS_FILE_NAME, revision=self.revision))


DINO_SMALL = Backbone("facebook/dinov2-small", "ed25f3a31f01632728cabb09d1542f84ab7b0056")
DINO_BASE = Backbone("facebook/dinov2-base", "f9e44c814b77203eaa57a6bdbbd535f21ede1415")
SIGLIP = Backbone(
    "google/siglip2-large-patch16-256",
    "787800c8990e6f058423089178e718139608408c",
    input_size_px=256,
    pixel_mean=(0.5, 0.5, 0.5),
    pixel_deviation=(0.5, 0.5, 0.5),
    tensor_prefix="vision_model.",
)

BACKBONES = {"built-in": DINO_SMALL, "medium": DINO_BASE, "large": SIGLIP}
