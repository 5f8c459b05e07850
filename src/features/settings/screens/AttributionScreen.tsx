import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { LicenseSheet, type License } from '../components/LicenseSheet';
import licenses from '../licenses.json';
import { AttributionScreenView } from './AttributionScreen.view';

export function AttributionScreen(): ReactElement {
  const { t } = useTranslation();
  const { appInfo, deepLinkService } = useServices();
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);

  async function openUrl(url: string): Promise<void> {
    try {
      await deepLinkService.openExternalUrl(url);
    } catch {
      showToast({
        message: t('settings.attribution.linkFailed'),
        severity: 'warning',
      });
    }
  }

  return (
    <>
      <ScreenHeader title={t('settings.attribution.title')} />
      <AttributionScreenView
        dataSourcesUrl={appInfo.dataSourcesUrl}
        fontLicense={licenses.font}
        libraryLicenses={licenses.libraries}
        onOpenUrl={openUrl}
        onOpenLicense={setSelectedLicense}
      />
      {selectedLicense && (
        <LicenseSheet
          license={selectedLicense}
          onClose={() => setSelectedLicense(null)}
        />
      )}
    </>
  );
}
