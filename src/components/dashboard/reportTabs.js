import {mileageReportTab} from '../mileage/mileageReportTab';
import {AttendanceExportAction} from './AttendanceExportAction';
import {AttendanceReport} from './AttendanceReport';

/** The tabs of the month report, each with `Report({month, header})` and `ExportAction({month})`. */
export const REPORT_TABS = [
  {
    value: 'attendance',
    label: 'Attendance',
    Report: AttendanceReport,
    ExportAction: AttendanceExportAction,
  },
  mileageReportTab,
];
