"""Finds the sheet of paper in a photo and corrects its perspective."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from itertools import combinations, product

import cv2
import numpy as np

from letter_calendar.extraction.pages.geometry import Pixels, compute_scale, resize_image
from letter_calendar.extraction.pages.ocr.glyphs import Floats

SEARCH_PIXELS = 190_000
# Wider than print and wood grain at the search size, so the filter leaves only large edges.
MEDIAN_WINDOW = 7
EDGE_THRESHOLDS = (14, 40)
EDGE_TOLERANCE = 5
MAX_TILT = math.radians(28)
CANDIDATES_PER_AXIS = 10
# Hough lines this close in pixels and angle describe one edge.
DUPLICATE_DISTANCE = 8
DUPLICATE_ANGLE = math.radians(6)

MIN_AREA_SHARE = 0.2
# Pins, fingers and a table of the paper's colour hide parts of a side.
MIN_SIDE_SUPPORT = 0.55
UNSUPPORTED_PENALTY = 2
# A camera held over the sheet does not distort its corners further than this from 90°.
MAX_CORNER_COSINE = math.sin(math.radians(17))
# An exactly level rectangle is a panel or a border of a digital design, not a photographed sheet.
MIN_PHOTO_TILT = math.radians(0.3)
MIN_LEVEL_SIDE_COUNT = 3


@dataclass(frozen=True)
class _Edge:
    """A straight line through the image, with the edge pixels counted along it."""

    origin: Floats
    direction: Floats
    cumulative_support: Floats

    def find_intersection(self, other: "_Edge") -> Floats:
        directions = np.column_stack([self.direction, -other.direction])
        distance = float(np.linalg.solve(directions, other.origin - self.origin)[0])
        return self.origin + distance * self.direction

    def measure_support(self, start: Floats, end: Floats) -> float:
        """Return the number of edge pixels between two points of the line."""
        last_index = len(self.cumulative_support) - 1
        first, second = (
            min(max(round(float((point - self.origin) @ self.direction)), 0), last_index)
            for point in (start, end)
        )
        return abs(float(self.cumulative_support[second] - self.cumulative_support[first]))


def find_sheet(image: Pixels) -> Floats | None:
    """Return the corners of a photographed sheet, clockwise from the top left."""
    scale = compute_scale(image, SEARCH_PIXELS)
    smoothed = _smooth_image(resize_image(image, scale))
    edge_map = cv2.Canny(smoothed, *EDGE_THRESHOLDS)
    x_gradient, y_gradient = (_measure_gradient(smoothed, *order) for order in ((1, 0), (0, 1)))
    rows = _find_edges(edge_map * (y_gradient > x_gradient), math.pi / 2)
    columns = _find_edges(edge_map * (x_gradient > y_gradient), 0)
    corners_by_edges = {
        (row, column): rows[row].find_intersection(columns[column])
        for row, column in product(range(len(rows)), range(len(columns)))
    }
    best_score, best_corners = 0.0, None
    for (top, bottom), (left, right) in product(
        combinations(range(len(rows)), 2), combinations(range(len(columns)), 2)
    ):
        corner_keys = ((top, left), (top, right), (bottom, right), (bottom, left))
        corners = np.array([corners_by_edges[key] for key in corner_keys], np.float32)
        if cv2.contourArea(corners) >= MIN_AREA_SHARE * edge_map.size:
            score = _score_outline(
                corners, [rows[top], columns[right], rows[bottom], columns[left]]
            )
            if score > best_score:
                best_score, best_corners = score, corners
    if best_corners is None or _is_level(best_corners):
        return None
    return best_corners / np.float32(scale)


def rectify_sheet(image: Pixels, corners: Floats) -> Pixels:
    top, right, bottom, left = np.linalg.norm(_get_sides(corners), axis=1)
    width, height = round(float(top + bottom) / 2), round(float(left + right) / 2)
    target = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    transform = cv2.getPerspectiveTransform(corners.astype(np.float32), target)
    return cv2.warpPerspective(
        image, transform, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )


def _smooth_image(image: Pixels) -> Pixels:
    """Filter the colour channels side by side, since OpenCV's median uses only one core."""
    with ThreadPoolExecutor() as executor:
        channels = executor.map(partial(cv2.medianBlur, ksize=MEDIAN_WINDOW), cv2.split(image))
        return cv2.merge(list(channels))


def _measure_gradient(image: Pixels, x_order: int, y_order: int) -> Pixels:
    """Return the size of the gradient along one axis, summed over the colour channels."""
    gradient = cv2.Sobel(image, cv2.CV_32F, x_order, y_order, ksize=1)
    return cv2.transform(np.abs(gradient), np.ones((1, 3)))


def _find_edges(edge_map: Pixels, normal: float) -> list[_Edge]:
    """Return the strongest lines whose normal is near `normal`, ordered along that normal."""
    lines = cv2.HoughLines(
        edge_map,
        rho=1,
        theta=math.radians(0.25),
        threshold=min(edge_map.shape) // 8,
        min_theta=normal - MAX_TILT,
        max_theta=normal + MAX_TILT,
    )
    center_y, center_x = np.array(edge_map.shape) / 2
    distinct: list[tuple[float, float]] = []
    for distance, angle in [] if lines is None else lines.reshape(-1, 2).tolist():
        offset = distance - center_x * math.cos(angle) - center_y * math.sin(angle)
        if all(
            abs(offset - other_offset) > DUPLICATE_DISTANCE
            or abs(angle - other_angle) > DUPLICATE_ANGLE
            for other_offset, other_angle in distinct
        ):
            distinct.append((offset, angle))
        if len(distinct) == CANDIDATES_PER_AXIS:
            break
    support_map = cv2.dilate(edge_map, np.ones((EDGE_TOLERANCE, EDGE_TOLERANCE), np.uint8))
    return [_trace_edge(support_map, offset, angle) for offset, angle in sorted(distinct)]


def _trace_edge(support_map: Pixels, offset: float, angle: float) -> _Edge:
    height, width = support_map.shape
    length = math.ceil(math.hypot(width, height))
    normal = np.array([math.cos(angle), math.sin(angle)])
    direction = np.array([-normal[1], normal[0]])
    origin = np.array([width, height]) / 2 + offset * normal - direction * length / 2
    x, y = (origin + np.outer(np.arange(length), direction)).round().astype(int).T
    is_inside = (x >= 0) & (x < width) & (y >= 0) & (y < height)
    is_supported = is_inside & (support_map[y.clip(0, height - 1), x.clip(0, width - 1)] > 0)
    return _Edge(origin, direction, np.cumsum(is_supported, dtype=float))


def _score_outline(corners: Floats, edges: list[_Edge]) -> float:
    """Return the length of outline that edges support, less a penalty for the rest."""
    score = 0.0
    for index, edge in enumerate(edges):
        start, end = corners[index], corners[(index + 1) % len(corners)]
        length, support = math.dist(start, end), edge.measure_support(start, end)
        is_square = abs(edge.direction @ edges[index - 1].direction) <= MAX_CORNER_COSINE
        if support < MIN_SIDE_SUPPORT * length or not is_square:
            return 0.0
        score += support - UNSUPPORTED_PENALTY * (length - support)
    return score


def _get_sides(corners: Floats) -> Floats:
    return np.roll(corners, -1, axis=0) - corners


def _is_level(corners: Floats) -> bool:
    extents = np.abs(_get_sides(corners))
    is_side_level = extents.min(axis=1) <= MIN_PHOTO_TILT * extents.max(axis=1)
    return bool(is_side_level.sum() >= MIN_LEVEL_SIDE_COUNT)
