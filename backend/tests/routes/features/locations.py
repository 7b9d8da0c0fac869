from tests.support.locations import VENLO

AGENT_OPERATIONS = {
    "delete_contact_point",
    "get_contact_point",
    "get_location_sharing",
    "list_positions",
    "resolve_address",
    "save_contact_point",
    "set_location_sharing",
    "store_position",
}
REQUEST_BODIES = {"save_contact_point": [VENLO]}
