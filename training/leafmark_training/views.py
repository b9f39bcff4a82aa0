"""The images that the encoder sees: each photo as taken, and its augmentations."""

import io
from dataclasses import dataclass
from enum import StrEnum

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageOps
from scipy import ndimage

from .arrays import Array
from .backgrounds import CANVAS_SIZE_PX, SURFACES, render_surface, render_texture
from .dataset import Photo, Subject, hash_text

CANVAS_SIZE = (CANVAS_SIZE_PX, CANVAS_SIZE_PX)
SILHOUETTE_COLOR = (58, 88, 42)
# Leafsnap's ruler and colour chart reach into this fraction of the right and bottom edges.
RULER_MARGIN = 0.12
MIN_LEAF_SIZE_PX = 20


class Transform(StrEnum):
    NONE = "none"
    EMPTY_CORNER = "empty-corner"
    EMPTY_SURFACE = "empty-surface"


@dataclass(frozen=True)
class View:
    photo: Photo
    transform: Transform = Transform.NONE
    index: int = 0


def _measure_contrast(image: Image.Image) -> Array:
    """Each pixel's distance from the colour along the top and left edges."""
    pixels = np.asarray(image, np.float32)
    background_color = np.median(np.concatenate([pixels[2], pixels[:, 2]]), axis=0)
    contrast: Array = np.abs(pixels - background_color).max(axis=2)
    return contrast


def _crop_rulers(image: Image.Image) -> Image.Image:
    labels, _ = ndimage.label(ndimage.maximum_filter(_measure_contrast(image) > 35, 7))
    max_right, max_bottom = (size * (1 - RULER_MARGIN) for size in image.size)
    boxes = [
        (columns.start, rows.start, columns.stop, rows.stop)
        for rows, columns in ndimage.find_objects(labels)
        if columns.stop < max_right and rows.stop < max_bottom and columns.start < image.width * 0.6
    ]
    leaf = max(map(image.crop, boxes), key=lambda crop: crop.width * crop.height, default=None)
    if leaf is not None and max(leaf.size) >= MIN_LEAF_SIZE_PX:
        return leaf
    # The leaf touches a ruler.
    return image.crop((0, 0, image.width * 0.78, image.height * 0.78))


def _paint_silhouette(image: Image.Image, random: np.random.Generator) -> Image.Image:
    leaf = render_texture(random, SILHOUETTE_COLOR, (24, 24), 0.08).resize(image.size)
    leaf.putalpha(image.convert("L"))
    return leaf


def _paste_leaf(leaf: Image.Image, canvas: Image.Image, random: np.random.Generator) -> Image.Image:
    leaf = leaf.crop(leaf.getbbox()).rotate(random.uniform(0, 360), Image.Resampling.BILINEAR, expand=True)
    side = int(CANVAS_SIZE_PX * random.uniform(0.7, 0.95))
    leaf = ImageOps.contain(leaf.crop(leaf.getbbox()), (side, side))
    left, top = (int((CANVAS_SIZE_PX - size) * random.uniform(0.3, 0.7)) for size in leaf.size)
    shadow = Image.new("L", CANVAS_SIZE)
    shadow.paste(
        int(random.uniform(30, 130)), (left + int(random.normal(0, 4)), top + int(random.normal(0, 4))), leaf
    )
    canvas.paste("black", mask=shadow.filter(ImageFilter.GaussianBlur(random.uniform(2, 6))))
    canvas.paste(ImageEnhance.Brightness(leaf).enhance(random.uniform(0.9, 1.7)), (left, top), leaf)
    return canvas


def _crop_empty_corner(image: Image.Image, random: np.random.Generator) -> Image.Image:
    """Real blank paper, with a real camera's shading and noise, from a photo of a leaf on it."""
    side = int(min(image.size) * random.uniform(0.12, 0.22))
    corners = [
        image.crop((left, top, left + side, top + side))
        for left in (0, image.width - side)
        for top in (0, image.height - side)
    ]
    return min(corners, key=lambda corner: _measure_contrast(corner).max()).resize(CANVAS_SIZE)


def _render_image(view: View) -> Image.Image:
    random = np.random.default_rng(hash_text(f"{view.photo.file}/{view.transform}/{view.index}"))
    if view.transform == Transform.EMPTY_SURFACE:
        return render_surface(random)
    image = Image.open(view.photo.path).convert("RGBA")
    image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    if view.photo.is_silhouette:
        return _paste_leaf(
            _paint_silhouette(image, random), render_texture(random, *SURFACES["paper"]), random
        )
    if view.photo.source == "leafsnap-lab":
        image = _crop_rulers(image)
    if view.transform == Transform.EMPTY_CORNER:
        return _crop_empty_corner(image, random)
    # Bark-101's narrow strips would be padded, unlike any camera's photo of a trunk.
    is_strip = view.photo.subject == Subject.BARK and view.photo.source_family == "bark101"
    return ImageOps.fit(image, (min(image.size), min(image.size))) if is_strip else image


def render_view(view: View) -> bytes:
    """Returns a JPEG, as the app would upload."""
    output = io.BytesIO()
    _render_image(view).save(output, "JPEG", quality=88)
    return output.getvalue()
