export { DeparturesScreen } from './screens/DeparturesScreen';
export { StopBoardScreen } from './screens/StopBoardScreen';
