import { searchZones } from './timeZones'

const ZONES = ['America/New_York', 'America/Sao_Paulo', 'Europe/London']

test.each([
  ['new york', ['America/New_York']],
  [' São Paulo ', ['America/Sao_Paulo']],
  ['EUROPE', ['Europe/London']],
  ['Atlantis', []],
])('the query "%s" finds %j', (query, expectedZones) => {
  expect(searchZones(ZONES, query, [])).toEqual(expectedZones)
})

test('a pinned zone comes first, and once', () => {
  const zones = searchZones(ZONES, '', ['Europe/London', 'Europe/London'])

  expect(zones).toEqual(['Europe/London', 'America/New_York', 'America/Sao_Paulo'])
})

test('a pinned zone that the server does not list is left out', () => {
  expect(searchZones(ZONES, '', ['Mars/Olympus'])).toEqual(ZONES)
})

test('a fixed offset is not offered', () => {
  expect(searchZones(['EST', 'Etc/GMT+5', 'UTC'], '', [])).toEqual(['UTC'])
})
