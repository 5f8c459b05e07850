import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '../../../components/time';
import { getNightEndTime } from '../../../domain/journeys/night';
import { changeArriveBy } from '../../../domain/planning/planForm';
import type { PlanTime } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatPlanTime } from '../formatPlanTime';
import { ArriveByControl } from './ArriveByControl';

interface PlanTimeSheetProps {
  initialValue: PlanTime;
  onApply: (value: PlanTime) => void;
  onClose: () => void;
}

export function PlanTimeSheet({
  initialValue,
  onApply,
  onClose,
}: PlanTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [value, setValue] = useState(initialValue);
  const { time, arriveBy, isLastJourney = false } = value;

  const changeTime = useCallback(
    (getTime: (previousTime: number | null) => number | null) =>
      setValue(previousValue => {
        const nextTime = getTime(previousValue.time);
        return {
          time: nextTime,
          arriveBy: previousValue.arriveBy && nextTime !== null,
        };
      }),
    [],
  );

  function selectLastJourney(): void {
    setValue({
      time: getNightEndTime(time ?? now),
      arriveBy: true,
      isLastJourney: true,
    });
  }

  return (
    <DateTimeSheet
      title={t('planner.time.title')}
      time={time}
      header={
        <ArriveByControl
          arriveBy={arriveBy}
          onChange={nextArriveBy =>
            setValue(changeArriveBy(time, nextArriveBy, now))
          }
        />
      }
      extraPresets={[
        { label: t('planner.time.lastJourney'), onPress: selectLastJourney },
      ]}
      applyLabel={formatPlanTime(value, now)}
      onChange={changeTime}
      onApply={() => onApply({ time, arriveBy, isLastJourney })}
      onClose={onClose}
    />
  );
}
