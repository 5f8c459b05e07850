import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../ui';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={TriangleAlert}
      title={t('states.crash.title')}
      text={t('states.crash.text')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}
