export * from './DateTimeSheet';
