import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, showToast } from '../../../components/ui';
import { useClearRecentStops } from '../../../data/hooks/useClearRecentStops';
import { useServices } from '../../../services';
import { useUserData, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { useWidgetFavourites } from '../hooks/useWidgetFavourites';
import { SettingsScreenView } from './SettingsScreen.view';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const { clearRecentItems, removeAddressCorrections } = useUserDataActions();
  const clearStopHistory = useClearRecentStops();
  const widgetFavourites = useWidgetFavourites();
  const places = useUserData(state => state.places);
  const corrections = useUserData(state => state.addressCorrections);
  const hasRecentSearches = useUserData(
    state => state.recentLocations.length > 0 || state.recentPlans.length > 0,
  );

  async function clearRecentStops(): Promise<void> {
    if ((await clearStopHistory()) === 'stored') {
      showToast({ message: t('settings.data.recentStopsCleared') });
    }
  }

  async function clearRecentSearches(): Promise<void> {
    const results = await Promise.all([
      clearRecentItems('recentLocations'),
      clearRecentItems('recentPlans'),
    ]);
    if (results.every(result => result === 'stored')) {
      showToast({ message: t('settings.data.recentSearchesCleared') });
    }
  }

  async function clearCorrections(): Promise<void> {
    const addressKeys = corrections.map(({ addressKey }) => addressKey);
    if ((await removeAddressCorrections(addressKeys)) === 'stored') {
      showToast({ message: t('settings.data.correctionsCleared') });
    }
  }

  return (
    <>
      <ScreenHeader title={t('common.settings')} />
      <SettingsScreenView
        places={places}
        widgetFavourites={widgetFavourites}
        version={appInfo.version}
        hasRecentSearches={hasRecentSearches}
        correctionCount={corrections.length}
        onClearCorrections={clearCorrections}
        onClearRecentStops={clearRecentStops}
        onClearRecentSearches={clearRecentSearches}
        onOpenAttribution={() => navigation.navigate('Attribution')}
      />
    </>
  );
}
