import type { Settings } from './settings'

export interface Listener {
  label: string
  scheme: 'http' | 'smtp'
  host: string
  port: number
  portVariable: string
}

export interface StackProcess {
  name: string
  command: string
  listener?: Listener
}

export const getServerCommand = (name: string) => `poetry -C server run python -m dev ${name}`

export const listProcesses = (settings: Settings, withMetro: boolean): StackProcess[] => {
  const { host } = settings
  const metro: StackProcess = {
    name: 'metro',
    command: `react-native start --no-interactive --host ${host} --port ${settings.metroPort}`,
    listener: {
      label: 'Metro',
      scheme: 'http',
      host,
      port: settings.metroPort,
      portVariable: 'METRO_PORT',
    },
  }

  return [
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts --logLevel warn',
      // The stand-ins use browser APIs that need a secure context, which a LAN address is not.
      listener: {
        label: 'App preview',
        scheme: 'http',
        host: '127.0.0.1',
        port: settings.previewPort,
        portVariable: 'PREVIEW_PORT',
      },
    },
    {
      name: 'api',
      command: getServerCommand('api'),
      listener: {
        label: 'API',
        scheme: 'http',
        host,
        port: settings.apiPort,
        portVariable: 'API_PORT',
      },
    },
    {
      name: 'smtp',
      command: getServerCommand('smtp'),
      listener: {
        label: 'Inbound mail',
        scheme: 'smtp',
        host,
        port: settings.smtpPort,
        portVariable: 'SMTP_PORT',
      },
    },
    { name: 'worker', command: getServerCommand('worker') },
    { name: 'scheduler', command: getServerCommand('scheduler') },
    ...(withMetro ? [metro] : []),
  ]
}
