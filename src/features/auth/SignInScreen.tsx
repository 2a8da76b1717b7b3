import { useState } from 'react';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInLayout } from './SignInLayout';

export function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <SignInLayout artwork={isCodeSent ? 'mail' : 'mascot'}>
      {isCodeSent ? (
        <CodeForm email={email.trim()} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
      )}
    </SignInLayout>
  );
}
