import {formatMonthName} from '@tallyday/domain/common/format';
import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../store/networkSlice';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Banner} from '../ui/Banner';
import {Stack} from '../ui/Stack';

/** The footer of a month that can be run. `payRun` is the result of `usePayRun`. */
export function PayRunActions({month, payRun, constraints, onLock}) {
  const isOnline = useSelector(selectIsOnline);
  const {run, isStale, isCalculating, calculateRun} = payRun;
  const canLock =
    run?.employeeCount > 0 &&
    !isStale &&
    !constraints.isOutOfOrder &&
    !constraints.isFuture;
  return (
    <>
      {isStale && (
        <Banner
          tone="warning"
          title="Not locked: the figures have changed"
          message="Something was approved or edited after this draft. Run it again and check it before locking."
        />
      )}
      {!isOnline && (
        <AppText variant="detail" align="center">
          Pay runs need a connection.
        </AppText>
      )}
      <Stack isRow gap="md" align="stretch">
        <ActionButton
          isStretched
          variant={canLock ? 'secondary' : 'primary'}
          icon={run ? 'refresh-cw' : 'play'}
          label={run ? 'Run again' : `Run ${formatMonthName(month)}`}
          isBusy={isCalculating}
          isDisabled={!isOnline}
          onPress={calculateRun}
        />
        {canLock && (
          <ActionButton
            isStretched
            icon="lock"
            label="Lock"
            isDisabled={!isOnline || isCalculating}
            onPress={onLock}
          />
        )}
      </Stack>
    </>
  );
}
