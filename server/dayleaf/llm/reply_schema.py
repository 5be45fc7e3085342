"""Converts a Pydantic model to the JSON Schema subset that every supported server accepts."""

from typing import Annotated, Any

from pydantic import BaseModel, StringConstraints

JsonSchema = dict[str, Any]

# PostgreSQL cannot store NUL in a text column.
ReplyText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

_COPIED_KEYWORDS = ("type", "enum", "description")


def build_reply_schema(reply_type: type[BaseModel]) -> JsonSchema:
    """Build a schema without `$ref` (broken in llama.cpp) that is valid in OpenAI's strict mode.

    Bounds are omitted because support for them differs; Pydantic enforces them on the reply.
    """
    schema = reply_type.model_json_schema()
    return _simplify_schema(schema, schema.get("$defs", {}))


def _simplify_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in schema:
        schema = definitions[schema["$ref"].removeprefix("#/$defs/")]
    result = {keyword: schema[keyword] for keyword in _COPIED_KEYWORDS if keyword in schema}
    if "anyOf" in schema:
        result["anyOf"] = [_simplify_schema(option, definitions) for option in schema["anyOf"]]
    if "items" in schema:
        result["items"] = _simplify_schema(schema["items"], definitions)
    if "properties" in schema:
        result["properties"] = {
            name: _simplify_schema(property_schema, definitions)
            for name, property_schema in schema["properties"].items()
        }
        result["required"] = list(schema["properties"])
        result["additionalProperties"] = False
    return result
