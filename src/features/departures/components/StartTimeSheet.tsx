import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '../../../components/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatDayAndTime } from '../../../i18n/formatTime';
import type { ScreenSelection } from '../hooks/useBoardControls';

interface StartTimeSheetProps {
  selection: ScreenSelection;
  onApply: (startTime: number | null) => void;
  onClose: () => void;
}

export function StartTimeSheet({
  selection,
  onApply,
  onClose,
}: StartTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [time, setTime] = useState(selection.startTime);
  return (
    <DateTimeSheet
      title={t(`board.startTime.title.${selection.direction}`)}
      time={time}
      isFutureOnly
      applyLabel={t('board.startTime.apply', {
        time:
          time && time > now
            ? formatDayAndTime(time, now)
            : t('time.spokenNow'),
      })}
      onChange={setTime}
      onApply={() => onApply(time)}
      onClose={onClose}
    />
  );
}
