import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  ScreenScrollView,
  SectionTitle,
  Text,
} from '../../../components/ui';
import type { License } from '../components/LicenseSheet';

const DATA_SOURCES = [
  { name: 'timetable', icon: Clock },
  { name: 'planner', icon: Route },
  { name: 'addresses', icon: Footprints },
  { name: 'disruptions', icon: TriangleAlert },
  { name: 'map', icon: MapIcon },
] as const;

interface AttributionScreenViewProps {
  dataSourcesUrl: string | null;
  fontLicense: License;
  libraryLicenses: License[];
  onOpenUrl: (url: string) => void;
  onOpenLicense: (license: License) => void;
}

export function AttributionScreenView({
  dataSourcesUrl,
  fontLicense,
  libraryLicenses,
  onOpenUrl,
  onOpenLicense,
}: AttributionScreenViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <Text color="secondaryText">{t('settings.attribution.disclaimer')}</Text>
      <SectionTitle title={t('settings.attribution.sourcesTitle')} />
      <ListCard>
        {DATA_SOURCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`settings.attribution.sources.${name}.title`)}
            subtitle={t(`settings.attribution.sources.${name}.credit`)}
          />
        ))}
        {dataSourcesUrl !== null && (
          <ListRow
            leading={<IconTile icon={ExternalLink} severity="primary" />}
            title={t('settings.attribution.allSources')}
            accessibilityRole="link"
            hasChevron
            onPress={() => onOpenUrl(dataSourcesUrl)}
          />
        )}
      </ListCard>
      <SectionTitle title={t('settings.attribution.licensesTitle')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Type} />}
          title={fontLicense.name}
          subtitle={t('settings.attribution.font')}
          hasChevron
          onPress={() => onOpenLicense(fontLicense)}
        />
        {libraryLicenses.map(license => (
          <ListRow
            key={license.id}
            leading={<IconTile icon={FileText} />}
            title={license.name}
            subtitle={t('settings.attribution.libraryCount', {
              count: Object.keys(license.copyrightByPackage).length,
            })}
            hasChevron
            onPress={() => onOpenLicense(license)}
          />
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}
