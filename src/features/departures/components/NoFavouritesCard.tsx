import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Card, IconTile, ListRow } from '../../../components/ui';

export function NoFavouritesCard({
  style,
}: Pick<ViewProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={style}>
      <ListRow
        leading={<IconTile icon={Star} severity="primary" />}
        title={t('departures.noFavourites.title')}
        subtitle={t('departures.noFavourites.text')}
      />
    </Card>
  );
}
