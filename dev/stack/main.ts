// Starts the whole development stack. `--no-metro` leaves out Metro, which only a phone needs.
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { connect } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { parseArgs } from 'node:util'

import concurrently from 'concurrently'

import { TEST_EMAILS, TEST_PASSWORD } from '../logins'
import { checkPortIsFree, checkServerPackages } from './prerequisites'
import { getServerCommand, type Listener, listProcesses } from './processes'
import { readSettings, toEnvironment } from './settings'

const POLL_INTERVAL_MS = 250

const waitUntilListening = async ({ host, port }: Listener) => {
  for (;;) {
    const socket = connect(port, host)
    try {
      await once(socket, 'connect')
      socket.end().resume()
      return
    } catch {
      // Unreferenced, so that polling does not outlive a stack that failed to start.
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false })
    }
  }
}

const printSummary = (listeners: Listener[]) => {
  const rows = [
    ...listeners.map(({ label, scheme, host, port }) => [label, `${scheme}://${host}:${port}`]),
    ['Test logins', TEST_EMAILS.join(', ')],
    ['Password', TEST_PASSWORD],
  ]
  const table = rows.map(([label = '', value]) => `  ${label.padEnd(14)}${value}`).join('\n')
  console.log(`\nLetter Calendar is ready. Ctrl-C stops it.\n\n${table}\n`)
}

const runStack = async () => {
  const { values } = parseArgs({ options: { 'no-metro': { type: 'boolean' } } })
  const settings = readSettings(process.env)
  const processes = listProcesses(settings, !values['no-metro'])
  const listeners = processes.flatMap(({ listener }) => listener ?? [])
  const env = { ...process.env, ...toEnvironment(settings), PYTHONUNBUFFERED: '1' }

  checkServerPackages()
  await Promise.all(listeners.map(checkPortIsFree))
  if (spawnSync(getServerCommand('prepare'), { shell: true, stdio: 'inherit', env }).status !== 0) {
    throw new Error('The server could not be prepared; the cause is printed above.')
  }

  const { result } = concurrently(
    processes.map(({ name, command }) => ({ name, command, env })),
    {
      prefix: 'name',
      prefixColors: 'auto',
      killOthersOn: ['failure', 'success'],
    },
  )
  Promise.all(listeners.map(waitUntilListening)).then(() => printSummary(listeners))
  await result.catch(() => {
    throw new Error('The stack has stopped; see the output above.')
  })
}

runStack().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
