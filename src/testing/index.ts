export * from './factories'
export * from './FakeServer'
export * from './renderApp'
export * from './createDeferred'
