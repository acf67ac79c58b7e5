export type Environment = Record<string, string | undefined>

const MAX_PORT = 65535

const readPort = (environment: Environment, name: string, defaultPort: number): number => {
  const port = Number(environment[name] ?? defaultPort)
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${name}=${environment[name]} is not a port number from 1 to ${MAX_PORT}`)
  }
  return port
}

/** The dev stack's addresses. The server reads `DATABASE_URL` and `REDIS_URL` itself. */
export const readSettings = (environment: Environment) => {
  const host = environment.DEV_HOST ?? '127.0.0.1'
  const apiPort = readPort(environment, 'API_PORT', 8000)

  return {
    host,
    apiPort,
    smtpPort: readPort(environment, 'SMTP_PORT', 2525),
    metroPort: readPort(environment, 'METRO_PORT', 8081),
    previewPort: readPort(environment, 'PREVIEW_PORT', 5173),
    publicUrl: (environment.PUBLIC_URL ?? `http://${host}:${apiPort}`).replace(/\/+$/, ''),
  }
}

export type Settings = ReturnType<typeof readSettings>

/** The variables that make every process of the stack agree on its addresses. */
export const toEnvironment = (settings: Settings): Environment => ({
  DEV_HOST: settings.host,
  API_PORT: String(settings.apiPort),
  SMTP_PORT: String(settings.smtpPort),
  PREVIEW_PORT: String(settings.previewPort),
  PUBLIC_URL: settings.publicUrl,
  API_BASE_URL: settings.publicUrl,
})
