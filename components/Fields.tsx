import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';

import { GlyphButton } from './Buttons';
import { Glyph } from './Glyph';
import { onlyOnWeb } from './webProps';
import { Words } from './Words';

interface FieldBoxProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function FieldBox({ invalid, leading, trailing, style, onFocus, onBlur, ...input }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondary}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...onlyOnWeb({ 'aria-invalid': invalid })}
        {...input}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends FieldBoxProps {
  label: string;
  help?: string;
  error?: ReactNode;
}

export function TextField({ label, help, error, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Words aria-hidden size="label" tone="secondary">
        {label}
      </Words>
      <FieldBox aria-label={label} invalid={Boolean(error)} {...input} />
      {error ? (
        <Words role="alert" aria-live="polite" size="help" tone="error">
          {error}
        </Words>
      ) : (
        help !== undefined && (
          <Words size="help" tone="secondary">
            {help}
          </Words>
        )
      )}
    </View>
  );
}

/** Keyboards must neither learn nor correct a password, even while it is shown. */
export const SECRET_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
};

interface SecretFieldProps extends TextFieldProps {
  /** Lets a second field follow this one's show/hide toggle. */
  onShownChange?: (shown: boolean) => void;
}

export function SecretField({ onShownChange, ...field }: SecretFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const flip = (): void => {
    setShown(!shown);
    onShownChange?.(!shown);
  };
  return (
    <TextField
      {...SECRET_INPUT}
      secureTextEntry={!shown}
      trailing={
        <GlyphButton
          label={shown ? 'Hide password' : 'Show password'}
          glyph={shown ? 'eye-off-outline' : 'eye-outline'}
          onPress={flip}
        />
      }
      {...field}
    />
  );
}

export function SearchField({ value, onChange }: { value: string; onChange: (query: string) => void }): ReactElement {
  const styles = useStyles();
  return (
    <FieldBox
      aria-label="Search"
      placeholder="Search by name"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      leading={
        <View style={styles.leading}>
          <Glyph name="search-outline" size={18} />
        </View>
      }
      trailing={value !== '' && <GlyphButton label="Clear" glyph="close-circle-outline" onPress={() => onChange('')} />}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  leading: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    fontSize: 16,
    color: palette.text,
    ...onlyOnWeb({ outlineStyle: 'none' }),
  },
}));
