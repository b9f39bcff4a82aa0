"""For each line on stdin, prints the milliseconds of a PyTorch fp32 pass of every encoder up to a model.

Usage: python -m leafmark_training.time_reference MODEL_NAME THREAD_COUNT
"""

import sys
import time

import numpy as np
import torch

from .backbones import BACKBONES
from .reference import load_reference_model, run_reference_model


def main() -> None:
    _, model_name, thread_count = sys.argv
    torch.set_num_threads(int(thread_count))
    backbones = list(BACKBONES.values())[: list(BACKBONES).index(model_name) + 1]
    models = {backbone: load_reference_model(backbone) for backbone in backbones}
    random = np.random.default_rng(0)
    for _ in sys.stdin:
        start_time = time.perf_counter()
        for backbone, model in models.items():
            shape = (backbone.input_size_px, backbone.input_size_px, 3)
            run_reference_model(model, backbone, random.integers(256, size=shape, dtype=np.uint8))
        print((time.perf_counter() - start_time) * 1000, flush=True)


if __name__ == "__main__":
    main()
