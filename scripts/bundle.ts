// Builds the release bundles and Hermes bytecode into build/, and checks them. Needs no phone SDK.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'

import { findDevCode } from './findDevCode'

const PLATFORMS = ['ios', 'android']
const OUTPUT_DIRECTORY = 'build'
// These bundles are checks: Xcode and Gradle build their own, and require a real address.
const API_BASE_URL = process.env.API_BASE_URL ?? 'https://calendar.example.com'

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc'}`

/** Runs a program quietly, and prints its output only if it fails. */
const runProgram = (program: string, args: string[]) => {
  try {
    execFileSync(program, args, { env: { ...process.env, API_BASE_URL }, stdio: 'pipe' })
  } catch (error) {
    const { stdout, message } = error as Error & { stdout?: Buffer }
    throw new Error(`${stdout ?? ''}${message}`)
  }
}

const runReactNative = (command: string, options: Record<string, string>) =>
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ])

const checkBundle = (bundlePath: string) => {
  const code = readFileSync(bundlePath, 'utf8')
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }
  const findings = findDevCode({ code, sourcePaths: sources }, process.cwd())
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`)
  }
  if (!code.includes(API_BASE_URL)) {
    throw new Error(`${bundlePath} does not contain API_BASE_URL=${API_BASE_URL}`)
  }
}

const buildPlatform = (platform: string) => {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`
  const bundlePath = `${directory}/index.js`
  const bytecodePath = `${directory}/index.hbc`
  rmSync(directory, { recursive: true, force: true })
  mkdirSync(directory, { recursive: true })

  // Unminified, as in the native builds: Hermes does its own optimization.
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
  })
  checkBundle(bundlePath)
  runProgram(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath])
  // Fails if a library's native interface is one that this React Native version cannot generate.
  runReactNative('codegen', { platform, outputPath: `${directory}/codegen` })

  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`)
}

try {
  console.log(`Bundling with API_BASE_URL=${API_BASE_URL}`)
  PLATFORMS.forEach(buildPlatform)
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
