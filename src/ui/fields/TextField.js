import { StyleSheet, View } from 'react-native';
import { Text } from '../Text.js';
import { spacing } from '../theme.js';
import { FieldError } from './FieldError.js';
import { InputBox } from './InputBox.js';

export function TextField({ label, error, hint, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondaryStrong" color="textMuted">
        {label}
      </Text>
      <InputBox aria-label={label} hasError={Boolean(error)} {...inputProps} />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
