"""Rectangles and pixel arrays."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

Pixels = MatLike
"""An 8-bit image: height × width when grey, height × width × 3 when RGB."""

# OpenCV's warps and Tesseract both fail on a side of 32,767 pixels.
MAX_SIDE_LENGTH = 16_000


@dataclass(frozen=True)
class Box:
    """An axis-aligned rectangle in pixels, with y growing downwards."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def area(self) -> float:
        return self.width * self.height

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def scale_by(self, factor: float) -> "Box":
        return Box(self.left * factor, self.top * factor, self.right * factor, self.bottom * factor)

    def measure_x_overlap(self, other: "Box") -> float:
        """Return the shared width; a negative value is the gap between the boxes."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_y_overlap(self, other: "Box") -> float:
        """Return the shared height; a negative value is the gap between the boxes."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def measure_shared_area(self, other: "Box") -> float:
        if self.is_apart_from(other):
            return 0
        return self.measure_x_overlap(other) * self.measure_y_overlap(other)

    def measure_overlap_ratio(self, other: "Box") -> float:
        """Return the share of the smaller box that the other box covers."""
        if self.is_apart_from(other):
            return 0
        return self.measure_shared_area(other) / max(min(self.area, other.area), 1)

    def is_apart_from(self, other: "Box") -> bool:
        return (
            self.top >= other.bottom
            or other.top >= self.bottom
            or self.left >= other.right
            or other.left >= self.right
        )

    def is_level_with(self, other: "Box") -> bool:
        """Return whether the boxes share at least half of the lower box's height."""
        return self.measure_y_overlap(other) >= min(self.height, other.height) / 2


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def enclose_points(points: MatLike) -> Box:
    """Return the bounding box of an n × 2 array of x and y coordinates."""
    x, y = points.T.tolist()
    return Box(min(x), min(y), max(x), max(y))


def resize_image(image: Pixels, scale: float) -> Pixels:
    if scale == 1:
        return image
    height, width = image.shape[:2]
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def compute_scale(image: Pixels, pixel_count: float) -> float:
    """Return the factor that resizes `image` to `pixel_count` pixels, within MAX_SIDE_LENGTH."""
    height, width = image.shape[:2]
    return min(math.sqrt(pixel_count / (height * width)), MAX_SIDE_LENGTH / max(height, width))


def convert_to_grey(image: Pixels) -> Pixels:
    return cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)


def rotate_image(image: Pixels, angle: float) -> tuple[Pixels, MatLike]:
    """Return the image turned anticlockwise by `angle` radians, uncropped, and the affine map."""
    height, width = image.shape[:2]
    transform = cv2.getRotationMatrix2D((width / 2, height / 2), math.degrees(angle), 1)
    size = np.abs(transform[:, :2]) @ (width, height)
    transform[:, 2] += (size - (width, height)) / 2
    border = np.concatenate([image[0], image[-1], image[:, 0], image[:, -1]])
    rotated = cv2.warpAffine(
        image,
        transform,
        size.round().astype(int).tolist(),
        flags=cv2.INTER_CUBIC,
        borderValue=np.median(border, axis=0).tolist(),
    )
    return rotated, transform
