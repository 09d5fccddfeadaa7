import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text, Touchable } from '../../components/ui';
import { getDevice } from '../../services/device';
import { colors, sizes, spacing } from '../../theme';

/** `openCounts` maps the name of each queue to its number of open items. */
export function QueueSwitch({ openCounts, selectedQueue, onSelect }) {
  const { t } = useTranslation();

  function selectQueue(queue) {
    getDevice().haptics.playSelection();
    onSelect(queue);
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {Object.entries(openCounts).map(([queue, count]) => {
        const title = t(`operations.tabs.${queue}`);
        const isSelected = queue === selectedQueue;
        return (
          <Touchable
            key={queue}
            role="radio"
            aria-label={count > 0 ? t('common.tabWithBadge', { title, count }) : title}
            aria-checked={isSelected}
            onPress={() => selectQueue(queue)}
            style={[
              styles.option,
              count > 0 && styles.countedOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
              {title}
            </Text>
            {count > 0 && <Badge tone="accent" label={String(count)} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.xs },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: sizes.borderSelected,
    borderBottomColor: colors.border,
  },
  // At large text the count moves below its title.
  countedOption: { flexShrink: 1, flexWrap: 'wrap', alignContent: 'center' },
  selectedOption: { borderBottomColor: colors.accent },
});
