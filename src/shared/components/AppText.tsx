import { Text, type TextProps } from 'react-native';
import {
  colors,
  maxFontScales,
  typography,
  type ColorName,
} from '../constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.full}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
