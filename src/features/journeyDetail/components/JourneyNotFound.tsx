import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StateMessage } from '../../../components/ui';

export function JourneyNotFound({
  onBack,
}: {
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StateMessage
        icon={RouteOff}
        title={t('journeyDetail.notFound.title')}
        text={t('journeyDetail.notFound.text')}
        action={{ label: t('common.back'), onPress: onBack }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
