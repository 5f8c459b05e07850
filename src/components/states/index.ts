export * from './CrashScreen';
export * from './createDataAgeTag';
export * from './DataAgeBanner';
export { LoadErrorMessage } from './LoadErrorMessage';
export * from './LocationMessage';
export * from './ProviderContent';
export * from './retryLoad';
