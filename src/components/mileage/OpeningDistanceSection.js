import {formatDistance} from '@tallyday/domain/mileage/distance';
import {hasTieredTable} from '@tallyday/domain/mileage/rates';
import {useState} from 'react';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {mileageEndpoints} from '../../services/mileage.service';
import {formatPeriod} from '../../utils/mileage/tripText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {QueryBoundary} from '../ui/QueryBoundary';
import {OpeningDistanceSheet} from './OpeningDistanceSheet';

/** A person's opening distances, for HR. It shows only if a vehicle type has tiers. */
export function OpeningDistanceSection({employeeId}) {
  const {company, vehicleTypes} = useProfile();
  const tieredTypes = vehicleTypes.filter(hasTieredTable);
  const query = useCachedQuery(
    mileageEndpoints.listOpeningDistances,
    employeeId,
    {
      skip: tieredTypes.length === 0,
    },
  );
  const [selection, setSelection] = useState(null);

  function renderRow(vehicleType) {
    const total = query.data.items.find(
      ({vehicleTypeId}) => vehicleTypeId === vehicleType.id,
    );
    return (
      total && (
        <ListRow
          key={vehicleType.id}
          title={vehicleType.name}
          subtitle={`${formatDistance(total.distance, company.distanceUnit)} in all ${formatPeriod(vehicleType, total)}`}
          value={formatDistance(total.openingDistance, company.distanceUnit)}
          onPress={() => setSelection({vehicleType, total})}
        />
      )
    );
  }

  return (
    tieredTypes.length > 0 && (
      <>
        <QueryBoundary query={query} hasBanner={false}>
          {() => (
            <ListSection title="Opening distance">
              {tieredTypes.map(renderRow)}
            </ListSection>
          )}
        </QueryBoundary>
        {selection && (
          <OpeningDistanceSheet
            {...selection}
            employeeId={employeeId}
            onClose={() => setSelection(null)}
          />
        )}
      </>
    )
  );
}
