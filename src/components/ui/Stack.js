import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

/**
 * Lays children out in a column, or with `isRow` in a vertically centred row.
 * `gap` and `padding` are spacing tokens.
 */
export function Stack({
  isRow,
  isWrapping,
  gap,
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}) {
  const {spacing} = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        {
          flex,
          flexDirection: isRow ? 'row' : 'column',
          flexWrap: isWrapping ? 'wrap' : undefined,
          alignItems: align ?? (isRow ? 'center' : undefined),
          justifyContent: justify,
          gap: spacing[gap],
          padding: spacing[padding],
        },
        style,
      ]}
    />
  );
}
