"""The base class of the scorecards whose entries have a description."""

from enum import Enum


class Scorecard(Enum):
    def __init__(self, points: float, description: str) -> None:
        self.points = points
        self.description = description

    # Members are singletons, and the hash of `Enum` is many times slower.
    __hash__ = object.__hash__
