"""Each side of a test call plays its own tone."""

from array import array
from collections.abc import Iterable
from itertools import pairwise

from crewline.providers.telephony.pcm import SOUND_PEAK_THRESHOLD

AGENT_FREQUENCY = 700
CUSTOMER_FREQUENCY = 440
WINDOW_SECONDS = 0.25


def measure_frequencies(pcm: bytes, sample_rate: int) -> list[float]:
    """Return the frequency in Hz of the pure tone in each window of pcm, or 0 for silence."""
    samples = array("h", pcm)
    boundaries = range(0, len(samples), round(sample_rate * WINDOW_SECONDS))
    return [
        _count_periods(samples[start:end]) / WINDOW_SECONDS for start, end in pairwise(boundaries)
    ]


def _count_periods(samples: Iterable[int]) -> int:
    return sum(left < SOUND_PEAK_THRESHOLD <= right for left, right in pairwise(samples))
