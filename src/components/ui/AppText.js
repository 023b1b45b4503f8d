import {Children} from 'react';
import {Text} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useProfile} from '../../hooks/profile/useProfile';
import {bindCurrencySymbol} from '../../utils/ui/bindCurrencySymbol';
import {bindUnits} from '../../utils/ui/bindUnits';

const DEFAULT_COLORS = {
  label: 'secondary',
  detail: 'secondary',
  caption: 'tertiary',
};

/** `variant` is a typography token; `color` is a colour token or a tone. */
export function AppText({
  variant = 'body',
  color,
  align,
  style,
  children,
  ...textProps
}) {
  const {typography, colors, tones} = useTheme();
  const currencySymbol = useProfile()?.company.currencySymbol;
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[colorName] ?? tones[colorName].text,
          textAlign: align,
          flexShrink: 1,
        },
        style,
      ]}>
      {Children.map(children, child =>
        currencySymbol && typeof child === 'string'
          ? bindUnits(bindCurrencySymbol(child, currencySymbol))
          : child,
      )}
    </Text>
  );
}
