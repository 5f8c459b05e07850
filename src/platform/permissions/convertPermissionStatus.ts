import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../services';

/** The library's "denied" means that the system still allows a prompt. */
export function convertPermissionStatus(
  status: LibraryStatus,
): PermissionStatus {
  return status === 'denied' ? 'requestable' : status;
}
