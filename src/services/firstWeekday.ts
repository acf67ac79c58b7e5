import type { Weekday } from './types'

// From the week data of Unicode CLDR 48. Hermes has no `Intl.Locale.prototype.getWeekInfo`.
const SUNDAY_REGIONS = `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM
  JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG
  SV TH TT TW UM US VE VI WS YE ZA ZW`
const FRIDAY_REGIONS = 'MV'
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'

const includesRegion = (regions: string, region: string) => regions.split(/\s+/).includes(region)

/** The day that weeks start on in `region`, an ISO 3166 code such as "GB". */
export const getFirstWeekday = (region: string): Weekday => {
  if (includesRegion(SUNDAY_REGIONS, region)) {
    return 0
  }
  if (includesRegion(FRIDAY_REGIONS, region)) {
    return 5
  }
  return includesRegion(SATURDAY_REGIONS, region) ? 6 : 1
}
