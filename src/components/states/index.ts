export * from './CrashScreen';
export * from './LoadErrorMessage';
export * from './LocationMessage';
export * from './OfflineBanner';
export * from './ProviderContent';
export * from './retryLoad';
