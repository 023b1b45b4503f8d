import {FlatList} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {useRefreshControl} from '../../hooks/ui/useRefreshControl';
import {QueryBoundary} from './QueryBoundary';
import {SectionHeading} from './SectionHeading';
import {Spinner} from './Spinner';
import {Stack} from './Stack';
import {TextAction} from './TextAction';

// Each row draws its part of the group's card, so that rows can be virtualised.
const RowFrame = styled.View`
  overflow: hidden;
  border: 1px solid ${({theme}) => theme.colors.border};
  border-top-width: ${({$isFirst}) => ($isFirst ? 1 : 0)}px;
  border-radius: ${({theme, $isFirst, $isLast}) => {
    const top = $isFirst ? theme.radii.lg : 0;
    const bottom = $isLast ? theme.radii.lg : 0;
    return `${top}px ${top}px ${bottom}px ${bottom}px`;
  }};
  background-color: ${({theme}) => theme.colors.surface};
`;

const GroupStart = styled.View`
  margin-top: ${({theme}) => theme.spacing.lg}px;
`;

// An empty first child gives the header a top gap only when it has content.
const HeaderStart = styled.View``;

/**
 * A virtualised list of grouped rows for the result of `useCachedList`, with
 * every state of `QueryBoundary`. It fills a `ScreenLayout` that is not
 * scrollable.
 *
 * `items` overrides `list.items`. Neighbours with the same `getGroupKey(item)`
 * share a card under `getGroupTitle(item)`. `header` always shows, `summary`
 * once data has loaded, `emptyState` with no items, and `footer` after the last.
 * `initialItemCount` limits the items of the first frame.
 */
export function PagedList({
  list,
  items = list.items,
  initialItemCount,
  renderItem,
  getGroupTitle = () => null,
  getGroupKey = getGroupTitle,
  header,
  summary,
  emptyState,
  footer,
}) {
  const {spacing} = useTheme();
  const refreshControl = useRefreshControl(list.refetch);

  function isGroupBoundary(index) {
    return (
      index === 0 ||
      index === items.length ||
      getGroupKey(items[index - 1]) !== getGroupKey(items[index])
    );
  }

  function renderRow({item, index}) {
    const isFirst = isGroupBoundary(index);
    const title = isFirst && getGroupTitle(item);
    return (
      <>
        {isFirst && (
          <GroupStart>
            {title ? <SectionHeading title={title} /> : null}
          </GroupStart>
        )}
        <RowFrame $isFirst={isFirst} $isLast={isGroupBoundary(index + 1)}>
          {renderItem(item)}
        </RowFrame>
      </>
    );
  }

  function loadNextPage() {
    if (list.canLoadNextPage && !list.error) {
      list.loadNextPage();
    }
  }

  const nextPageControl = list.canLoadNextPage ? (
    <TextAction label="Show more" onPress={list.loadNextPage} />
  ) : (
    <Spinner />
  );

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      keyExtractor={item => item.id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={initialItemCount}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingHorizontal: spacing.lg}}
      ListHeaderComponent={
        <Stack gap="lg">
          <HeaderStart />
          {header}
          <QueryBoundary query={list}>
            {() => (
              <>
                {summary}
                {items.length === 0 && emptyState}
              </>
            )}
          </QueryBoundary>
        </Stack>
      }
      ListFooterComponent={
        <Stack style={{paddingVertical: spacing.lg}}>
          {list.hasNextPage ? nextPageControl : items.length > 0 && footer}
        </Stack>
      }
    />
  );
}
