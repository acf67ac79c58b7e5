import { createContext, useContext } from 'react'

import type { Services } from './types'

export const ServicesContext = createContext<Services | null>(null)

export const useServices = (): Services => {
  const services = useContext(ServicesContext)
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider above the component')
  }
  return services
}
