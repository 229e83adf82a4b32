"""Trains the beat detector on the files that examples.ts wrote. Needs PyTorch and NumPy.

    python tools/train/train.py engine/rhythm/weights.json STEPS EXAMPLES...
"""

import json
import sys

import numpy as np
import torch
from torch import nn
from torch.nn import functional as F

INPUTS, WIDTH, FRAMES = 48, 32, 800
DILATIONS = [1, 2, 4, 8, 16, 32, 64, 3, 6, 12, 24, 48]
BYTE_STEPS = 16
BATCH, CROP, HELD_OUT = 12, 600, 120


def normalised(inputs: int, dilation: int) -> nn.Sequential:
    conv = nn.Conv1d(inputs, WIDTH, 3, padding=dilation, dilation=dilation, bias=False)
    return nn.Sequential(conv, nn.BatchNorm1d(WIDTH))


class Detector(nn.Module):
    """Dilated convolutions over time. Gives the log odds of a beat, and of that beat starting a bar."""

    def __init__(self) -> None:
        super().__init__()
        self.first = normalised(INPUTS, 1)
        self.blocks = nn.ModuleList(normalised(WIDTH, dilation) for dilation in DILATIONS)
        self.last = nn.Conv1d(WIDTH, 2, 1)
        for block in self.blocks:
            nn.init.constant_(block[1].weight, 0.4)

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        state = self.first(features)
        for block in self.blocks:
            state = state + block(F.relu(state))
        return self.last(F.relu(state))


def roughen(features: torch.Tensor) -> torch.Tensor:
    """Recordings are busier and less exact than the synthesiser, so no single cue may be relied on."""
    count = len(features)
    other_song = features.roll(1, 0) * 0.5 * torch.rand(count, 1, 1)
    noise = torch.randn(1, *features.shape[1:]) * 0.4 * torch.rand(count, 1, 1)
    gains = torch.exp(0.25 * torch.randn(count, INPUTS, 1) + 0.2 * torch.randn(count, 1, 1))
    kept = torch.rand(count, INPUTS, 1) > 0.05
    # Training songs are short. In a whole song, a passage can lie above or below the mean.
    offset = (0.3 * torch.randn(count, 3, 1)).repeat_interleave(INPUTS // 3, 1)
    return (features + other_song + noise + offset) * gains * kept


def losses(model: Detector, features: torch.Tensor, targets: torch.Tensor) -> torch.Tensor:
    odds = model(features)
    beat, downbeat = targets[:, 0], targets[:, 1]
    on_beats = F.binary_cross_entropy_with_logits(odds[:, 1], (downbeat > 0).float(), weight=beat)
    return torch.stack([F.binary_cross_entropy_with_logits(odds[:, 0], beat), on_beats])


def train(examples: torch.Tensor, steps: int) -> Detector:
    model = Detector()
    optimiser = torch.optim.AdamW(model.parameters(), weight_decay=0.1)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 8e-3, total_steps=steps, pct_start=0.1)
    held_out = examples[:HELD_OUT] / BYTE_STEPS
    for step in range(1, steps + 1):
        start = int(torch.randint(FRAMES - CROP + 1, ()))
        batch = examples[torch.randint(HELD_OUT, len(examples), (BATCH,)), :, start : start + CROP] / BYTE_STEPS
        optimiser.zero_grad()
        losses(model.train(), roughen(batch[:, :INPUTS]), batch[:, INPUTS:]).sum().backward()
        optimiser.step()
        schedule.step()
        if step % 500 == 0:
            with torch.no_grad():
                print(step, losses(model.eval(), held_out[:, :INPUTS], held_out[:, INPUTS:]).tolist(), flush=True)
    return model.eval()


def describe(conv: nn.Conv1d) -> dict:
    """Weights are ordered by output, tap and input, as whole multiples of `scale`."""
    weights = conv.weight.detach().permute(0, 2, 1).flatten()
    scale = float(weights.abs().max()) / 127
    return {
        "dilation": conv.dilation[0],
        "taps": conv.kernel_size[0],
        "scale": scale,
        "biases": [round(bias, 4) for bias in conv.bias.tolist()],
        "weights": (weights / scale).round().int().tolist(),
    }


def main(out: str, steps: str, *files: str) -> None:
    torch.manual_seed(1)
    torch.set_num_threads(1)
    examples = np.concatenate([np.fromfile(file, np.int8) for file in files]).reshape(-1, INPUTS + 2, FRAMES)
    model = train(torch.from_numpy(examples), int(steps))
    fused = [nn.utils.fuse_conv_bn_eval(*layer) for layer in [model.first, *model.blocks]]
    with open(out, "w") as file:
        json.dump([describe(conv) for conv in [*fused, model.last]], file, separators=(",", ":"))


if __name__ == "__main__":
    main(*sys.argv[1:])
