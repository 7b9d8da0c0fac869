"""The dependency that gives a route the application's Simulator."""

from typing import Annotated

from fastapi import Depends, Request

from dev.simulator.simulator import Simulator


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


RequestSimulator = Annotated[Simulator, Depends(get_simulator)]
