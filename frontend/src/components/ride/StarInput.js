import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** `value` is the number of filled stars; 0 means that none is chosen. */
export function StarInput({ label, value, onValueChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_COUNTS.map((starCount) => (
        <Touchable
          key={starCount}
          role="radio"
          aria-label={t('ride.rating.stars', { count: starCount })}
          aria-checked={starCount === value}
          onPress={() => onValueChange(starCount)}
          style={styles.star}
        >
          <Icon
            name={starCount <= value ? 'star' : 'star-outline'}
            color={starCount <= value ? 'accent' : 'borderInput'}
            size={sizes.touchTarget}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { paddingHorizontal: spacing.sm },
});
