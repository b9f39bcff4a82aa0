"""For each line on stdin, prints the milliseconds of one PyTorch fp32 forward pass.

Usage: python -m leafmark_training.time_reference MODEL_NAME THREAD_COUNT
"""

import sys
import time

import numpy as np
import torch

from .backbones import BACKBONES
from .preprocessing import INPUT_SHAPE
from .reference import compute_tokens, load_reference_model


def main() -> None:
    _, model_name, thread_count = sys.argv
    torch.set_num_threads(int(thread_count))
    model = load_reference_model(BACKBONES[model_name])
    pixels = np.random.default_rng(0).integers(256, size=INPUT_SHAPE, dtype=np.uint8)
    for _ in sys.stdin:
        start_time = time.perf_counter()
        compute_tokens(model, pixels)
        print((time.perf_counter() - start_time) * 1000, flush=True)


if __name__ == "__main__":
    main()
