import {useSyncExternalStore} from 'react';
import {v4 as createUuid} from 'uuid';

import {FakeDialog} from './FakeDialog';

// The seed creates these accounts as Google subjects.
const SEEDED_ACCOUNTS = [
  {label: 'Participant', subject: 'participant'},
  {label: 'Organizer', subject: 'organizer'},
  {label: 'Moderator', subject: 'moderator'},
];

async function fetchCredential(apiUrl, account) {
  const response = await fetch(`${apiUrl}/dev/identity-tokens`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(account),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/identity-tokens returned ${response.status}`);
  }
  return response.json();
}

function listAccounts(provider) {
  const newAccount = {label: 'New user', subject: createUuid()};
  return provider === 'google'
    ? [...SEEDED_ACCOUNTS, newAccount]
    : [newAccount];
}

/** Return the `signIn` adapter and the chooser to render beside `App`. */
export function createDevSignIn(apiUrl) {
  let pendingRequest = null;
  let notifyChooser = () => {};

  function setPendingRequest(request) {
    pendingRequest = request;
    notifyChooser();
  }

  function subscribe(listener) {
    notifyChooser = listener;
    return () => {
      notifyChooser = () => {};
    };
  }

  async function requestCredential(provider) {
    const account = await new Promise(resolve =>
      setPendingRequest({accounts: listAccounts(provider), resolve}),
    );
    setPendingRequest(null);
    return (
      account &&
      fetchCredential(apiUrl, {
        provider,
        subject: account.subject,
        displayName: account.label,
      })
    );
  }

  function AccountChooser() {
    const request = useSyncExternalStore(subscribe, () => pendingRequest);
    return (
      request && (
        <FakeDialog
          title="Choose a test account"
          actions={request.accounts.map(account => ({
            label: account.label,
            onPress: () => request.resolve(account),
          }))}
          onCancel={() => request.resolve(null)}
        />
      )
    );
  }

  return {
    signIn: {requestCredential, signOut: async () => {}},
    AccountChooser,
  };
}
