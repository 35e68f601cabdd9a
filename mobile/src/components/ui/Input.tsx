import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { outline, palette, sizes, typefaces } from '../../theme';
import { Icon } from './Icon';

interface FrameProps {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}

/** The outline that every kind of field shares. */
export function InputFrame({ invalid, focused, children }: FrameProps) {
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, before, after, onBlur, ...props }: InputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame invalid={invalid} focused={focused}>
      {!!before && <View style={styles.before}>{before}</View>}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {after}
    </InputFrame>
  );
}

export function SearchBox({ label, ...props }: InputProps) {
  return (
    <Input
      {...props}
      label={label}
      placeholder={label}
      role="searchbox"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      before={<Icon icon={Search} size={18} colour="muted" />}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    ...outline,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.paper,
  },
  focused: { borderColor: palette.blue, boxShadow: `3px 3px 0 ${palette.blue}` },
  invalid: { borderColor: palette.danger },
  before: { paddingLeft: 12, marginRight: -4 },
  // Below 16 px, Safari on a phone zooms in on a focused field.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    color: palette.ink,
    fontFamily: typefaces.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: 11, verticalAlign: 'top' },
});
