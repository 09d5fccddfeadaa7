import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, IconButton, IconCircle, Text } from '../../../components/ui';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { useIncidentSharing } from '../../../hooks/operations/useIncidents';
import { spacing } from '../../../theme';
import { formatElapsedTime } from '../../../utils/elapsedTime';
import { formatCoordinates, listIncidentLocations } from '../../../utils/safety/incidentLocations';
import { IncidentSection } from './IncidentSection';

export function IncidentLocations({ incident }) {
  const { t } = useTranslation();

  return (
    <IncidentSection title={t('incidents.location.title')}>
      {listIncidentLocations(incident).map((location, index) => (
        <Fragment key={location.id}>
          {index > 0 && <Divider />}
          <LocationRow location={location} />
        </Fragment>
      ))}
      <ShareLocationsButton isCompact variant="secondary" incident={incident} />
    </IncidentSection>
  );
}

export function ShareLocationsButton({ incident, ...buttonProps }) {
  const { t } = useTranslation();
  const { shareLocations } = useIncidentSharing();

  return (
    <Button
      icon="share-2"
      label={t('incidents.location.share')}
      onPress={() => shareLocations(incident)}
      {...buttonProps}
    />
  );
}

function LocationRow({ location }) {
  const { t } = useTranslation();
  const { copyCoordinates } = useIncidentSharing();
  const { id, title, point } = location;

  return (
    <View style={styles.row}>
      {id === 'person' ? (
        <IconCircle name="user" tone="danger" />
      ) : (
        <IconCircle name="navigation" tone="accent" />
      )}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {point ? (
          <LocationDetails location={location} />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {t('incidents.location.unknown')}
          </Text>
        )}
      </View>
      {point && (
        <IconButton
          icon="copy"
          label={t('incidents.location.copy', { name: title })}
          onPress={() => copyCoordinates(point)}
        />
      )}
    </View>
  );
}

function LocationDetails({ location: { point, placeLabel, source } }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const age = point.at && formatElapsedTime(point.at, now);
  const origin = [source ?? t('incidents.location.lastSeen'), age].filter(Boolean).join(' · ');

  return (
    <>
      {placeLabel && <Text variant="bodySmall">{placeLabel}</Text>}
      <Text variant="bodySmall" color="textSecondary">
        {origin}
      </Text>
      <Text selectable variant="bodySmallStrong">
        {formatCoordinates(point)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});
