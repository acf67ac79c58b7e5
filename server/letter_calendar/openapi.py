"""Adjusts APIFlask's OpenAPI document so that it describes the API's real responses."""

import json
import re
from collections.abc import Iterable
from typing import Any

from flask import Blueprint

from letter_calendar.accounts.authentication import PrivateBlueprint, authentication
from letter_calendar.schemas import ApiModel, ErrorResponse

# APIFlask repeats a nested model under each parent: "#/components/schemas/EventPage.EventView".
NESTED_SCHEMA_REFERENCE = re.compile(r"(#/components/schemas/)\w+\.")


def describe_response(
    status: int | str, description: str, schema: type[ApiModel]
) -> dict[int | str, Any]:
    """Return the OpenAPI entry of a response other than a route's main one."""
    reference = {"$ref": f"#/components/schemas/{schema.__name__}"}
    content = {"application/json": {"schema": reference}}
    return {status: {"description": description, "content": content}}


def process_document(blueprints: Iterable[Blueprint], document: Any) -> dict[str, Any]:
    flattened: dict[str, Any] = json.loads(NESTED_SCHEMA_REFERENCE.sub(r"\1", json.dumps(document)))
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {
        **{name.rpartition(".")[2]: schema for name, schema in schemas.items()},
        "ErrorResponse": ErrorResponse.model_json_schema(),
    }
    # APIFlask documents authentication only for the first blueprint that requires it.
    private_tags = {
        blueprint.name.title()
        for blueprint in blueprints
        if isinstance(blueprint, PrivateBlueprint)
    }
    for operations in flattened["paths"].values():
        for operation in operations.values():
            if private_tags.intersection(operation["tags"]):
                operation["security"] = [{authentication.name: []}]
            operation["responses"] |= describe_response("default", "Error", ErrorResponse)
    return flattened
