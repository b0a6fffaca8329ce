import { useState } from 'react';
import { useGatewayList } from './useGatewayList.js';

const createSession = async ({ email, password }) => {
  const response = await fetch('/api/sessions', {
    method: 'POST',
    // Without the phone's cookies the request also works in airplane mode.
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.error.message);
  }
  return body;
};

export const LoginsSection = ({ controls }) => {
  const logins = useGatewayList('logins');
  const [errorMessage, setErrorMessage] = useState(null);

  const signIn = async login => {
    try {
      const { token, user } = await createSession(login);
      controls.deviceStore.setState({
        keychainSecret: JSON.stringify({ token, user }),
      });
      controls.restartApp();
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(error.message);
    }
  };

  if (logins.length === 0) {
    return null;
  }
  return (
    <section>
      <h2>Demo logins</h2>
      <p>
        Click one to sign in, or type it with the password{' '}
        <code>{logins[0].password}</code>.
      </p>
      {logins.map(login => (
        <button key={login.email} className="row" onClick={() => signIn(login)}>
          <strong>{login.displayName}</strong>
          <span className="tag">{login.tier}</span>
          <small>{login.email}</small>
        </button>
      ))}
      {errorMessage && <p role="alert">Sign-in failed: {errorMessage}</p>}
    </section>
  );
};
