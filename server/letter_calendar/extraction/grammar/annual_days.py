"""Days that a rule fixes in each year: holidays, and "the first Saturday in March"."""

from dataclasses import dataclass
from datetime import date

from dateutil.easter import easter
from dateutil.relativedelta import FR, MO, SU, TH, relativedelta, weekday

from letter_calendar.extraction.patterns import split_terms


@dataclass(frozen=True)
class AnnualDay:
    offset: relativedelta
    """From 1 January, or from Easter Sunday."""
    is_from_easter: bool = False

    def compute_date(self, year: int) -> date:
        return (easter(year) if self.is_from_easter else date(year, 1, 1)) + self.offset


def create_weekday_rule(month: int, nth_weekday: weekday) -> AnnualDay:
    """A negative `nth_weekday.n` counts from the end of the month."""
    day = 31 if nth_weekday.n < 0 else 1
    return AnnualDay(relativedelta(month=month, day=day, weekday=nth_weekday))


def _create_date_rule(month: int, day: int) -> AnnualDay:
    return AnnualDay(relativedelta(month=month, day=day))


def _create_easter_rule(day_offset: int) -> AnnualDay:
    return AnnualDay(relativedelta(days=day_offset), is_from_easter=True)


MOTHERING_SUNDAY = _create_easter_rule(-21)
# The keys are spellings without apostrophes or periods.
RULES_BY_SPELLINGS = {
    "new years day": _create_date_rule(1, 1),
    "mlk day, martin luther king day, martin luther king jr day": create_weekday_rule(1, MO(3)),
    "australia day": _create_date_rule(1, 26),
    "waitangi day": _create_date_rule(2, 6),
    "valentines day, st valentines day": _create_date_rule(2, 14),
    "presidents day": create_weekday_rule(2, MO(3)),
    "st davids day": _create_date_rule(3, 1),
    "st patricks day, saint patricks day, st paddys day": _create_date_rule(3, 17),
    "shrove tuesday, pancake day, pancake tuesday, mardi gras": _create_easter_rule(-47),
    "ash wednesday": _create_easter_rule(-46),
    "mothering sunday": MOTHERING_SUNDAY,
    "palm sunday": _create_easter_rule(-7),
    "maundy thursday, holy thursday": _create_easter_rule(-3),
    "good friday": _create_easter_rule(-2),
    "holy saturday, easter saturday, easter eve": _create_easter_rule(-1),
    "easter, easter sunday, easter day": _create_easter_rule(0),
    "easter monday": _create_easter_rule(1),
    "ascension day": _create_easter_rule(39),
    "pentecost, whit sunday": _create_easter_rule(49),
    "st georges day": _create_date_rule(4, 23),
    "anzac day": _create_date_rule(4, 25),
    "cinco de mayo": _create_date_rule(5, 5),
    "mothers day": create_weekday_rule(5, SU(2)),
    "victoria day": AnnualDay(relativedelta(month=5, day=24, weekday=MO(-1))),
    "memorial day": create_weekday_rule(5, MO(-1)),
    "juneteenth": _create_date_rule(6, 19),
    "fathers day": create_weekday_rule(6, SU(3)),
    "canada day": _create_date_rule(7, 1),
    "independence day": _create_date_rule(7, 4),
    "labor day": create_weekday_rule(9, MO(1)),
    "columbus day, indigenous peoples day": create_weekday_rule(10, MO(2)),
    "halloween": _create_date_rule(10, 31),
    "bonfire night, guy fawkes night": _create_date_rule(11, 5),
    "remembrance sunday": create_weekday_rule(11, SU(2)),
    "remembrance day, armistice day, veterans day": _create_date_rule(11, 11),
    "thanksgiving, thanksgiving day": create_weekday_rule(11, TH(4)),
    "black friday": AnnualDay(relativedelta(month=11, day=23, weekday=FR(1))),
    "advent sunday": AnnualDay(relativedelta(month=11, day=27, weekday=SU(1))),
    "st andrews day": _create_date_rule(11, 30),
    "christmas eve, xmas eve": _create_date_rule(12, 24),
    "christmas day, xmas day": _create_date_rule(12, 25),
    "boxing day, st stephens day": _create_date_rule(12, 26),
    "new years eve, hogmanay": _create_date_rule(12, 31),
}
HOLIDAYS = {name: rule for names, rule in RULES_BY_SPELLINGS.items() for name in split_terms(names)}
# The countries that keep a holiday on another day.
REGIONAL_HOLIDAYS = {
    ("mothers day", "GB"): MOTHERING_SUNDAY,
    ("mothers day", "IE"): MOTHERING_SUNDAY,
    ("fathers day", "AU"): create_weekday_rule(9, SU(1)),
    ("fathers day", "NZ"): create_weekday_rule(9, SU(1)),
    ("thanksgiving", "CA"): create_weekday_rule(10, MO(2)),
    ("thanksgiving day", "CA"): create_weekday_rule(10, MO(2)),
    ("independence day", "IN"): _create_date_rule(8, 15),
}


def get_holiday(spelling: str, locale: str) -> AnnualDay:
    name = spelling.replace("'", "").replace(".", "")
    return REGIONAL_HOLIDAYS.get((name, locale[-2:].upper()), HOLIDAYS[name])
