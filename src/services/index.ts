export type * from './companion';
export type * from './device';
export type * from './PushGateway';
export type * from './Services';
export type * from './views';
export { ServicesContext, useServices } from './ServicesContext';
