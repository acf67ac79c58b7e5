"""Rewrites the schema.org microdata of an HTML body as JSON-LD, which has the same vocabulary."""

import json

from selectolax.lexbor import LexborHTMLParser, LexborNode

# More elements than an itinerary has. With more, the body is a catalogue and is read as text.
MAX_ELEMENT_COUNT = 300
MAX_VALUE_LENGTH = 500
VALUE_ATTRIBUTES = ("content", "datetime")


def convert_microdata(tree: LexborHTMLParser) -> list[str]:
    """Return one JSON-LD script for each top-level item."""
    elements = tree.css(":is([itemscope], [itemprop])")
    if len(elements) > MAX_ELEMENT_COUNT:
        return []
    items_by_id: dict[int, dict[str, object]] = {}
    top_level_items = []
    for element in elements:
        value: object
        if "itemscope" in element.attributes:
            value = items_by_id[element.mem_id] = {"@type": element.attributes.get("itemtype")}
        else:
            value = _read_value(element)
        name, owner = element.attributes.get("itemprop"), _find_owner(element, items_by_id)
        if name and owner is not None:
            owner.setdefault(name, value)
        elif isinstance(value, dict):
            top_level_items.append(value)
    return list(map(json.dumps, top_level_items))


def _read_value(element: LexborNode) -> str:
    names = ("href",) if element.tag == "link" else VALUE_ATTRIBUTES
    value = next(filter(None, map(element.attributes.get, names)), None)
    return (value or element.text()).strip()[:MAX_VALUE_LENGTH]


def _find_owner(
    element: LexborNode, items_by_id: dict[int, dict[str, object]]
) -> dict[str, object] | None:
    ancestor = element.parent
    while ancestor is not None and ancestor.mem_id not in items_by_id:
        ancestor = ancestor.parent
    return None if ancestor is None else items_by_id[ancestor.mem_id]
