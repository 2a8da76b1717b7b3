"""Muon (Jordan and others, 2024) in float32. PyTorch's own uses bfloat16, which most CPUs emulate slowly."""

import torch

# The coefficients of the Newton-Schulz iteration.
LINEAR, CUBIC, QUINTIC = 3.4445, -4.7750, 2.0315
ITERATION_COUNT = 4
MOMENTUM = 0.9


def orthogonalize(matrix: torch.Tensor) -> torch.Tensor:
    """Returns `matrix` with every singular value close to 1."""
    if len(matrix) > matrix.shape[1]:
        return orthogonalize(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-12)
    for _ in range(ITERATION_COUNT):
        gram = matrix @ matrix.T
        matrix = LINEAR * matrix + (CUBIC * gram + QUINTIC * gram @ gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    """A group's `lr` is the norm of a step, as a share of the norm of its weights."""

    def __init__(self, parameters: list[torch.Tensor], learning_rate: float) -> None:
        super().__init__(parameters, {"lr": learning_rate})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weight in group["params"]:
                velocity = self.state[weight].setdefault("velocity", torch.zeros_like(weight))
                velocity.mul_(MOMENTUM).add_(weight.grad)
                update = orthogonalize(weight.grad.add(velocity, alpha=MOMENTUM).flatten(1))
                weight -= update.reshape(weight.shape) * (group["lr"] * weight.norm() / (update.norm() + 1e-12))
