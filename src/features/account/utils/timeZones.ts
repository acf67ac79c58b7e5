const getNameParts = (zone: string) => zone.replaceAll('_', ' ').split('/')

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export const getZoneCity = (zone: string) => getNameParts(zone).at(-1) ?? zone

/** "America/Argentina/Buenos_Aires" gives "America, Argentina". */
export const getZoneRegion = (zone: string) =>
  getNameParts(zone)
    .slice(0, -1)
    .filter(part => part !== 'Etc')
    .join(', ')

/** Lowercase and without accents, as zone names are, so "São Paulo" finds "Sao_Paulo". */
const normalizeName = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase()

/** Leaves out names such as "Etc/GMT+5", whose sign is the reverse of what users expect. */
const isPlaceZone = (zone: string) =>
  zone === 'UTC' || (zone.includes('/') && !zone.startsWith('Etc/'))

/** The zones whose name contains `query`, with any of `pinnedZones` first. */
export const searchZones = (zones: string[], query: string, pinnedZones: string[]) => {
  const searchText = normalizeName(query)
  const orderedZones = new Set([
    ...pinnedZones.filter(zone => zones.includes(zone)),
    ...zones.filter(isPlaceZone),
  ])
  return [...orderedZones].filter(zone => normalizeName(zone).includes(searchText))
}
