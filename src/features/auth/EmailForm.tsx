import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { hasErrorCode } from '@/core/api/errors';
import { useSessionStore } from '@/core/session/sessionStore';
import { Button } from '@/core/ui/Button';
import { Notice } from '@/core/ui/Notice';
import { TextField } from '@/core/ui/TextField';

import { useRequestCode } from './mutations';

const REJECTION_NOTICES = {
  expired: {
    icon: LogIn,
    title: 'Please sign in again',
    message: 'Everything you colored is safe on this device.',
  },
  deleted: {
    icon: ShieldCheck,
    title: 'Your account was deleted',
    message: 'We removed its profiles, pages and books from this device too.',
  },
};

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailForm({ email, onChangeEmail, onCodeSent }: EmailFormProps) {
  const rejection = useSessionStore((state) => state.rejection);
  const requestCode = useRequestCode();
  const { error } = requestCode;
  const isEmailRejected = hasErrorCode(error, 'invalidEmail');
  const submitEmail = () => requestCode.mutate(email.trim(), { onSuccess: onCodeSent });

  return (
    <>
      {rejection && <Notice {...REJECTION_NOTICES[rejection.reason]} />}
      <TextField
        label="Parent’s e-mail"
        icon={Mail}
        placeholder="you@example.com"
        hint="No password. We’ll send you a six-digit code."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        error={isEmailRejected ? describeError(error) : undefined}
        onChangeText={(text) => {
          onChangeEmail(text);
          if (requestCode.isError) requestCode.reset();
        }}
        onSubmitEditing={submitEmail}
      />
      {error && !isEmailRejected && <Notice variant="error" message={describeError(error)} />}
      <View className="-mb-2">
        <Button label="Send my code" isLoading={requestCode.isPending} onPress={submitEmail} />
        <Button
          label="How we protect your family"
          variant="link"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </>
  );
}
