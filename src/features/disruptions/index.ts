export { DisruptionsScreen } from './screens/DisruptionsScreen';
