import {ActionButton} from '../../components/ui/ActionButton';
import {PayLineBreakdown} from '../../components/pay/PayLineBreakdown';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useAction} from '../../hooks/common/useAction';
import {usePayLine} from '../../hooks/pay/usePayLine';
import {useProfile} from '../../hooks/profile/useProfile';
import {useServices} from '../../hooks/common/useServices';
import {buildPayslipDocument} from '../../utils/pay/payslipDocument';

/** Takes `{id}`. The pay run screen adds `payRunId`, which also opens a draft line. */
export function PayslipDetailScreen({navigation, route: {params}}) {
  const {employee} = useProfile();
  const {platform} = useServices();
  const query = usePayLine(params);
  const isAdministration =
    Boolean(query.data) &&
    (Boolean(params.payRunId) || query.data.employeeId !== employee.id);
  const [exportPdf, isExporting] = useAction(() =>
    platform.documentExporter.sharePdf(buildPayslipDocument(query.data)),
  );
  return (
    <ScreenLayout
      title={isAdministration ? query.data.employeeName : 'Payslip'}
      onRefresh={query.refetch}
      footer={
        query.data?.publishedAt && (
          <ActionButton
            variant="secondary"
            icon="download"
            label="Export PDF"
            isBusy={isExporting}
            onPress={exportPdf}
          />
        )
      }>
      <QueryBoundary query={query}>
        {line => (
          <PayLineBreakdown
            line={line}
            onOpenRow={row =>
              navigation.navigate('PayItems', {
                ...params,
                rowKey: row.key,
                title: row.label,
              })
            }
            isAdministration={isAdministration}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
