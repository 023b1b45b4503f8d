import {act, screen} from '@testing-library/react-native';
import {demoServer, fetchAsHr, loadNativeApp} from '../test/nativeApp';
import {REQUEST_DESCRIPTORS} from '../utils/requests/requestDescriptors';
import {getRoutes} from './routes';

const SIGNED_IN_ROUTES = getRoutes({
  permissions: ['decideRequests', 'viewTeam', 'administer'],
});

const FORM_TYPES = REQUEST_DESCRIPTORS.filter(({Form}) => Form).map(
  ({type}) => type,
);

const FAILURE_TEXT =
  /Could not load|Not available|Not loaded|You are offline|undefined|NaN/;

const fetchFirstId = async path => (await fetchAsHr(path)).items[0].id;

async function fetchMileageRowParams() {
  const payRunId = await fetchFirstId('/admin/pay-runs');
  const {items} = await fetchAsHr(`/admin/pay-runs/${payRunId}/lines`);
  const {id} = items.find(line => line.mileage > 0);
  return {id, payRunId, rowKey: 'mileage', title: 'Mileage'};
}

// Only a route that requires params needs an entry.
const PARAM_LOADERS = {
  Cancellation: async () => ({
    id: await fetchFirstId('/requests?scope=team&type=leave&status=approved'),
  }),
  AttendanceExceptions: () => ({month: '2026-06', kind: 'absence'}),
  Catalog: () => ({catalog: 'sites'}),
  CatalogEntry: () => ({catalog: 'sites'}),
  Employment: async () => ({
    person: await fetchAsHr(
      `/admin/people/${await fetchFirstId('/admin/people')}`,
    ),
  }),
  LeaveOnBehalf: async () => ({
    employeeId: await fetchFirstId('/admin/people'),
  }),
  PayItems: fetchMileageRowParams,
  Payslip: async () => ({id: await fetchFirstId('/payslips')}),
  Person: async () => ({id: await fetchFirstId('/admin/people')}),
  RequestDetail: async () => ({
    id: await fetchFirstId('/requests?scope=team&type=claim'),
  }),
  TeamMember: async () => ({employeeId: await fetchFirstId('/admin/people')}),
  TeamRequests: () => ({
    title: 'Trips',
    filters: {scope: 'team', type: 'mileage'},
  }),
  VehicleRates: async () => ({
    vehicleType: (await fetchAsHr('/me')).vehicleTypes[0],
  }),
};

// React Native rejects these strings, but the test renderer accepts them.
function findStringsOutsideText(node = screen.UNSAFE_root) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : node.children.flatMap(child => findStringsOutsideText(child));
}

const {launchApp, waitUntilIdle} = loadNativeApp();

async function expectRouteToRender({routes, tokens, name, params}) {
  await launchApp(tokens);
  const [InitialScreen] = Object.values(routes);
  const {navigation} = screen.UNSAFE_getByType(InitialScreen).props;

  act(() => navigation.reset({routes: [{name, params}]}));
  await waitUntilIdle();

  expect(screen.UNSAFE_getByType(routes[name]).props.route.name).toBe(name);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\w/);
  expect(findStringsOutsideText()).toEqual([]);
  expect(
    screen.queryAllByText(FAILURE_TEXT).map(({props}) => props.children),
  ).toEqual([]);
}

describe('signed out', () => {
  const routes = getRoutes(null);

  test.each(Object.keys(routes))('%s renders with its heading', name =>
    expectRouteToRender({routes, name}),
  );
});

describe('signed in as HR', () => {
  const session = {routes: SIGNED_IN_ROUTES, tokens: demoServer.hrTokens};
  const names = Object.keys(SIGNED_IN_ROUTES).filter(
    name => name !== 'RequestForm',
  );

  test.each(names)('%s renders with its heading', async name =>
    expectRouteToRender({
      ...session,
      name,
      params: await PARAM_LOADERS[name]?.(),
    }),
  );

  test.each(FORM_TYPES)('the %s form renders with its heading', type =>
    expectRouteToRender({...session, name: 'RequestForm', params: {type}}),
  );
});

test('a permission adds only its own routes, and an unknown one adds none', () => {
  const listRouteNames = permissions => Object.keys(getRoutes({permissions}));

  expect(listRouteNames(['decideRequests', 'bookRooms'])).toEqual([
    ...listRouteNames([]),
    'Approvals',
  ]);
});
