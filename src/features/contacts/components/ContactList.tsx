import { type FlashListRef } from '@shopify/flash-list';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  List,
  ListRowSkeleton,
  Skeleton,
  StateMessage,
} from '../../../components/ui';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { filterContactEntries, type ContactEntry } from '../contactEntries';
import type { ContactEntries } from '../hooks/useContactEntries';
import { ContactRow } from './ContactRow';

const SKELETON_ROW_COUNT = 6;

interface ContactListProps extends ContactEntries {
  text: string;
  loadingEntry: ContactEntry | null;
  onSelect: (entry: ContactEntry) => void;
}

export function ContactList({
  entries,
  hasError,
  reloadContacts,
  removeCorrection,
  text,
  loadingEntry,
  onSelect,
}: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<ContactEntry>>(null);
  // `text` must not be deferred: FlashList mutates its cells during a render, so
  // a discarded render leaves it with indexes beyond `data`.
  const matches = useMemo(
    () => filterContactEntries(entries ?? [], text),
    [text, entries],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [text]);

  if (entries === undefined) {
    return hasError ? (
      <StateMessage
        icon={CircleAlert}
        title={t('contacts.readFailed.title')}
        text={t('contacts.readFailed.text')}
        action={{ label: t('common.retry'), onPress: reloadContacts }}
      />
    ) : (
      <Skeleton repeatCount={SKELETON_ROW_COUNT}>
        <ListRowSkeleton />
      </Skeleton>
    );
  }
  if (matches.length === 0) {
    const reason = entries.length === 0 ? 'empty' : 'noMatch';
    return (
      <StateMessage
        icon={reason === 'empty' ? BookUser : SearchX}
        title={t(`contacts.${reason}.title`)}
        text={t(`contacts.${reason}.text`)}
      />
    );
  }
  return (
    <List
      ref={listRef}
      data={matches}
      keyExtractor={entry => entry.key}
      renderItem={({ item }) => (
        <ContactRow
          entry={item}
          isLoading={item === loadingEntry}
          onSelect={onSelect}
          onRemoveCorrection={removeCorrection}
        />
      )}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
