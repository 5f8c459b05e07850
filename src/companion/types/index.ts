export * from './snapshot';
export * from './watchMessages';
export * from './watchState';
export * from './widgetExtension';
