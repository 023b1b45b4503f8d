import {RefreshControl} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useAction} from '../common/useAction';

/** Returns the pull-to-refresh element for `onRefresh`, if there is one. */
export function useRefreshControl(onRefresh) {
  const color = useTheme().tones.accent.text;
  const [refreshContent, isRefreshing] = useAction(() => onRefresh());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[color]}
        tintColor={color}
      />
    )
  );
}
