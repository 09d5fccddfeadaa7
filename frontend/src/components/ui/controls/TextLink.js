import { StyleSheet } from 'react-native';

import { sizes } from '../../../theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export function TextLink({ label, disabled = false, style, ...touchableProps }) {
  return (
    <Touchable disabled={disabled} style={[styles.link, style]} {...touchableProps}>
      <Text variant="label" color={disabled ? 'textDisabled' : 'accent'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
