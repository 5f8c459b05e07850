import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DialogSheet } from '../../../components/ui';
import type {
  PlanForm,
  StreetChoices,
  StreetModes,
} from '../../../domain/types';
import {
  selectTravelOptions,
  usePlanFormState,
  useUserData,
  useUserDataActions,
} from '../../../store';
import { useStreetModes } from '../hooks/useStreetModes';
import { StreetModeRow } from './StreetModeRow';
import { TravelOptionFields } from './TravelOptionFields';
import { ViaField } from './ViaField';

interface TravelOptionsSheetProps {
  form: PlanForm;
  /** Receives the choices for this journey, once the others are stored. */
  onApply: (changes: StreetChoices & Pick<PlanForm, 'via'>) => void;
  onClose: () => void;
}

/** Changes nothing until the traveller presses "Toepassen". */
export function TravelOptionsSheet({
  form,
  onApply,
  onClose,
}: TravelOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { setTravelOptions } = useUserDataActions();
  const [options, setOptions] = useState(useUserData(selectTravelOptions));
  const { streetModes, endPlaces, storeStreetModes } = useStreetModes(form);
  const [modeChanges, setModeChanges] = useState<Partial<StreetModes>>({});
  const modes = { ...streetModes, ...modeChanges };
  const via = usePlanFormState(state => state.draftVia);
  const setVia = usePlanFormState(state => state.setDraftVia);
  useLayoutEffect(() => setVia(form.via), [form.via, setVia]);

  // The sheet would cover the via search. It returns afterwards, with its state intact.
  if (!isFocused) {
    return null;
  }

  async function applyOptions(): Promise<void> {
    await setTravelOptions(options);
    onApply({ ...(await storeStreetModes(modes)), via });
    onClose();
  }

  return (
    <DialogSheet
      title={t('planner.options.title')}
      footer={
        <Button label={t('planner.options.apply')} onPress={applyOptions} />
      }
      onClose={onClose}
    >
      <View>
        {(['from', 'to'] as const).map(field => (
          <StreetModeRow
            key={field}
            field={field}
            end={form[field]}
            place={endPlaces[field]}
            mode={modes[field]}
            onChange={mode => setModeChanges({ ...modeChanges, [field]: mode })}
          />
        ))}
      </View>
      <TravelOptionFields options={options} onChange={setOptions} />
      <ViaField
        via={via}
        onEdit={() => navigation.navigate('LocationSearch', { field: 'via' })}
        onRemove={() => setVia(null)}
      />
    </DialogSheet>
  );
}
