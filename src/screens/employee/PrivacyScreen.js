import {AppText} from '../../components/ui/AppText';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useProfile} from '../../hooks/profile/useProfile';
import {PRIVACY_SECTIONS} from '../../utils/account/privacySections';

export function PrivacyScreen() {
  const {company} = useProfile();
  return (
    <ScreenLayout title="Privacy">
      <AppText color="secondary">
        {`Tallyday keeps your work records for ${company.name}. It has no advertising and no analytics.`}
      </AppText>
      {PRIVACY_SECTIONS.map(({title, rows}) => (
        <ListSection key={title} title={title}>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListSection>
      ))}
    </ScreenLayout>
  );
}
