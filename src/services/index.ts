export { ServicesContext, useServices } from './context'
export type * from './types'
