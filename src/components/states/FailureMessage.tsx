import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadFailure } from '../../hooks/useLoadState';
import { StateMessage } from '../ui';

const FAILURE_ICONS: Record<LoadFailure, LucideIcon> = {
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

interface FailureMessageProps {
  failure: LoadFailure;
  onRetry: () => void;
  isInline?: boolean;
}

export function FailureMessage({
  failure,
  onRetry,
  isInline,
}: FailureMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={FAILURE_ICONS[failure]}
      title={t(`states.failure.${failure}.title`)}
      text={t(`states.failure.${failure}.text`)}
      action={
        failure === 'notConfigured'
          ? undefined
          : { label: t('common.retry'), onPress: onRetry }
      }
      isInline={isInline}
    />
  );
}
