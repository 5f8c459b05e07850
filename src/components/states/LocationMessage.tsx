import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import type { LocationErrorKind } from '../../services/locationErrors';
import { StateMessage, type Action, type StateMessageProps } from '../ui';

interface LocationMessageProps extends Pick<
  StateMessageProps,
  'secondaryAction' | 'isInline'
> {
  errorKind: LocationErrorKind;
  /** Requests the permission or the position again. */
  onRetry: () => void;
}

export function LocationMessage({
  errorKind,
  onRetry,
  ...messageProps
}: LocationMessageProps): ReactElement {
  const { t } = useTranslation();
  const { permissionService } = useServices();
  const settingsAction: Action = {
    label: t('common.openSettings'),
    onPress: () => permissionService.openSettings(),
  };
  const actions: Record<LocationErrorKind, Action> = {
    requestable: { label: t('states.location.allow'), onPress: onRetry },
    timeout: { label: t('common.retry'), onPress: onRetry },
    permissionDenied: settingsAction,
    servicesDisabled: {
      ...settingsAction,
      onPress: () => permissionService.openLocationSettings(),
    },
  };

  return (
    <StateMessage
      {...messageProps}
      icon={errorKind === 'requestable' ? LocateFixed : MapPinOff}
      title={t(`states.location.${errorKind}.title`)}
      text={t(`states.location.${errorKind}.text`)}
      action={actions[errorKind]}
    />
  );
}
