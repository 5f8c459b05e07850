export { CommuteCard } from './components/CommuteCard';
