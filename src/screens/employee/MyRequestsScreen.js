import {REQUEST_STATUSES} from '@tallyday/domain/requests/lifecycle';
import {useState} from 'react';
import {ActionButton} from '../../components/ui/ActionButton';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {FilterButton} from '../../components/requests/FilterButton';
import {PagedList} from '../../components/ui/PagedList';
import {RequestRow} from '../../components/requests/RequestRow';
import {RequestTypeFilter} from '../../components/requests/RequestTypeFilter';
import {RequestTypeSheet} from '../../components/requests/RequestTypeSheet';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {Stack} from '../../components/ui/Stack';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useRequestList} from '../../hooks/requests/useRequestList';

const STATUS_OPTIONS = [
  {value: null, label: 'Any status'},
  ...REQUEST_STATUSES.map(value => ({
    value,
    label: REQUEST_STATUS_LABELS[value].label,
  })),
];

export function MyRequestsScreen({navigation, route}) {
  // The filters are params, so that a form resets them when it returns here.
  const {type, status = null} = route.params ?? {};
  const list = useRequestList({type, status});
  const [isChoosingType, setIsChoosingType] = useState(false);
  return (
    <ScreenLayout
      title="My requests"
      isScrollable={false}
      footer={
        <ActionButton
          icon="plus"
          label="New request"
          onPress={() => setIsChoosingType(true)}
        />
      }>
      <PagedList
        list={list}
        renderItem={request => <RequestRow request={request} />}
        header={
          <>
            <RequestTypeFilter
              type={type}
              onChange={value => navigation.setParams({type: value})}
            />
            <Stack isRow gap="md" align="stretch">
              <FilterButton
                label="Status"
                options={STATUS_OPTIONS}
                value={status}
                onChange={value => navigation.setParams({status: value})}
              />
              <ActionButton
                isStretched
                variant="secondary"
                icon="map"
                label="Mileage log"
                onPress={() => navigation.navigate('MileageLog')}
              />
            </Stack>
          </>
        }
        emptyState={
          type || status ? (
            <EmptyPlaceholder
              icon="filter"
              title="No requests match"
              message="Try another type or status."
            />
          ) : (
            <EmptyPlaceholder
              icon="file-text"
              title="Nothing submitted yet"
              message="Your trips, leave, claims and overtime show here."
            />
          )
        }
      />
      {isChoosingType && (
        <RequestTypeSheet onClose={() => setIsChoosingType(false)} />
      )}
    </ScreenLayout>
  );
}
