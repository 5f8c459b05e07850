import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadErrorKind } from '../../data/hooks/useLoadState';
import { StateMessage } from '../ui';

export const ERROR_ICONS: Record<LoadErrorKind, LucideIcon> = {
  offline: WifiOff,
  network: WifiOff,
  timeout: ClockAlert,
  rateLimited: ClockAlert,
  notFound: SearchX,
  outsideTimetable: CalendarX,
  rejected: CloudAlert,
  server: CloudAlert,
  invalidResponse: CloudAlert,
  notConfigured: CloudOff,
};

interface LoadErrorMessageProps {
  errorKind: LoadErrorKind;
  onRetry: () => void;
  isInline?: boolean;
}

export function LoadErrorMessage({
  errorKind,
  onRetry,
  isInline,
}: LoadErrorMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={ERROR_ICONS[errorKind]}
      title={t(`states.error.${errorKind}.title`)}
      text={t(`states.error.${errorKind}.text`)}
      action={
        errorKind === 'notConfigured'
          ? undefined
          : { label: t('common.retry'), onPress: onRetry }
      }
      isInline={isInline}
    />
  );
}
