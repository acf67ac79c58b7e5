import { relative, sep } from 'node:path'

import { TEST_EMAILS, TEST_PASSWORD } from '../dev/logins'

const DEV_PATH_PATTERN = /^(dev|e2e|src\/testing)\/|^src\/.*\.test\./

// Quoted where the bare word has legitimate uses, such as in the name of the export file.
const DEV_STRINGS = [
  ...TEST_EMAILS,
  `"${TEST_PASSWORD}"`,
  `'${TEST_PASSWORD}'`,
  'dev-plus',
  'dev-expired',
]

interface Bundle {
  code: string
  /** The absolute paths in the bundle's source map. */
  sourcePaths: string[]
}

/** Describes each fake, test file or test login that `bundle` contains. */
export const findDevCode = ({ code, sourcePaths }: Bundle, projectRoot: string): string[] => [
  ...sourcePaths
    .map(path => relative(projectRoot, path).split(sep).join('/'))
    .filter(path => DEV_PATH_PATTERN.test(path))
    .map(path => `module ${path}`),
  ...DEV_STRINGS.filter(text => code.includes(text)).map(text => `string ${text}`),
]
