import {CatalogEntryScreen} from '../screens/admin/CatalogEntryScreen';
import {CatalogScreen} from '../screens/admin/CatalogScreen';
import {CompanyDeletionScreen} from '../screens/admin/CompanyDeletionScreen';
import {CompanySettingsScreen} from '../screens/admin/CompanySettingsScreen';
import {DatedChangesScreen} from '../screens/admin/DatedChangesScreen';
import {EmploymentScreen} from '../screens/admin/EmploymentScreen';
import {HistoryScreen} from '../screens/admin/HistoryScreen';
import {HolidayImportScreen} from '../screens/admin/HolidayImportScreen';
import {ImportPeopleScreen} from '../screens/admin/ImportPeopleScreen';
import {LeaveOnBehalfScreen} from '../screens/admin/LeaveOnBehalfScreen';
import {MileageSettingsScreen} from '../screens/admin/MileageSettingsScreen';
import {OvertimeSettingsScreen} from '../screens/admin/OvertimeSettingsScreen';
import {PayRunScreen} from '../screens/admin/PayRunScreen';
import {PaySettingsScreen} from '../screens/admin/PaySettingsScreen';
import {PeopleScreen} from '../screens/admin/PeopleScreen';
import {PersonFormScreen} from '../screens/admin/PersonFormScreen';
import {PersonScreen} from '../screens/admin/PersonScreen';
import {SettingsOverviewScreen} from '../screens/admin/SettingsOverviewScreen';
import {VehicleRatesScreen} from '../screens/admin/VehicleRatesScreen';
import {VehicleTypeScreen} from '../screens/admin/VehicleTypeScreen';
import {VehicleTypesScreen} from '../screens/admin/VehicleTypesScreen';
import {WorkHoursSettingsScreen} from '../screens/admin/WorkHoursSettingsScreen';

export const adminRoutes = {
  People: PeopleScreen,
  Person: PersonScreen,
  PersonForm: PersonFormScreen,
  ImportPeople: ImportPeopleScreen,
  Employment: EmploymentScreen,
  LeaveOnBehalf: LeaveOnBehalfScreen,
  History: HistoryScreen,
  DatedChanges: DatedChangesScreen,
  Settings: SettingsOverviewScreen,
  CompanySettings: CompanySettingsScreen,
  CompanyDeletion: CompanyDeletionScreen,
  WorkHoursSettings: WorkHoursSettingsScreen,
  MileageSettings: MileageSettingsScreen,
  VehicleTypes: VehicleTypesScreen,
  VehicleType: VehicleTypeScreen,
  VehicleRates: VehicleRatesScreen,
  OvertimeSettings: OvertimeSettingsScreen,
  PaySettings: PaySettingsScreen,
  Catalog: CatalogScreen,
  CatalogEntry: CatalogEntryScreen,
  HolidayImport: HolidayImportScreen,
  PayRun: PayRunScreen,
};
