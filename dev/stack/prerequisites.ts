import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'

import type { Listener } from './processes'

const runsSuccessfully = (program: string, args: string[]) =>
  spawnSync(program, args, { stdio: 'ignore' }).status === 0

export const checkServerPackages = () => {
  if (!runsSuccessfully('poetry', ['--version'])) {
    throw new Error('Poetry is not on PATH. Install it, then run `poetry -C server install`.')
  }
  if (!runsSuccessfully('poetry', ['-C', 'server', 'run', 'python', '-c', 'import apiflask'])) {
    throw new Error("The server's packages are not installed. Run `poetry -C server install`.")
  }
}

export const checkPortIsFree = async ({ label, host, port, portVariable }: Listener) => {
  const server = createServer().listen(port, host)
  try {
    await once(server, 'listening')
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    const remedy =
      code === 'EADDRINUSE'
        ? `Stop the process that uses the port, or set ${portVariable}.`
        : `Check DEV_HOST and ${portVariable}.`
    throw new Error(`${label} cannot listen on ${host}:${port} (${code}). ${remedy}`)
  }
  await once(server.close(), 'close')
}
