export { ContactsScreen } from './screens/ContactsScreen';
