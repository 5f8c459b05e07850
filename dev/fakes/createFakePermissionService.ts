import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/services';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissionService extends PermissionService {
  getStatus(name: PermissionName): PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that a prompt results in. The default is "granted". */
  setPromptResult(name: PermissionName, status: PermissionStatus): void;
  getPromptCount(name: PermissionName): number;
  getOpenSettingsCount(): number;
}

export function createFakePermissionService(
  initialStatuses: Partial<PermissionStatuses> = {},
): FakePermissionService {
  const statuses: PermissionStatuses = {
    location: 'requestable',
    contacts: 'requestable',
    ...initialStatuses,
  };
  const promptResults: PermissionStatuses = {
    location: 'granted',
    contacts: 'granted',
  };
  const promptCounts = { location: 0, contacts: 0 };
  let openSettingsCount = 0;

  async function openSettings(): Promise<void> {
    openSettingsCount += 1;
  }

  return {
    checkPermission: async name => statuses[name],
    async requestPermission(name) {
      // The system shows no prompt in any other status.
      if (statuses[name] === 'requestable') {
        promptCounts[name] += 1;
        statuses[name] = promptResults[name];
      }
      return statuses[name];
    },
    openSettings,
    openLocationSettings: openSettings,
    getStatus: name => statuses[name],
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(name, status) {
      promptResults[name] = status;
    },
    getPromptCount: name => promptCounts[name],
    getOpenSettingsCount: () => openSettingsCount,
  };
}
