import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import Undo from 'lucide-react-native/icons/undo-2';

import { describeError } from '@/core/api/errorMessages';
import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { FactList, type Fact } from '@/core/ui/FactList';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { useSetAccount } from '@/features/account/queries';

import privacyNotice from './privacyNotice.json';

const FACTS: Fact[] = [
  {
    icon: ClipboardList,
    title: 'What we keep',
    text: 'Your child’s name, birth year and storybook look, the photos and ideas you add, and what you make.',
  },
  {
    icon: EyeOff,
    title: 'Only you can see it',
    text: 'No ads and no tracking. Our own server draws every page, so photos go to nobody else.',
  },
  {
    icon: Timer,
    title: 'Photos don’t linger',
    text: 'We delete a photo 30 days after it becomes a page, unless you save it to a profile.',
  },
  {
    icon: Undo,
    title: 'You stay in charge',
    text: 'Withdraw your consent in Settings at any time, and we erase all of it.',
  },
];

export function ConsentScreen() {
  const api = useApi();
  const setAccount = useSetAccount();
  const grantConsent = useMutation({
    mutationFn: () =>
      unwrapResponse(api.PUT('/consent', { body: { version: privacyNotice.version } })),
    onSuccess: setAccount,
  });

  return (
    <Screen
      header={{ title: 'Add a child', subtitle: 'First, a promise' }}
      footer={
        <>
          {grantConsent.error && (
            <Notice variant="error" message={describeError(grantConsent.error)} />
          )}
          <Text variant="caption" color="label" maxFontSizeMultiplier={1.5} className="text-center">
            I’m the child’s parent or guardian, and Crayonberry may keep this information.
          </Text>
          <Button
            label="I agree"
            isLoading={grantConsent.isPending}
            onPress={() => grantConsent.mutate()}
          />
        </>
      }
    >
      <OfflineBanner message="Adding a child needs a connection." />
      <Panel>
        <Artwork name="privacy" height={120} />
        <Text variant="title" role="heading" className="text-center">
          Your family stays private
        </Text>
        <FactList facts={FACTS} />
        <Button
          label="Read the privacy notice"
          variant="link"
          className="-my-2"
          onPress={() => router.navigate('/privacy')}
        />
      </Panel>
    </Screen>
  );
}
