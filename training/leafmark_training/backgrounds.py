"""Procedural surfaces: non-leaf examples, and the paper under painted silhouettes."""

import numpy as np
from PIL import Image

from .arrays import Array

CANVAS_SIZE_PX = 320

# Base colour, noise grid (columns, rows) and noise amplitude.
SURFACES = {
    "paper": ((235, 233, 228), (160, 160), 0.01),
    "shaded paper": ((140, 145, 150), (160, 160), 0.02),
    "black": ((10, 10, 12), (320, 320), 0.3),
    "pale wood": ((195, 155, 105), (4, 110), 0.09),
    "dark wood": ((115, 75, 50), (90, 5), 0.13),
    "paving": ((160, 156, 148), (200, 200), 0.1),
    "asphalt": ((90, 90, 92), (140, 140), 0.25),
    "skin": ((220, 168, 142), (3, 9), 0.1),
    "denim": ((70, 95, 140), (160, 240), 0.15),
}


def generate_noise(random: np.random.Generator, grid_size: tuple[int, int]) -> Array:
    noise = Image.fromarray(random.standard_normal(grid_size[::-1], np.float32))
    return np.asarray(noise.resize((CANVAS_SIZE_PX, CANVAS_SIZE_PX), Image.Resampling.BICUBIC))[..., None]


def render_texture(
    random: np.random.Generator, color: tuple[int, int, int], grid_size: tuple[int, int], amplitude: float
) -> Image.Image:
    tint = np.array(color) * random.normal(1, 0.03, 3) * random.uniform(0.8, 1.15)
    shading = generate_noise(random, (3, 3)) * 0.05 + generate_noise(random, grid_size) * amplitude
    return Image.fromarray(
        (tint * (1 + shading * max(0, random.uniform(-0.2, 1.4)))).clip(0, 255).astype(np.uint8)
    )


def render_surface(random: np.random.Generator) -> Image.Image:
    return render_texture(random, *list(SURFACES.values())[random.integers(len(SURFACES))])
