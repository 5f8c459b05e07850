import type { StackParamList } from './navigation';

// Gives useNavigation() and the container ref the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
