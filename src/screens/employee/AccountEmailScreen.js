import {useState} from 'react';
import {AccountBoundary} from '../../components/account/AccountBoundary';
import {EmailChangeForm} from '../../components/account/EmailChangeForm';
import {EmailConfirmationForm} from '../../components/account/EmailConfirmationForm';

const TITLE = 'Change e-mail';

export function AccountEmailScreen() {
  // Undefined until a step is taken here, so that a change resumes after a restart.
  const [requestedEmail, setRequestedEmail] = useState();

  function renderForm({pendingEmail}) {
    const email = requestedEmail === undefined ? pendingEmail : requestedEmail;
    return email ? (
      <EmailConfirmationForm
        title={TITLE}
        email={email}
        onRestart={() => setRequestedEmail(null)}
      />
    ) : (
      <EmailChangeForm
        title={TITLE}
        initialEmail={pendingEmail}
        onRequested={setRequestedEmail}
      />
    );
  }

  return <AccountBoundary title={TITLE}>{renderForm}</AccountBoundary>;
}
