export * from './board';
export * from './disruption';
export * from './journey';
export * from './line';
export * from './location';
export * from './trip';
export * from './plan';
