import {MileageExportAction} from './MileageExportAction';
import {MileageReport} from './MileageReport';

export const mileageReportTab = {
  value: 'mileage',
  label: 'Mileage',
  Report: MileageReport,
  ExportAction: ({month}) => <MileageExportAction month={month} scope="team" />,
};
