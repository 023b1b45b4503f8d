import {useState} from 'react';
import {FlatList} from 'react-native';
import {useTheme} from 'styled-components/native';
import {searchOptions} from '../../utils/ui/searchOptions';
import {BottomSheet} from './BottomSheet';
import {EmptyPlaceholder} from './EmptyPlaceholder';
import {FeatherIcon} from './FeatherIcon';
import {Hairline} from './Hairline';
import {ListRow} from './ListRow';
import {QueryBoundary} from './QueryBoundary';
import {SearchInput} from './SearchInput';
import {Stack} from './Stack';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

// A fixed height keeps the search field still while the matches change.
const SEARCHABLE_LIST_HEIGHT = 440;

/**
 * A sheet of `options`, each `{value, label, subtitle?, icon?, keywords?}`;
 * choosing one closes it. `keywords` are searched but not shown. `query` gives
 * the loading and error states of options that come from the server. With
 * `onSearch` the caller filters the options.
 */
export function OptionSheet({
  title,
  options,
  value,
  query,
  onSearch,
  onSelect,
  onClose,
}) {
  const {spacing} = useTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable =
    Boolean(onSearch) || options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const noMatches = (
    <EmptyPlaceholder
      icon="search"
      title="No matches"
      message="Try another spelling."
    />
  );

  function renderOption({item}) {
    const isSelected = value !== undefined && item.value === value;
    return (
      <ListRow
        {...(value !== undefined && {
          role: 'radio',
          'aria-checked': isSelected,
        })}
        icon={item.icon}
        iconTone="accent"
        title={item.label}
        subtitle={item.subtitle}
        trailing={isSelected && <FeatherIcon name="check" color="accent" />}
        hasChevron={value === undefined}
        onPress={() => {
          onClose();
          onSelect(item.value, item);
        }}
      />
    );
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      {isSearchable && (
        <Stack
          style={{paddingHorizontal: spacing.lg, paddingBottom: spacing.sm}}>
          <SearchInput
            label="Search"
            value={searchText}
            onChange={text => {
              setSearchText(text);
              onSearch?.(text);
            }}
          />
        </Stack>
      )}
      <FlatList
        data={onSearch ? options : searchOptions(options, searchText)}
        renderItem={renderOption}
        keyExtractor={option => String(option.value)}
        ItemSeparatorComponent={() => <Hairline />}
        ListEmptyComponent={
          query ? (
            <QueryBoundary query={query} hasBanner={false}>
              {() => noMatches}
            </QueryBoundary>
          ) : (
            noMatches
          )
        }
        onEndReached={() => query?.hasNextPage && query.loadNextPage()}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && {height: SEARCHABLE_LIST_HEIGHT}}
        contentContainerStyle={{paddingBottom: spacing.md}}
      />
    </BottomSheet>
  );
}
