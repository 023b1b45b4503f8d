import {useNavigation} from '@react-navigation/native';
import {useProfile} from '../../hooks/profile/useProfile';
import {Banner} from '../ui/Banner';

/** Says who can add the `noun` that a form lacks, and takes HR to `route`. */
export function SetupNeededBanner({noun, route}) {
  const navigation = useNavigation();
  const canAdd = useProfile().permissions.includes('administer');
  return (
    <Banner
      tone="warning"
      title={`No ${noun} yet`}
      message={
        canAdd
          ? 'Add one to start using this form.'
          : 'Ask HR to add one in Settings. Until then, you can save a draft.'
      }
      action={
        canAdd && {label: 'Add', onPress: () => navigation.navigate(...route)}
      }
    />
  );
}
