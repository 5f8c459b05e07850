import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui';

interface ArriveByControlProps {
  arriveBy: boolean;
  isCompact?: boolean;
  onChange: (arriveBy: boolean) => void;
}

export function ArriveByControl({
  arriveBy,
  isCompact,
  onChange,
}: ArriveByControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      segments={[
        { value: false, label: t('transit.departure') },
        { value: true, label: t('transit.arrival') },
      ]}
      selectedValue={arriveBy}
      isCompact={isCompact}
      onChange={onChange}
    />
  );
}
