import {getItemKey} from '@tallyday/domain/pay/payItems';
import {buildPayslipSections} from '@tallyday/domain/pay/payslipSections';
import {PagedList} from '../../components/ui/PagedList';
import {PayItemRow} from '../../components/pay/PayItemRow';
import {PayRowSummary} from '../../components/pay/PayRowSummary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {usePayLine} from '../../hooks/pay/usePayLine';

function findRowEntry(line, rowKey) {
  return buildPayslipSections(line)
    .flatMap(section => section.rows.map(row => ({section, row})))
    .find(({row}) => row.key === rowKey);
}

const addItemId = item => ({...item, id: getItemKey(item)});

/** The source items of one payslip row. Takes `{id, payRunId?, rowKey, title}`. */
export function PayItemsScreen({navigation, route: {params}}) {
  const query = usePayLine(params);
  const line = query.data;
  const entry = line && findRowEntry(line, params.rowKey);
  return (
    <ScreenLayout title={params.title} isScrollable={false}>
      <PagedList
        list={query}
        items={entry?.row.items.map(addItemId) ?? []}
        summary={entry && <PayRowSummary line={line} {...entry} />}
        renderItem={item => (
          <PayItemRow
            line={line}
            item={item}
            onPress={() =>
              navigation.navigate('RequestDetail', {id: item.requestId})
            }
          />
        )}
      />
    </ScreenLayout>
  );
}
