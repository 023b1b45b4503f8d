import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {useProfile} from '../../hooks/profile/useProfile';
import {
  hideChecklist,
  selectIsChecklistHidden,
} from '../../store/preferencesSlice';
import {summarizeRates} from '../../utils/mileage/tripText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

function listSteps(profile, home) {
  const createCatalogStep = (catalog, step) => ({
    ...step,
    isDone: profile[catalog].length > 0,
    route: ['CatalogEntry', {catalog}],
  });
  return [
    createCatalogStep('sites', {title: 'Add a work site', icon: 'map-pin'}),
    {
      title: 'Set the mileage rate',
      icon: 'navigation',
      isDone: summarizeRates(profile) !== null,
      route: ['MileageSettings'],
    },
    createCatalogStep('leaveTypes', {title: 'Add a leave type', icon: 'sun'}),
    createCatalogStep('claimCategories', {
      title: 'Add a claim category',
      icon: 'file-text',
    }),
    {
      title: 'Add your first employee',
      icon: 'user-plus',
      isDone: home.peopleCount > 1,
      route: ['PersonForm'],
    },
  ];
}

/** Leads HR through a new company's set-up, until it is complete or hidden. */
export function SetupChecklist({home}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profile = useProfile();
  const isHidden = useSelector(state =>
    selectIsChecklistHidden(state, profile.company.id),
  );
  const steps = listSteps(profile, home);
  const doneCount = steps.filter(step => step.isDone).length;
  if (isHidden || doneCount === steps.length) {
    return null;
  }
  return (
    <ListSection
      title={`Set up your company · ${doneCount} of ${steps.length}`}
      action={{
        label: 'Hide',
        onPress: () => dispatch(hideChecklist(profile.company.id)),
      }}>
      {steps.map(({title, icon, isDone, route}) =>
        isDone ? (
          <ListRow
            key={title}
            icon="check"
            iconTone="success"
            title={title}
            titleColor="secondary"
            status={{label: 'Done', tone: 'success'}}
          />
        ) : (
          <ListRow
            key={title}
            icon={icon}
            iconTone="accent"
            title={title}
            onPress={() => navigation.navigate(...route)}
          />
        ),
      )}
      {home.peopleCount === 1 && (
        <ListRow
          icon="upload"
          iconTone="accent"
          title="Or import your staff list"
          onPress={() => navigation.navigate('ImportPeople')}
        />
      )}
    </ListSection>
  );
}
