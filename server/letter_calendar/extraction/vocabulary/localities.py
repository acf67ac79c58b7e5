"""Words that tell in which country an address or a station is."""

import re

from letter_calendar.extraction.patterns import compile_terms, join_terms, split_terms
from letter_calendar.extraction.vocabulary.venue_nouns import US_STATE

# ISO 3166 codes by name. "Georgia", "Jersey" and "Jordan" more often name something else.
COUNTRY_CODES = {
    name.replace("_", " "): code
    for entry in split_terms("""
        GB uk united_kingdom england scotland wales northern_ireland, IE ireland, FR france
        ES spain espana, PT portugal, IT italy italia, DE germany deutschland, AT austria osterreich
        NL netherlands the_netherlands nederland, BE belgium, LU luxembourg, CH switzerland schweiz
        DK denmark, SE sweden, NO norway, FI finland, IS iceland, PL poland, HU hungary
        CZ czechia czech_republic, SK slovakia
        SI slovenia, HR croatia, ME montenegro, RS serbia, AL albania
        GR greece, BG bulgaria, RO romania, EE estonia, LV latvia, LT lithuania, MT malta, CY cyprus
        TR turkey turkiye, MA morocco, TN tunisia, EG egypt, KE kenya, TZ tanzania, ZA south_africa
        MU mauritius, IL israel, AE uae united_arab_emirates, QA qatar, OM oman, IN india
        SA saudi_arabia, LK sri_lanka, MV maldives, NP nepal, TH thailand, VN vietnam, KH cambodia
        MY malaysia, SG singapore, ID indonesia, PH philippines, CN china, HK hong_kong, TW taiwan
        JP japan, KR south_korea, AU australia, NZ new_zealand, FJ fiji, CA canada, MX mexico
        US us usa united_states united_states_of_america, CR costa_rica, CU cuba, JM jamaica
        DO dominican_republic, BB barbados, BS bahamas, BR brazil, AR argentina, CL chile, PE peru
        CO colombia
    """)
    for code, *names in [entry.split()]
    for name in names
}
ZONES_BY_CALLING_CODE = {
    code: key
    for key, codes in {
        "Europe/London": "44 351 353",
        "Europe/Paris": "31 32 33 34 36 39 41 43 45 46 47 48 49 385 420",
        "Europe/Athens": "30 357 358",
        "Europe/Istanbul": "90",
        "Asia/Dubai": "971",
        "Asia/Kolkata": "91",
        "Asia/Bangkok": "66",
        "Asia/Tokyo": "81",
    }.items()
    for code in codes.split()
}
CALLING_CODE = re.compile(rf"\+({join_terms(ZONES_BY_CALLING_CODE)})")
POSTAL_CODES = {
    "US": re.compile(rf"\b({US_STATE}),? {{1,2}}\d{{5}}\b"),
    "CA": re.compile(r"\b[a-z]\d[a-z] \d[a-z]\d\b"),
    "GB": re.compile(r"\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b"),
    "AU": re.compile(r"\b(?:nsw|vic|qld|wa|sa|tas|act|nt) \d{4}\b"),
}
# The field that follows an address on its line.
CONTACT_LABEL = re.compile(r" (?:phone|tel|telephone|fax|email)\b.*")
STREET_NAME = re.compile(r"\w+ (?:road|rd|street|st|avenue|ave|lane|square|terrace|place|way)\b")
WORDS_LIKE_CITIES = frozenset(
    split_terms("""
        nice, split, mobile, orange, hope, reading, jackson, lincoln, regina, jan, nelson, european
        atlantic, pacific, central, eastern, continental, french, spanish, italian, swiss, dutch
    """)
)
# The ports and stations whose names are not those of a city in English.
TERMINALS_BY_ZONE = {
    "Europe/London": compile_terms("""
        ^dover, ^folkestone, ^harwich, ^hull, ^newcastle, ^newhaven, ^plymouth, ^poole, ^portsmouth
        st.? pancras, ^holyhead, ^fishguard, ^cairnryan
    """),
    "Europe/Paris": compile_terms("""
        caen, calais, cherbourg, dieppe, dunkirk, le havre, lille, roscoff, st.? malo, gare, tgv
        avignon, dijon, rennes, marne-la-vall[eé]e
    """),
    "Europe/Amsterdam": compile_terms("hoek van holland, hook of holland, ijmuiden, centraal"),
    "Europe/Brussels": compile_terms("bruxelles, brussel, antwerp(?:en)?, bruges, brugge, gh?ent"),
    "Europe/Berlin": compile_terms("hbf, hb, (?:haupt)?bahnhof, k[oö]ln, m[uü]nchen, wien, praha"),
    "Europe/Rome": compile_terms(
        "centrale, termini, milano, roma, firenze, napoli, venezia, torino"
    ),
    "Europe/Athens": compile_terms("piraeus, rafina, patras, igoumenitsa"),
    "Europe/Madrid": compile_terms("bilbao, santander, atocha, sants, sevilla, estaci[oó]n"),
}
# The zones in which an operator's stations are.
OPERATOR_ZONES = {
    compile_terms("sncf, ouigo, trenitalia, italo, renfe, deutsche bahn, [oö]bb, sbb"): (
        "Europe/Paris",
    ),
    compile_terms("amtrak, via rail, greyhound"): (
        *("America/New_York", "America/Chicago", "America/Denver", "America/Los_Angeles"),
    ),
    compile_terms("national rail, lner, gwr, avanti, scotrail, crosscountry"): ("Europe/London",),
}
