import {addMonths, getMonth} from '@tallyday/domain/common/dates';
import {getInstantDate} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {MonthStepper} from '../../components/ui/MonthStepper';
import {PagedList} from '../../components/ui/PagedList';
import {DiscardRunAction} from '../../components/pay/DiscardRunAction';
import {LockRunSheet} from '../../components/pay/LockRunSheet';
import {PayLineRow} from '../../components/pay/PayLineRow';
import {PayLinesPlaceholder} from '../../components/pay/PayLinesPlaceholder';
import {PayMonthBanner} from '../../components/pay/PayMonthBanner';
import {PayRunActions} from '../../components/pay/PayRunActions';
import {PayRunExportAction} from '../../components/pay/PayRunExportAction';
import {PayRunReview} from '../../components/pay/PayRunReview';
import {PayRunSummary} from '../../components/pay/PayRunSummary';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SearchInput} from '../../components/ui/SearchInput';
import {Stack} from '../../components/ui/Stack';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {usePayLines} from '../../hooks/pay/usePayLines';
import {usePayRun} from '../../hooks/pay/usePayRun';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {payEndpoints} from '../../services/pay.service';
import {
  chooseInitialMonth,
  getMonthConstraints,
} from '../../utils/pay/payMonths';

const TITLE = 'Pay run';

function PayMonthView({runList, navigation}) {
  const {company} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const [month, setMonth] = useState(() =>
    chooseInitialMonth({
      runs: runList.items,
      today,
      registrationDate: getInstantDate(company.createdAt),
    }),
  );
  // A copy, so that a background refetch cannot change the version that HR confirms.
  const [runToLock, setRunToLock] = useState(null);
  const payRun = usePayRun(month);
  const {run, query} = payRun;
  const {list, searchText, setSearchText, flag, setFlag} = usePayLines(run);
  const maxMonth = addMonths(getMonth(today), 1);
  const constraints = getMonthConstraints(month, runList.items, today);
  const canRun =
    Boolean(query.data) && !constraints.isClosed && run?.status !== 'locked';
  // The lines' banner also reports a failed refresh of the total above them.
  const listState = run ? {...list, error: list.error ?? query.error} : query;
  const refetch = () =>
    Promise.all([runList.refetch(), query.refetch(), run && list.refetch()]);

  // A search hides the overview, which keeps the matches above the keyboard.
  const header = (
    <>
      <MonthStepper month={month} maxMonth={maxMonth} onChange={setMonth} />
      {query.data && (
        <PayMonthBanner
          month={month}
          run={run}
          maxMonth={maxMonth}
          constraints={constraints}
          onChangeMonth={setMonth}
        />
      )}
      {run && !searchText && <PayRunSummary run={run} />}
      {run && canRun && (Boolean(flag) || !searchText) && (
        <PayRunReview
          month={run.month}
          review={run.review}
          flag={flag}
          onChangeFlag={setFlag}
        />
      )}
      {run?.employeeCount > 0 && (
        <SearchInput
          label="Search by name"
          value={searchText}
          onChange={setSearchText}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={TITLE}
      isScrollable={false}
      headerAction={
        run && (
          <Stack isRow>
            {run.status === 'draft' && (
              <DiscardRunAction run={run} onDiscard={payRun.discardRun} />
            )}
            <PayRunExportAction run={run} />
          </Stack>
        )
      }
      footer={
        canRun && (
          <PayRunActions
            month={month}
            payRun={payRun}
            constraints={constraints}
            onLock={() => setRunToLock(run)}
          />
        )
      }>
      <PagedList
        list={{...listState, refetch}}
        items={list.items}
        header={header}
        renderItem={line => (
          <PayLineRow
            line={line}
            onPress={() =>
              navigation.navigate('Payslip', {
                id: line.id,
                payRunId: line.payRunId,
              })
            }
          />
        )}
        emptyState={
          <PayLinesPlaceholder
            month={month}
            run={run}
            isClosed={constraints.isClosed}
          />
        }
      />
      {runToLock && (
        <LockRunSheet
          run={runToLock}
          onConfirm={payRun.lockRun}
          onClose={() => setRunToLock(null)}
        />
      )}
    </ScreenLayout>
  );
}

/** Loads the runs first, because the initial month depends on them. */
export function PayRunScreen({navigation}) {
  const runList = useCachedList(payEndpoints.listPayRuns);
  return runList.data ? (
    <PayMonthView runList={runList} navigation={navigation} />
  ) : (
    <ScreenLayout title={TITLE}>
      <QueryBoundary query={runList} />
    </ScreenLayout>
  );
}
