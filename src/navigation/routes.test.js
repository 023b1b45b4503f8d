import {act, screen} from '@testing-library/react-native';
import {demoServer, fetchAsHr, loadNativeApp} from '../test/nativeApp';
import {adminRoutes} from './adminRoutes';
import {authRoutes} from './authRoutes';
import {employeeRoutes} from './employeeRoutes';
import {supervisorRoutes} from './supervisorRoutes';

const SIGNED_IN_ROUTES = {
  ...employeeRoutes,
  ...supervisorRoutes,
  ...adminRoutes,
};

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
  Catalog: () => ({catalog: 'sites'}),
  CatalogEntry: () => ({catalog: 'sites'}),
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
};

// React Native rejects these strings, but the test renderer accepts them.
function findStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && type !== 'Text',
  )
    .flatMap(({children}) => children)
    .filter(child => typeof child === 'string');
}

const {launchApp, waitUntilIdle} = loadNativeApp();

describe.each([
  ['signed out', authRoutes, undefined],
  ['signed in as HR', SIGNED_IN_ROUTES, demoServer.hrTokens],
])('%s', (description, routes, tokens) => {
  test.each(Object.keys(routes))('%s renders with its heading', async name => {
    const params = await PARAM_LOADERS[name]?.();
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
  });
});
