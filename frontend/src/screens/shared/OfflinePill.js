import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { useAnnouncement } from '../../components/useAnnouncement';
import { checkConnection, useConnectionStore } from '../../stores/connectionStore';
import { radii } from '../../theme';

/** OfflineBanner at the size of a header button. A press checks the connection. */
export function OfflinePill() {
  const { t } = useTranslation();
  const isChecking = useConnectionStore((state) => state.isChecking);
  const title = t('offline.banner.title');
  useAnnouncement(title);

  return (
    <Button
      isCompact
      icon="wifi-off"
      label={title}
      aria-label={`${title}, ${t('offline.banner.retry')}`}
      isLoading={isChecking}
      onPress={checkConnection}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({ pill: { flexShrink: 1, borderRadius: radii.pill } });
