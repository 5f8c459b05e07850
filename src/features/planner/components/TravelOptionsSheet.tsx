import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  DialogSheet,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { EXTRA_TRANSFER_MINUTE_CHOICES } from '../../../domain/journeys/travelOptions';
import type { StopReference, TravelOptions } from '../../../domain/types';
import { formatDuration } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import { ModePicker } from './ModePicker';
import { ViaField } from './ViaField';

function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="rowTitle" accessibilityRole="header">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface TravelOptionsSheetProps {
  initialOptions: TravelOptions;
  via: StopReference | null;
  onEditVia: () => void;
  onRemoveVia: () => void;
  onApply: (options: TravelOptions) => void;
  onClose: () => void;
}

export function TravelOptionsSheet({
  initialOptions,
  via,
  onEditVia,
  onRemoveVia,
  onApply,
  onClose,
}: TravelOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [options, setOptions] = useState(initialOptions);
  const isFocused = useIsFocused();

  // The sheet would cover the via search. It returns afterwards, with `options` intact.
  if (!isFocused) {
    return null;
  }

  function applyOptions(): void {
    onApply(options);
    onClose();
  }

  return (
    <DialogSheet title={t('planner.options.title')} onClose={onClose}>
      <Section title={t('planner.options.modes')}>
        <ModePicker options={options} onChange={setOptions} />
      </Section>
      <Section title={t('planner.options.transferTime')}>
        <SegmentedControl
          segments={EXTRA_TRANSFER_MINUTE_CHOICES.map(minutes => ({
            value: minutes,
            label:
              minutes === 0
                ? t('planner.options.noTransferTime')
                : `+${formatDuration(minutes)}`,
          }))}
          selectedValue={options.extraTransferMinutes}
          onChange={extraTransferMinutes =>
            setOptions({ ...options, extraTransferMinutes })
          }
        />
      </Section>
      <Section title={t('planner.field.via')}>
        <ViaField via={via} onEdit={onEditVia} onRemove={onRemoveVia} />
        <Text variant="caption" color="captionText">
          {t('planner.options.viaCaption')}
        </Text>
      </Section>
      <Button
        label={t('planner.options.apply')}
        onPress={applyOptions}
        style={styles.applyButton}
      />
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  applyButton: { marginTop: spacing.sm },
});
