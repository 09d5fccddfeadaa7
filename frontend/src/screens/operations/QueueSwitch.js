import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text, Touchable } from '../../components/ui';
import { colors, sizes, spacing } from '../../theme';

/** `openCounts` maps the name of each queue to its number of open items. */
export function QueueSwitch({ openCounts, selectedQueue, onSelect }) {
  const { t } = useTranslation();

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
            onPress={() => onSelect(queue)}
            style={[styles.option, isSelected && styles.selectedOption]}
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
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderBottomWidth: sizes.borderSelected,
    borderBottomColor: colors.border,
  },
  selectedOption: { borderBottomColor: colors.accent },
});
