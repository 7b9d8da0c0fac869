"""The simulator's state as a JSON file, which carries it across restarts."""

from pathlib import Path

from dev.simulator.models import SimulatorState


def load_state(path: Path) -> SimulatorState:
    return SimulatorState.model_validate_json(path.read_bytes())


def save_state(state: SimulatorState, path: Path) -> None:
    """Replace the file atomically, so that an interrupted save keeps the previous state."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(state.model_dump_json(), encoding="utf-8")
    temporary_path.replace(path)
