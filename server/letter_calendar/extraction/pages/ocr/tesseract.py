"""Runs Tesseract on a batch of images."""

import math
import os
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from enum import IntEnum
from functools import partial
from itertools import chain, groupby
from pathlib import Path
from tempfile import TemporaryDirectory

import pytesseract
from PIL import Image

from letter_calendar.extraction.pages.geometry import Box, Pixels
from letter_calendar.extraction.pages.lines import Line, Word, estimate_font_size
from letter_calendar.extraction.types import UnreadableItemError

TIMEOUT_SECONDS = 60
PROCESS_COUNT = min(os.cpu_count() or 1, 4)
# Below this, starting another process costs more time than it saves.
MIN_PIXELS_PER_PROCESS = 120_000
# The images are already dark on light, so Tesseract need not retry doubtful lines inverted.
OPTIONS = "--dpi 300 -c tessedit_do_invert=0"

# Tesseract's OpenMP threads spin while they wait, which stalls it on a busy machine.
os.environ["OMP_THREAD_LIMIT"] = "1"


class Segmentation(IntEnum):
    """Tesseract's page segmentation modes."""

    SPARSE_TEXT = 11
    RAW_LINE = 13


def recognize_images(images: Sequence[Pixels], segmentation: Segmentation) -> list[list[Line]]:
    """Return the lines of each grey image, in that image's coordinates."""
    if not images:
        return []
    pixel_count = sum(image.size for image in images)
    process_count = min(PROCESS_COUNT, len(images), pixel_count // MIN_PIXELS_PER_PROCESS + 1)
    index_batches = _balance_batches(images, process_count)
    batches = [[images[index] for index in indices] for indices in index_batches]
    with ThreadPoolExecutor(process_count) as executor:
        results = executor.map(partial(_recognize_batch, segmentation=segmentation), batches)
        lines_by_index = dict(zip(chain(*index_batches), chain(*results), strict=True))
    return [lines_by_index[index] for index in range(len(images))]


def _balance_batches(images: Sequence[Pixels], batch_count: int) -> list[list[int]]:
    """Return the image indices of batches that take about equally long."""
    # Tesseract scales each line to one height, so its time grows with the aspect ratio.
    costs = [image.shape[1] / image.shape[0] for image in images]
    batches: list[list[int]] = [[] for _ in range(batch_count)]
    totals = [0.0] * batch_count
    for index in sorted(range(len(images)), key=costs.__getitem__, reverse=True):
        shortest = totals.index(min(totals))
        batches[shortest].append(index)
        totals[shortest] += costs[index]
    return batches


def _recognize_batch(images: Sequence[Pixels], segmentation: Segmentation) -> list[list[Line]]:
    rows = [row for row in _run_tesseract(images, segmentation) if row["text"].strip()]
    lines_by_image: list[list[Line]] = [[] for _ in images]
    for (page_number, *_), line_rows in groupby(rows, key=_get_line_key):
        lines_by_image[page_number - 1].append(_parse_line(list(line_rows)))
    return lines_by_image


def _run_tesseract(images: Sequence[Pixels], segmentation: Segmentation) -> list[dict[str, str]]:
    """Return the rows of Tesseract's TSV output. One multi-page TIFF loads the model only once."""
    first_frame, *other_frames = (Image.fromarray(image) for image in images)
    with TemporaryDirectory() as directory:
        path = Path(directory) / "images.tiff"
        first_frame.save(path, save_all=True, append_images=other_frames)
        try:
            output: str = pytesseract.image_to_data(
                str(path), "eng", f"--psm {segmentation.value} {OPTIONS}", timeout=TIMEOUT_SECONDS
            )
        except RuntimeError as error:  # pytesseract's type for both a timeout and a crash.
            raise UnreadableItemError(
                f"Tesseract failed or exceeded {TIMEOUT_SECONDS=}: {error}",
                "This page couldn’t be read. Please try a clearer photo.",
            ) from error
    header, *rows = (row.split("\t") for row in output.rstrip("\n").split("\n"))
    return [dict(zip(header, row, strict=True)) for row in rows]


def _get_line_key(row: dict[str, str]) -> list[int]:
    return [int(row[column]) for column in ("page_num", "block_num", "par_num", "line_num")]


def _parse_line(rows: Sequence[dict[str, str]]) -> Line:
    # Tesseract sometimes extends a word's box over the words that follow it.
    limits = [*(int(row["left"]) - 1 for row in rows[1:]), math.inf]
    return Line(tuple(map(_parse_word, rows, limits)))


def _parse_word(row: dict[str, str], max_right: float) -> Word:
    left, top, width, height = (int(row[column]) for column in ("left", "top", "width", "height"))
    text = row["text"].strip()
    return Word(
        text=text,
        box=Box(left, top, max(min(left + width, max_right), left + 1), top + height),
        font_size=estimate_font_size(text, height),
        confidence=float(row["conf"]) / 100,
    )
