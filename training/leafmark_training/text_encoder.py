"""SigLIP's text encoder, which runs only at build time."""

from collections.abc import Sequence
from functools import cache, partial
from typing import Any

import numpy as np
import torch
from tqdm import tqdm
from transformers import AutoModel, AutoTokenizer

from .arrays import Array, normalize_rows
from .backbones import SIGLIP
from .cache import get_or_compute

SEQUENCE_LENGTH = 64


@cache
def _load_text_model() -> tuple[Any, Any]:
    tokenizer = AutoTokenizer.from_pretrained(SIGLIP.repository, revision=SIGLIP.revision)
    return tokenizer, AutoModel.from_pretrained(SIGLIP.repository, revision=SIGLIP.revision).text_model.eval()


def _encode_prompt(prompt: str) -> bytes:
    tokenizer, model = _load_text_model()
    # The encoder was trained on lower case, and depends on every padding token.
    tokens = tokenizer(
        [prompt.lower()], padding="max_length", max_length=SEQUENCE_LENGTH, return_tensors="pt"
    )
    with torch.inference_mode():
        return bytes(model(input_ids=tokens.input_ids).pooler_output.numpy().tobytes())


def embed_prompts(prompts: Sequence[str]) -> Array:
    rows = [
        get_or_compute(f"text/{SIGLIP.revision}/{prompt}", partial(_encode_prompt, prompt))
        for prompt in tqdm(prompts, "Prompts", mininterval=10, delay=10)
    ]
    return normalize_rows(np.stack([np.frombuffer(row, np.float32) for row in rows]))
