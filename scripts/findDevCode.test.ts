import { findDevCode } from './findDevCode'

const findIn = (code: string, ...sourcePaths: string[]) =>
  findDevCode({ code, sourcePaths }, '/app')

test("release code passes, with a library's own dev directory", () => {
  const code = 'const fileName = "letter-calendar-export.zip"'

  expect(findIn(code, '/app/src/api/client.ts', '/app/node_modules/library/dev/index.js')).toEqual(
    [],
  )
})

test.each(['dev/fakes/FakeBilling.ts', 'src/testing/setup.ts', 'src/api/client.test.ts'])(
  'the module %s is reported',
  path => {
    expect(findIn('', `/app/${path}`)).toEqual([`module ${path}`])
  },
)

test.each(['plus@example.com', "'letter-calendar'", 'dev-plus'])(
  'the string %s is reported',
  text => {
    expect(findIn(`signIn(${text})`)).toEqual([`string ${text}`])
  },
)
