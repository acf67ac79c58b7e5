"""The names that people give to time zones. Add a new spelling here."""

from functools import cache
from zoneinfo import available_timezones

from letter_calendar.extraction.patterns import split_terms

# These name a zone by themselves. People write "EST" in July too, so an abbreviation names a
# region and not a fixed offset.
ZONE_SPELLINGS = {
    "UTC": "utc, gmt, z, zulu, greenwich mean time, coordinated universal time, universal time",
    "Europe/London": "bst, uk, british summer time",
    "Europe/Paris": "cet, cest, mest, mez, mesz, central european, central europe",
    "Europe/Athens": "eet, eest, eastern european",
    "Europe/Moscow": "msk",
    "America/St_Johns": "nst, ndt",
    "America/Halifax": "ast, adt",
    "America/New_York": "et, est, edt, e.s.t., e.d.t., e.t., eastern, ny",
    "America/Chicago": "ct, cst, cdt, c.s.t., c.d.t., c.t., central",
    "America/Denver": "mt, mst, mdt, m.s.t., m.d.t., mountain",
    "America/Los_Angeles": "pt, pst, pdt, p.s.t., p.d.t., p.t., pacific",
    "America/Anchorage": "akst, akdt",
    "America/Sao_Paulo": "brt",
    "Pacific/Honolulu": "hst",
    "Australia/Sydney": "aest, aedt, aet, australian eastern",
    "Australia/Adelaide": "acst, acdt, australian central",
    "Australia/Perth": "awst, australian western",
    "Pacific/Auckland": "nzst, nzdt, nzt",
    "Asia/Kolkata": "ist",
    "Asia/Karachi": "pkt",
    "Asia/Singapore": "sgt",
    "Asia/Hong_Kong": "hkt",
    "Asia/Manila": "pht",
    "Asia/Seoul": "kst",
    "Asia/Tokyo": "jst",
    "Asia/Kuala_Lumpur": "myt",
    "Asia/Jakarta": "wib",
    "Africa/Johannesburg": "sast",
    "Africa/Lagos": "wat",
}
# These name a zone before "time", as does each city of the tz database.
LOCALITY_SPELLINGS = {
    "Europe/London": "british, england, edinburgh, belfast",
    "Europe/Dublin": "irish, ireland",
    "Europe/Lisbon": "portugal, western european",
    "Europe/Paris": "french, france, european, spain, spanish, barcelona, italy, italian, milan",
    "Europe/Berlin": "german, germany, munich, frankfurt, dutch, swiss, geneva, sweden, poland",
    "America/St_Johns": "newfoundland",
    "America/Halifax": "atlantic",
    "America/New_York": """
        east coast, nyc, boston, washington, dc, atlanta, miami, florida, philadelphia, pittsburgh
        ottawa, montreal, ontario
    """,
    "America/Chicago": "houston, dallas, austin, texas, minneapolis, st louis, nashville, omaha",
    "America/Denver": "colorado, utah, salt lake city, calgary, alberta",
    "America/Phoenix": "arizona",
    "America/Los_Angeles": """
        west coast, la, california, san francisco, sf, bay area, san diego, seattle
        las vegas, portland, oregon, silicon valley, west coast us
    """,
    "America/Anchorage": "alaska",
    "America/Sao_Paulo": "brazil, brasilia",
    "Pacific/Honolulu": "hawaii",
    "Australia/Sydney": "nsw, canberra",
    "Australia/Brisbane": "queensland, qld",
    "Pacific/Auckland": "nz, new zealand, wellington, christchurch",
    "Asia/Kolkata": "india, indian, delhi, mumbai, bangalore, bengaluru, chennai",
    "Asia/Shanghai": "china, beijing",
    "Asia/Seoul": "korea",
    "Asia/Tokyo": "japan",
    "Asia/Dubai": "uae, gulf",
    "Asia/Jerusalem": "israel, tel aviv",
    "Africa/Johannesburg": "south africa, cape town",
}
ZONE_KEYS = {name: key for key, names in ZONE_SPELLINGS.items() for name in split_terms(names)}
LOCALITY_KEYS = {
    name: key for key, names in LOCALITY_SPELLINGS.items() for name in split_terms(names)
}
# Abbreviations that a reader in one of these zones takes as their own.
LOCAL_READINGS = {
    "ist": {"Europe/Dublin", "Asia/Jerusalem"},
    "mst": {"America/Phoenix"},
    "cst": {"America/Regina", "Asia/Shanghai"},
    "aest": {"Australia/Brisbane"},
    "acst": {"Australia/Darwin"},
    "gmt": {"Europe/Dublin", "Europe/London"},
    "est": {"Australia/Sydney", "Australia/Melbourne", "Australia/Brisbane"},
}
# Zones that keep an offset all year, for the offsets that have no Etc zone.
FRACTIONAL_OFFSET_KEYS = {
    (3, 30): "Asia/Tehran",
    (4, 30): "Asia/Kabul",
    (5, 30): "Asia/Kolkata",
    (5, 45): "Asia/Kathmandu",
    (6, 30): "Asia/Yangon",
    (9, 30): "Australia/Darwin",
}
# The other areas name islands such as Christmas and Easter, and research stations.
CITY_AREAS = ("Africa/", "America/", "Asia/", "Australia/", "Europe/", "Pacific/Au", "Pacific/Ho")
# Australia/North and the like are aliases that name no city.
DIRECTIONS = {"north", "south", "west", "center", "act", "victoria"}


@cache
def map_identifiers_to_keys() -> dict[str, str]:
    """Map each IANA key as folded text has it, "america/new york", to the key."""
    return {key.replace("_", " ").lower(): key for key in sorted(available_timezones())}


@cache
def map_cities_to_keys() -> dict[str, str]:
    return {
        city: key
        for identifier, key in map_identifiers_to_keys().items()
        if key.startswith(CITY_AREAS) and (city := identifier.rpartition("/")[2]) not in DIRECTIONS
    }


def find_locality_key(name: str) -> str | None:
    return LOCALITY_KEYS.get(name) or map_cities_to_keys().get(name)
