import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { hasErrorCode, unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { Dialog } from '@/core/ui/Dialog';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { CreditCost } from '@/features/billing/CreditCost';
import { useChargingMutation } from '@/features/billing/useChargingMutation';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import { DetailLevelPicker } from '@/features/children/DetailLevelPicker';
import { useSelectedChild } from '@/features/children/useSelectedChild';
import { useAddCreation } from '@/features/creations/queries';
import { getCreationHref } from '@/features/creations/routes';
import type { Creation } from '@/features/creations/types';

interface RegenerateDialogProps {
  creation: Creation;
  onClose: () => void;
}

function PurgedPhotoDialog({ creation, onClose }: RegenerateDialogProps) {
  const { selectChild } = useSelectedChild();
  function pickPhotoAgain() {
    onClose();
    selectChild(creation.childId);
    router.navigate('/photo-page');
  }
  return (
    <Dialog
      title="We no longer have this photo"
      message="For your privacy, photos are deleted after 30 days. Pick it again to make a new page."
      artwork="privacy"
      onClose={onClose}
    >
      <Button label="Pick the photo again" icon={ImagePlus} onPress={pickPhotoAgain} />
    </Dialog>
  );
}

export function RegenerateDialog({ creation, onClose }: RegenerateDialogProps) {
  const api = useApi();
  const isOnline = useIsOnline();
  const addCreation = useAddCreation();
  const checkCredit = useCreditCheck('page');
  const [detailLevel, setDetailLevel] = useState(creation.detailLevel);

  const { mutate, isPending, error } = useChargingMutation({
    sendRequest(body: Pick<Creation, 'detailLevel'>, header) {
      const params = { path: { id: creation.id }, header };
      return unwrapResponse(api.POST('/creations/{id}/regenerate', { params, body }));
    },
    async onSuccess(newCreation) {
      await addCreation(newCreation);
      onClose();
      router.replace(getCreationHref(newCreation));
    },
  });

  async function regeneratePage() {
    if (await checkCredit()) mutate({ detailLevel });
  }

  const isPhotoMissing = creation.type === 'photoPage' && creation.sourcePhotoId === null;
  if (isPhotoMissing || hasErrorCode(error, 'sourcePhotoPurged')) {
    return <PurgedPhotoDialog creation={creation} onClose={onClose} />;
  }
  return (
    <Dialog title="Draw it again" message="This page stays in the gallery." onClose={onClose}>
      <DetailLevelPicker value={detailLevel} onChange={setDetailLevel} />
      <OfflineBanner message="Drawing a new page needs a connection." />
      {error && isOnline && <Notice variant="error" message={describeError(error)} />}
      <View className="gap-1">
        <Button
          label="Make a new page"
          icon={Sparkles}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => void regeneratePage()}
        />
        <CreditCost kind="page" />
      </View>
    </Dialog>
  );
}
