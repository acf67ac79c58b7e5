"""Renders HTML as text: a line per block, and a tab between the cells of a table row."""

import re
from dataclasses import dataclass

from selectolax.lexbor import LexborHTMLParser, LexborNode

from letter_calendar.extraction import limits
from letter_calendar.extraction.grammar.dates import find_date_expressions
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.reading.microdata import convert_microdata
from letter_calendar.extraction.vocabulary.change_cues import CANCELLATION_WORDS

SKIPPED_TAGS = {"head", "script", "style", "title", "template", "svg"}
STRUCK_SELECTOR = 's, del, strike, [style*="line-through" i]'
PARAGRAPH_TAGS = {"p", "h1", "h2", "h3", "h4", "h5", "h6", "table", "ul", "ol", "dl", "hr", "pre"}
LINE_TAGS = {"div", "li", "dt", "dd", "section", "article", "header", "footer", "center", "address"}
CELL_TAGS = {"td", "th"}
CAPTURED_TAGS = CELL_TAGS | {"tr", "blockquote"}
# Each level of cells or quotes copies its text once more, so deeper ones are plain blocks.
MAX_CAPTURE_DEPTH = 40
# A longer cell is a column of the page's layout rather than a value.
MAX_DATA_CELL_LENGTH = 200
MAX_DATA_CELL_MARKUP_LENGTH = 1000
MAX_SPANNED_ROW_COUNT = 20

# Marks of a block's edge. Adjacent marks collapse into one break, unlike <br>.
LINE_EDGE, PARAGRAPH_EDGE, CELL_EDGE = "\x01", "\x02", "\x03"
NO_BREAK_SPACE = "\xa0"
# The content of a block that is an empty line: "<div><br></div>" or "<p>&nbsp;</p>"
EMPTY_LINES = (f"{LINE_EDGE}\n", f"{LINE_EDGE}{NO_BREAK_SPACE}{LINE_EDGE}")
BREAK_CHARACTERS = f" \n{LINE_EDGE}{PARAGRAPH_EDGE}{NO_BREAK_SPACE}"
# Any run of these, except the single space between two words.
BREAK_RUN = re.compile(f"[{BREAK_CHARACTERS}]+(?<![^{BREAK_CHARACTERS}] )")
WHITESPACE = re.compile(r"[\s\x01-\x03]+")
# display: none
HIDDEN_STYLE = re.compile(
    r"display: ?none|visibility: ?hidden|max-height: ?0(?![.\d])", re.IGNORECASE
)
BLOCK_STYLE = re.compile(r"display: ?block", re.IGNORECASE)
# <div or </div, for the elements that the parser does not close implicitly
NESTING_TAG = re.compile(r"<(/?)(?:div|table|span|blockquote|[uod]l|section|center)\b", re.I)


@dataclass(frozen=True)
class HtmlContent:
    text: str
    json_ld_scripts: list[str]


def convert_html(html: str) -> HtmlContent:
    _enforce_depth_limit(html)
    tree = LexborHTMLParser(html)
    scripts = [node.text() for node in tree.css('script[type="application/ld+json" i]')]
    scripts = scripts or convert_microdata(tree)
    _repeat_spanning_cells(tree)
    return HtmlContent(_render_body(tree.body) if tree.body else "", scripts)


def _render_body(body: LexborNode) -> str:
    """Omit struck-out text, unless it has the only date: a cancellation shows its event so."""
    struck_ids = {node.mem_id for node in body.css(STRUCK_SELECTOR)}
    text = _render_tree(body, struck_ids)
    if struck_ids and not any(item.has_day for item in find_date_expressions(fold_text(text))):
        return _render_tree(body, set()) if CANCELLATION_WORDS.search(text.lower()) else text
    return text


def _enforce_depth_limit(html: str) -> None:
    depth = 0
    for closing_slash in NESTING_TAG.findall(html):
        depth = max(0, depth - 1) if closing_slash else depth + 1
        limits.HTML_DEPTH.enforce(depth)


def _render_tree(root: LexborNode, omitted_ids: set[int]) -> str:
    """Traverse without recursion. A string on the stack is the tag of an element to close."""
    buffers: list[list[str]] = [[]]
    stack: list[LexborNode | str] = [root]
    preformatted_depth = 0
    while stack:
        node = stack.pop()
        if isinstance(node, str):
            preformatted_depth -= node == "pre"
            closing = _render_captured(node, buffers.pop()) if node in CAPTURED_TAGS else ""
            buffers[-1].append(closing or _get_edge(node))
        elif (name := node.tag) == "-text":
            text = node.text_content or ""
            is_verbatim = preformatted_depth or text == NO_BREAK_SPACE
            buffers[-1].append(text if is_verbatim else WHITESPACE.sub(" ", text))
        elif name == "br":
            buffers[-1].append("\n")
        elif node.is_element_node and name and not _is_hidden(node, omitted_ids):
            is_too_deep = name in CAPTURED_TAGS and len(buffers) > MAX_CAPTURE_DEPTH
            tag = "div" if is_too_deep or (name in {"span", "p"} and _is_line(node)) else name
            preformatted_depth += tag == "pre"
            buffers[-1].append(_get_edge(tag) + ("• " if tag == "li" else ""))
            if tag in CAPTURED_TAGS:
                buffers.append([])
            stack.append(tag)
            stack.extend(reversed(list(node.iter(include_text=True))))
    return _collapse_breaks("".join(buffers[0])).replace("•\n\n", "• ").replace("•\n", "• ")


def _is_hidden(node: LexborNode, omitted_ids: set[int]) -> bool:
    attributes = node.attributes
    style = attributes.get("style") or ""
    is_skipped = node.tag in SKIPPED_TAGS or node.mem_id in omitted_ids
    return is_skipped or "hidden" in attributes or HIDDEN_STYLE.search(style) is not None


def _is_line(node: LexborNode) -> bool:
    """Whether `node` is set like a <div>. Outlook makes each line a paragraph without margins."""
    attributes = node.attributes
    if node.tag == "p":
        return "msonormal" in (attributes.get("class") or "").lower()
    return BLOCK_STYLE.search(attributes.get("style") or "") is not None


def _repeat_spanning_cells(tree: LexborHTMLParser) -> None:
    """Copy a row's first cell, such as a date, into each further row that it spans."""
    for cell in tree.css("tr > [rowspan]:first-child"):
        row_count = cell.attributes["rowspan"] or ""
        is_layout = cell.css_first("table") or len(cell.html or "") > MAX_DATA_CELL_MARKUP_LENGTH
        if is_layout or not row_count.isdecimal():
            continue
        row = cell.parent
        for _ in range(min(int(row_count[:3]), MAX_SPANNED_ROW_COUNT) - 1):
            row = row and _find_element(row.next)
            if first_cell := row and _find_element(row.first_child):
                first_cell.insert_before(cell)


def _find_element(node: LexborNode | None) -> LexborNode | None:
    """Return `node` or its first later sibling that is an element."""
    while node is not None and not node.is_element_node:
        node = node.next
    return node


def _get_edge(tag: str) -> str:
    return PARAGRAPH_EDGE if tag in PARAGRAPH_TAGS else LINE_EDGE if tag in LINE_TAGS else ""


def _render_captured(tag: str, pieces: list[str]) -> str:
    content = "".join(pieces)
    if tag in CELL_TAGS:
        return content + CELL_EDGE
    if tag == "blockquote":
        return LINE_EDGE + "> " + _collapse_breaks(content).replace("\n", "\n> ") + LINE_EDGE
    return _render_row(content.split(CELL_EDGE)[:-1])


def _render_row(raw_cells: list[str]) -> str:
    if len(raw_cells) > 1:
        cells = [_collapse_breaks(cell) for cell in raw_cells]
        filled_cells = [cell for cell in cells if cell]
        is_short = all(len(cell) <= MAX_DATA_CELL_LENGTH and "\t" not in cell for cell in cells)
        if is_short and len(filled_cells) > 1 and any("\n" not in cell for cell in filled_cells):
            row = "\t".join(re.sub(r",?\n+", ", ", cell) for cell in cells)
            return LINE_EDGE + row + LINE_EDGE
        return PARAGRAPH_EDGE + PARAGRAPH_EDGE.join(cells) + PARAGRAPH_EDGE
    return LINE_EDGE + "".join(raw_cells) + LINE_EDGE


def _collapse_breaks(text: str) -> str:
    return BREAK_RUN.sub(_render_break, text).strip(" \n")


def _render_break(match: re.Match[str]) -> str:
    run = match.group().replace(" ", "")
    if PARAGRAPH_EDGE in run or run.count("\n") > 1 or any(item in run for item in EMPTY_LINES):
        return "\n\n"
    return "\n" if run.strip(NO_BREAK_SPACE) else " "
