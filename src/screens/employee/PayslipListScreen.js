import {getYear} from '@tallyday/domain/common/dates';
import {
  formatDateNear,
  formatMoney,
  formatMonthName,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ListRow} from '../../components/ui/ListRow';
import {PagedList} from '../../components/ui/PagedList';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {payEndpoints} from '../../services/pay.service';

export function PayslipListScreen({navigation}) {
  const list = useCachedList(payEndpoints.listPayslips);
  const {today} = useCompanyClock();
  return (
    <ScreenLayout title="Payslips" isScrollable={false}>
      <PagedList
        list={list}
        getGroupTitle={({month}) => String(getYear(month))}
        renderItem={line => (
          <ListRow
            title={formatMonthName(line.month)}
            subtitle={`Published ${formatDateNear(getInstantDate(line.publishedAt), today, 'd MMM')}`}
            value={formatMoney(line.net, line)}
            onPress={() => navigation.navigate('Payslip', {id: line.id})}
          />
        )}
        emptyState={
          <EmptyPlaceholder
            icon="credit-card"
            title="No payslips yet"
            message="You get a notification when HR publishes your first one."
          />
        }
      />
    </ScreenLayout>
  );
}
