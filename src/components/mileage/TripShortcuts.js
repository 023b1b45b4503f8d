import {buildNextLeg, buildRepeatTrip} from '../../utils/mileage/tripValues';
import {ActionButton} from '../ui/ActionButton';
import {Stack} from '../ui/Stack';

export function TripShortcuts({request, onOpenForm}) {
  return (
    <Stack isRow gap="md" align="stretch">
      <ActionButton
        isStretched
        variant="secondary"
        icon="repeat"
        label="Repeat"
        onPress={() => onOpenForm(buildRepeatTrip(request))}
      />
      <ActionButton
        isStretched
        variant="secondary"
        icon="corner-down-right"
        label="Next leg"
        onPress={() => onOpenForm(buildNextLeg(request))}
      />
    </Stack>
  );
}
