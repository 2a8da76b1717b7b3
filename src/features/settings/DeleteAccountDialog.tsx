import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { Button } from '@/core/ui/Button';
import { Dialog } from '@/core/ui/Dialog';
import { Notice } from '@/core/ui/Notice';
import { TextField } from '@/core/ui/TextField';

import { useDeleteAccount } from './accountActions';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm({ onCancel }: { onCancel: () => void }) {
  const [text, setText] = useState('');
  const deleteAccount = useDeleteAccount();
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        error={deleteAccount.error ? describeError(deleteAccount.error) : undefined}
      />
      <View className="gap-2">
        <Button
          label="Delete everything"
          variant="danger"
          isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate()}
        />
        <Button label="Keep my account" variant="outline" onPress={onCancel} />
      </View>
    </>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  return (
    <Dialog
      title="Delete your account?"
      message="Every profile, photo, page, book and credit will be deleted. This can’t be undone."
      onClose={onClose}
    >
      <Notice
        icon={CreditCard}
        title="A subscription keeps running"
        message="Cancel it in the store to stop being billed, or restore it to a new account."
      />
      <DeleteAccountForm onCancel={onClose} />
    </Dialog>
  );
}
