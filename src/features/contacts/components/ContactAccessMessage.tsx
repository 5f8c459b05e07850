import BookUser from 'lucide-react-native/icons/book-user';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';

interface ContactAccessMessageProps {
  status: 'requestable' | 'blocked' | 'unavailable';
  onRequestAccess: () => void;
  onOpenSettings: () => void;
}

export function ContactAccessMessage({
  status,
  onRequestAccess,
  onOpenSettings,
}: ContactAccessMessageProps): ReactElement {
  const { t } = useTranslation();
  const actions = {
    requestable: { label: t('contacts.allow'), onPress: onRequestAccess },
    blocked: { label: t('common.openSettings'), onPress: onOpenSettings },
    unavailable: undefined,
  };
  return (
    <StateMessage
      icon={status === 'requestable' ? BookUser : UserLock}
      title={t(`contacts.access.${status}.title`)}
      text={t(`contacts.access.${status}.text`)}
      action={actions[status]}
    />
  );
}
