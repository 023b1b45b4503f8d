import {formatDateNear, formatMoney} from '@tallyday/domain/common/format';
import {useTripPricing} from '../../hooks/mileage/useTripPricing';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {END_REASON_TEXTS} from '../../utils/drive/driveText';
import {isRecording, sumRouteDistance} from '../../utils/drive/driveTrips';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';
import {Stack} from '../ui/Stack';

const SIGNAL_TIMEOUT_MS = 30_000;

function describeSignal({drive, failure, signal}, now) {
  if (!isRecording(drive)) {
    return {label: END_REASON_TEXTS[drive.endReason], tone: 'accent'};
  }
  if (failure && failure !== 'storage') {
    return {label: 'Paused', tone: 'warning'};
  }
  if (!signal) {
    return {label: 'Finding your position', tone: 'accent'};
  }
  if (now - signal.receivedAtMs > SIGNAL_TIMEOUT_MS) {
    return {label: 'No signal', tone: 'warning'};
  }
  return signal.isGood
    ? {label: 'Good signal', tone: 'success'}
    : {label: 'Weak signal', tone: 'warning'};
}

/** The distance, amount and signal of `route`. `driveState` is the result of `useDrive`. */
export function DriveHeadline({driveState, route, context}) {
  const {company} = useProfile();
  const {priceTrip} = useTripPricing();
  const {now, zone, today} = useCompanyClock();
  const {drive} = driveState;
  const distance = sumRouteDistance(route, context);
  const amount = priceTrip({distance})?.amount;
  const {startedAtMs} = route.legs[0] ?? route.openLeg ?? drive;
  const details = [
    isRecording(drive)
      ? `Since ${zone.getTime(startedAtMs)}`
      : formatDateNear(zone.getDate(startedAtMs), today),
    amount > 0 && `about ${formatMoney(amount, company)}`,
  ];
  return (
    <Stack align="center" gap="sm" padding="lg">
      <Stack align="center">
        <AppText variant="clock" numberOfLines={1} adjustsFontSizeToFit>
          {context.formatDistance(distance)}
        </AppText>
        <AppText variant="detail" align="center">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <Badge {...describeSignal(driveState, now)} />
    </Stack>
  );
}
