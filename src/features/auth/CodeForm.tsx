import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { hasErrorCode } from '@/core/api/errors';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { showToast } from '@/core/ui/toast';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useRequestCode, useVerifyCode } from './mutations';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const error = verifyCode.error ?? requestCode.error;

  function changeCode(digits: string) {
    if (digits === code || verifyCode.isPending) return;
    setCode(digits);
    verifyCode.reset();
    requestCode.reset();
    if (digits.length === CODE_LENGTH) verifyCode.mutate({ email, code: digits });
  }

  function resendCode() {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => showToast('A new code is on its way.') });
  }

  return (
    <>
      <View>
        <Text variant="title" role="heading" className="text-center">
          Check your e-mail
        </Text>
        <Text color="label" className="text-center">
          For the next 10 minutes, use the code that we sent to
        </Text>
        <Text variant="strong" className="text-center">
          {email}
        </Text>
      </View>
      <CodeInput
        value={code}
        hasError={hasErrorCode(error, 'invalidCode', 'codeExpired')}
        onChange={changeCode}
      />
      {error && (
        <Text variant="strong" color="error" role="alert" className="text-center">
          {describeError(error)}
        </Text>
      )}
      <View className="-mb-2">
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
        <View className="flex-row flex-wrap justify-center">
          <Button
            label="Resend"
            accessibilityLabel="Resend the code"
            variant="link"
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
          <Button label="Change e-mail" variant="link" onPress={onChangeEmail} />
        </View>
      </View>
    </>
  );
}
