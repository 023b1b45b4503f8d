import {RefreshControl} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useAction} from './useAction';

/** Returns the pull-to-refresh element for `onRefresh`, if there is one. */
export function useRefreshControl(onRefresh) {
  const color = useTheme().tones.accent.text;
  const [refresh, isRefreshing] = useAction(() => onRefresh());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[color]}
        tintColor={color}
      />
    )
  );
}
