import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPE_SCALE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { onlyOnWeb } from './webProps';

interface WordsProps extends TextProps {
  size?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centered?: boolean;
  headingLevel?: 1 | 2;
}

export function Words({
  size = 'body',
  tone = 'text',
  centered,
  headingLevel,
  style,
  ...rest
}: WordsProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      {...(headingLevel && { role: 'heading', ...onlyOnWeb({ 'aria-level': headingLevel }) })}
      maxFontSizeMultiplier={2}
      style={[TYPE_SCALE[size], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
