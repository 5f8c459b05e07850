// The test renderer creates no native views, so findNodeHandle returns nothing,
// and a bottom sheet then cannot register its scroll view.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (component: unknown) => (component ? 1 : null),
}));
