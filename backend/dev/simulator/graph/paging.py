"""Graph API cursor paging."""

from fastapi import Request

from dev.simulator.errors import GraphError
from dev.simulator.models import JsonObject

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 100


def build_page(
    request: Request, items: list[JsonObject], *, limit: int, after: str | None
) -> JsonObject:
    """Return the page after the cursor. The last page has cursors but no `next`."""
    item_ids = [item["id"] for item in items]
    if after and after not in item_ids:
        raise GraphError(100, f"after={after} is not a valid cursor")
    start_index = item_ids.index(after) + 1 if after else 0
    page = items[start_index : start_index + min(limit, MAX_PAGE_SIZE)]
    if not page:
        return {"data": []}
    paging: JsonObject = {"cursors": {"before": page[0]["id"], "after": page[-1]["id"]}}
    if page[-1] is not items[-1]:
        paging["next"] = str(request.url.include_query_params(after=page[-1]["id"]))
    return {"data": page, "paging": paging}
