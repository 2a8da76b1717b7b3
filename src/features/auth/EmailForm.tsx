import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { useSessionStore } from '@/core/session/sessionStore';
import { Button } from '@/core/ui/Button';
import { Notice } from '@/core/ui/Notice';
import { TextField } from '@/core/ui/TextField';

import { useRequestCode } from './mutations';

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailForm({ email, onChangeEmail, onCodeSent }: EmailFormProps) {
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const requestCode = useRequestCode();
  const submitEmail = () => requestCode.mutate(email.trim(), { onSuccess: onCodeSent });

  return (
    <>
      {isSessionExpired && (
        <Notice
          title="Please sign in again"
          message="Everything you colored is safe on this device."
        />
      )}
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
        error={requestCode.error ? describeError(requestCode.error) : undefined}
        onChangeText={(text) => {
          onChangeEmail(text);
          if (requestCode.isError) requestCode.reset();
        }}
        onSubmitEditing={submitEmail}
      />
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
