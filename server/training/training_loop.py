"""A training loop with a CPU time budget, and ONNX export."""

import random
import time
from collections.abc import Callable, Sequence
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import nn

from onnx_builder import INPUT_NAME, OPSET_VERSION

WARMUP_STEP_COUNT = 60
REPORT_STEP_COUNT = 400


def configure_training(seed: int = 0) -> None:
    torch.set_num_threads(1)
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    random.seed(seed)
    np.random.seed(seed)
    torch.manual_seed(seed)


def stack_images(images: list[np.ndarray]) -> torch.Tensor:
    """Stacks HWC images as an NCHW batch in the channels-last memory format, which is faster on a CPU."""
    return torch.from_numpy(np.stack(images, dtype=np.float32)).permute(0, 3, 1, 2)


def train_network(
    network: nn.Module,
    parameter_groups: list[dict],
    compute_loss: Callable[[], torch.Tensor],
    cpu_seconds: float,
    checkpoint_path: Path,
    other_optimizers: Sequence[torch.optim.Optimizer] = (),
) -> None:
    """Runs Adam and `other_optimizers` with a warmup and a linear decay. Each group's `lr` is its peak rate."""
    optimizers = [torch.optim.Adam(parameter_groups, betas=(0.9, 0.99), fused=True), *other_optimizers]
    groups = [group for optimizer in optimizers for group in optimizer.param_groups]
    peak_rates = [group["lr"] for group in groups]
    start_time = time.process_time()
    losses: list[float] = []
    while (progress := (time.process_time() - start_time) / cpu_seconds) < 1:
        rate_scale = min(1, (len(losses) + 1) / WARMUP_STEP_COUNT, (1 - progress) * 1.5 + 0.01)
        for group, peak_rate in zip(groups, peak_rates, strict=True):
            group["lr"] = peak_rate * rate_scale
        network.zero_grad()
        loss = compute_loss()
        loss.backward()
        nn.utils.clip_grad_norm_(network.parameters(), 5)
        for optimizer in optimizers:
            optimizer.step()
        losses.append(loss.item())
        if len(losses) % REPORT_STEP_COUNT == 0:
            print(
                f"step {len(losses)}, {progress:.0%}, loss {np.mean(losses[-REPORT_STEP_COUNT:]):.4f}",
                flush=True,
            )
            torch.save(network.state_dict(), checkpoint_path)
    torch.save(network.state_dict(), checkpoint_path)


def export_network(network: nn.Module, side: int, path: Path, channel_count: int = 3) -> None:
    torch.onnx.export(
        network.eval(),
        torch.zeros(1, channel_count, side, side),
        path,
        input_names=[INPUT_NAME],
        dynamic_axes={INPUT_NAME: {2: "height", 3: "width"}},
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
