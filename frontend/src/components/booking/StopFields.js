import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { MAX_QUERY_LENGTH } from '../../utils/place';
import { fieldStyles } from '../ui/controls/fieldStyles';
import { FramedInput } from '../ui/controls/FramedInput';
import { Touchable } from '../ui/controls/Touchable';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { StopMarker } from '../ui/StopMarker';

const FIELDS = ['pickup', 'drop'];

/**
 * The pickup and destination inputs, each with its entry of `places` or else of `searchTexts`.
 * `activeField` has the keyboard focus; null means neither.
 */
export function StopFields({ places, searchTexts, activeField, onActivate, onChangeText }) {
  return (
    <View style={styles.container}>
      <View style={styles.markers}>
        <StopMarker type="pickup" />
        <Divider isVertical style={styles.connector} />
        <StopMarker type="drop" />
      </View>
      <View style={styles.fields}>
        {FIELDS.map((field) => (
          <StopField
            key={field}
            field={field}
            place={places[field]}
            searchText={searchTexts[field]}
            isActive={field === activeField}
            onFocus={() => onActivate(field)}
            onChangeText={(text) => onChangeText(field, text)}
          />
        ))}
      </View>
    </View>
  );
}

function StopField({ field, place, searchText, isActive, onFocus, onChangeText }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const value = place?.label ?? searchText ?? '';

  useEffect(() => {
    if (isActive) {
      inputRef.current.focus();
    } else {
      inputRef.current.blur();
    }
  }, [isActive]);

  return (
    <View>
      <FramedInput
        ref={inputRef}
        aria-label={t(`booking.search.label.${field}`)}
        placeholder={t(`booking.search.placeholder.${field}`)}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus={Boolean(place)}
        style={[
          styles.input,
          isActive ? [fieldStyles.active, styles.activeInput] : styles.inactiveInput,
        ]}
      />
      {isActive && value !== '' && (
        <Touchable
          aria-label={t(`booking.search.clear.${field}`)}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.md },
  markers: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: (sizes.fieldCompact - sizes.stopMarker) / 2,
  },
  connector: { flex: 1, alignSelf: 'center', width: sizes.borderSelected },
  fields: { flex: 1, gap: spacing.sm },
  input: { minHeight: sizes.fieldCompact, paddingLeft: spacing.lg },
  activeInput: { paddingRight: sizes.fieldCompact },
  inactiveInput: {
    paddingRight: spacing.lg,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.fieldCompact,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
