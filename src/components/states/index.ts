export * from './CrashScreen';
export * from './FailureMessage';
export * from './LocationMessage';
export * from './OfflineBanner';
export * from './ProviderContent';
export * from './retryLoad';
