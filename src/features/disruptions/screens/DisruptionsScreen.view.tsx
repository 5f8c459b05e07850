import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderContent, retryLoad } from '../../../components/states';
import {
  Card,
  KeyboardAvoidingScreen,
  ListRowSkeleton,
  Skeleton,
  TextField,
  type StateMessageProps,
} from '../../../components/ui';
import type { DisruptionEntry } from '../../../domain/disruptions/disruptionList';
import type { Disruption } from '../../../domain/types';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import { spacing } from '../../../theme';
import { DisruptionList } from '../components/DisruptionList';
import { PlannedWorksStatus } from '../components/PlannedWorksStatus';
import { styles } from './DisruptionsScreen.styles';

interface DisruptionsScreenViewProps {
  entries: DisruptionEntry[];
  isSearchable: boolean;
  searchText: string;
  activeLoadState: LoadState;
  plannedLoadState: LoadState;
  now: number;
  onSearchTextChange: (text: string) => void;
  onDisruptionPress: (disruption: Disruption) => void;
}

const SKELETON = (
  <View style={styles.skeleton}>
    <Skeleton repeatCount={5} gap={spacing.md}>
      <Card>
        <ListRowSkeleton />
      </Card>
    </Skeleton>
  </View>
);

export function DisruptionsScreenView({
  entries,
  isSearchable,
  searchText,
  activeLoadState,
  plannedLoadState,
  now,
  onSearchTextChange,
  onDisruptionPress,
}: DisruptionsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = searchText.trim() !== '';
  const isEmpty = entries.length === 0 && hasData(plannedLoadState);
  const emptyMessage: StateMessageProps = isFiltered
    ? {
        icon: SearchX,
        title: t('disruptions.noMatch'),
        text: t('disruptions.noMatchText'),
        action: {
          label: t('disruptions.showAll'),
          onPress: () => onSearchTextChange(''),
        },
      }
    : {
        icon: CircleCheck,
        title: t('disruptions.none'),
        text: t('disruptions.noneText'),
        secondaryAction: {
          label: t('disruptions.refresh'),
          onPress: () => retryLoad(activeLoadState),
        },
      };

  return (
    <KeyboardAvoidingScreen>
      {isSearchable && (
        <View style={styles.searchField}>
          <TextField
            isOutlined
            label={t('disruptions.searchLabel')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        </View>
      )}
      <ProviderContent
        loadState={activeLoadState}
        skeleton={SKELETON}
        emptyMessage={isEmpty ? emptyMessage : null}
      >
        <DisruptionList
          entries={entries}
          isFiltered={isFiltered}
          loadState={activeLoadState}
          now={now}
          footer={<PlannedWorksStatus loadState={plannedLoadState} />}
          onDisruptionPress={onDisruptionPress}
        />
      </ProviderContent>
    </KeyboardAvoidingScreen>
  );
}
