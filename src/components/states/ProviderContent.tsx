import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasData, type LoadState } from '../../data/hooks/useLoadState';
import { StateMessage, type StateMessageProps } from '../ui';
import { LoadErrorMessage } from './LoadErrorMessage';
import { DataAgeBanner } from './DataAgeBanner';
import { retryLoad } from './retryLoad';

interface ProviderContentProps extends PropsWithChildren {
  loadState: LoadState;
  skeleton: ReactElement;
  /** Replaces `children`; pass it when the loaded data is empty. */
  emptyMessage?: StateMessageProps | null;
  /** Omits the scroll view around messages, for use inside a list or a sheet. */
  isInline?: boolean;
  /** For a panel that grows upwards: the banner goes above, so the content does not move. */
  isBottomAligned?: boolean;
}

/** Shows provider data, or its loading, empty, offline or error state. */
export function ProviderContent({
  loadState,
  skeleton,
  emptyMessage,
  isInline,
  isBottomAligned,
  children,
}: ProviderContentProps): ReactElement {
  if (hasData(loadState)) {
    return (
      <>
        {isBottomAligned && (
          <DataAgeBanner loadState={loadState} position="inline" />
        )}
        {emptyMessage ? (
          <StateMessage {...emptyMessage} isInline={isInline} />
        ) : (
          children
        )}
        {!isBottomAligned && <DataAgeBanner loadState={loadState} />}
      </>
    );
  }
  if (loadState.status === 'error') {
    return (
      <LoadErrorMessage
        errorKind={loadState.errorKind}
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
