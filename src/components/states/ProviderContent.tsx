import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LoadState } from '../../hooks/useLoadState';
import { StateMessage, type StateMessageProps } from '../ui';
import { LoadErrorMessage } from './LoadErrorMessage';
import { OfflineBanner } from './OfflineBanner';
import { retryLoad } from './retryLoad';

interface ProviderContentProps extends PropsWithChildren {
  loadState: LoadState;
  skeleton: ReactElement;
  /** Replaces `children`; pass it when the loaded data is empty. */
  emptyMessage?: StateMessageProps | null;
  /** Omits the scroll view around messages, for use inside a list or a sheet. */
  isInline?: boolean;
}

/** Shows provider data, or its loading, empty, offline or error state. */
export function ProviderContent({
  loadState,
  skeleton,
  emptyMessage,
  isInline,
  children,
}: ProviderContentProps): ReactElement {
  const { updatedAt, errorKind } = loadState;

  if (updatedAt !== null) {
    return (
      <>
        <OfflineBanner loadState={loadState} />
        {emptyMessage ? (
          <StateMessage {...emptyMessage} isInline={isInline} />
        ) : (
          children
        )}
      </>
    );
  }
  if (errorKind !== null) {
    return (
      <LoadErrorMessage
        errorKind={errorKind}
        onRetry={() => retryLoad(loadState)}
        isInline={isInline}
      />
    );
  }
  return <View style={styles.skeleton}>{skeleton}</View>;
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
});
