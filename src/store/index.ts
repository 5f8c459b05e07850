export { loadUserData } from './persistence/userDataStorage';
export * from './planFormStore';
export * from './StoresContext';
export {
  EMPTY_USER_DATA,
  selectTravelOptions,
  type UpdateResult,
  type UserData,
} from './UserData';
export * from './userDataStore';
