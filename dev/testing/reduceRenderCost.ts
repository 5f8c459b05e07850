// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = Number(process.env.STACK_TRACE_LIMIT ?? 3);

// The preset's version is a jest.fn, which retains every call of React's scheduler.
performance.now = Date.now;

// The preset creates six jest.fn methods for each native view, and an icon has
// several. Here each SVG component is a host element of the same name.
jest.mock('react-native-svg', () => {
  const elementNames = [
    ...['Svg', 'G', 'Defs', 'Pattern', 'LinearGradient', 'Stop', 'Text'],
    ...['Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'],
  ];
  return {
    __esModule: true,
    default: 'Svg',
    ...Object.fromEntries(elementNames.map(name => [name, name])),
  };
});
