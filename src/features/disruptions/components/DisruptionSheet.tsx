import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogSheet, Tag, Text } from '../../../components/ui';
import type { DisruptionSelection } from '../../../domain/disruptions/disruptionList';
import { getDisruptionCategory } from '../../../domain/disruptions/disruptions';
import { getDisruptionAppearance } from '../disruptionAppearance';
import { DisruptionDetails } from './DisruptionDetails';

interface DisruptionSheetProps {
  /** Undefined when the entry has left its list while the sheet is open. */
  selection: DisruptionSelection | undefined;
  now: number;
  onClose: () => void;
}

export function DisruptionSheet({
  selection,
  now,
  onClose,
}: DisruptionSheetProps): ReactElement {
  const { t } = useTranslation();
  if (!selection) {
    return (
      <DialogSheet title={t('disruptions.detail.removed')} onClose={onClose}>
        <Text color="secondaryText">{t('disruptions.detail.removedText')}</Text>
      </DialogSheet>
    );
  }
  const { disruption, phase } = selection;

  return (
    <DialogSheet
      title={
        <Tag
          label={t(
            `disruptions.type.${getDisruptionCategory(disruption, now)}`,
          )}
          severity={getDisruptionAppearance(disruption, now).severity}
        />
      }
      onClose={onClose}
    >
      <Text variant="headline" accessibilityRole="header">
        {disruption.phases.length > 1
          ? disruption.section
          : (phase ?? disruption).title}
      </Text>
      <DisruptionDetails disruption={disruption} now={now} />
    </DialogSheet>
  );
}
