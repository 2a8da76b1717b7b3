import { getRandomValues } from 'expo-crypto';
import { Redirect, router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/core/api/errorMessages';
import type { Schemas } from '@/core/api/types';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Tabs } from '@/core/ui/Tabs';
import { useLayout } from '@/core/ui/theme';
import { CreditCost } from '@/features/billing/CreditCost';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import { DetailLevelPicker } from '@/features/children/DetailLevelPicker';
import type { Child } from '@/features/children/queries';
import { WithSelectedChild } from '@/features/children/WithSelectedChild';
import { getCreationHref } from '@/features/creations/routes';

import { usePhotoDraft, type PhotoDraft } from '../usePhotoDraft';
import { WithPhotoDraft } from '../WithPhotoDraft';
import { BackgroundOptions } from './BackgroundOptions';
import { PetFaceDialog } from './PetFaceDialog';
import { PreviewStage } from './PreviewStage';
import { useCreatePhotoPage, usePagePreview, usePhotoUpload, type PageSettings } from './queries';
import { SubjectOptions } from './SubjectOptions';

const TAB_LABELS = ['Detail', 'Subject', 'Background'] as const;

/** Points that the header, the options and the footer take from the preview. */
const RESERVED_HEIGHT = { phone: 410, tablet: 460 };
const MIN_STAGE_HEIGHT = 240;

const WARNING_TIPS: Record<Schemas['PhotoWarning'], string> = {
  tooDark: 'This photo is quite dark. A brighter one will give clearer lines.',
  blurred: 'This photo looks a little blurry. A sharper one will keep more detail.',
  empty: 'We can’t find much to draw here. Try a photo with someone or something up close.',
};

const createSeed = () => getRandomValues(new Uint32Array(1))[0] ?? 0;

interface PreviewEditorProps {
  child: Child;
  draft: PhotoDraft;
  uploadPath: string;
}

function PreviewEditor({ child, draft, uploadPath }: PreviewEditorProps) {
  const { getFileUri, discardDraft } = usePhotoDraft();
  const { height, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const checkCredit = useCreditCheck('page');
  const [tab, setTab] = useState<(typeof TAB_LABELS)[number]>('Detail');
  const [isPetDialogOpen, setIsPetDialogOpen] = useState(false);
  const [settings, setSettings] = useState<PageSettings>(() => ({
    detailLevel: child.defaultDetailLevel,
    options: { subject: 'auto', background: { kind: 'auto' }, hasGlasses: false },
    seed: createSeed(),
  }));
  const upload = usePhotoUpload(uploadPath);
  const preview = usePagePreview(upload.data, settings);
  const createPage = useCreatePhotoPage();

  const { options } = settings;
  const setOptions = (nextOptions: PageSettings['options']) =>
    setSettings({ ...settings, options: nextOptions });
  const effectiveSubject =
    options.subject === 'auto' ? preview.data?.detectedSubject : options.subject;
  const photoProps = { photoUri: getFileUri(uploadPath), photoSize: draft.crop };
  const reservedHeight =
    insets.top + insets.bottom + RESERVED_HEIGHT[isTablet ? 'tablet' : 'phone'];
  const warning = preview.data?.warnings[0];

  async function submitPage() {
    if (!upload.data || !(await checkCredit())) return;
    createPage.mutate(
      { ...settings, childId: child.id, photoId: upload.data },
      {
        onSuccess(creation) {
          router.dismissTo('/');
          router.navigate(getCreationHref(creation));
          void discardDraft();
        },
      },
    );
  }

  return (
    <Screen
      header={{ title: 'Your page', subtitle: `A free preview for ${child.name}` }}
      footer={
        <>
          {createPage.error && <Notice variant="error" message={describeError(createPage.error)} />}
          <Button
            label="Create"
            icon={Sparkles}
            isLoading={createPage.isPending}
            isDisabled={!isOnline || !upload.data || preview.isFetching}
            onPress={() => void submitPage()}
          />
          <CreditCost kind="page" />
        </>
      }
    >
      <OfflineBanner message="Creating a page needs a connection." />
      {warning && (
        <Notice title="A quick tip" message={`${WARNING_TIPS[warning]} You can still go on.`} />
      )}
      <PreviewStage
        {...photoProps}
        height={Math.max(MIN_STAGE_HEIGHT, height - reservedHeight)}
        preview={preview.data}
        isUpdating={preview.isPlaceholderData}
        error={upload.error ?? preview.error}
        onRetry={() => void (upload.data ? preview.refetch() : upload.refetch())}
        onShuffle={() => setSettings({ ...settings, seed: createSeed() })}
      />
      <Panel className="gap-3">
        <Tabs labels={TAB_LABELS} value={tab} onChange={setTab} />
        {tab === 'Detail' && (
          <DetailLevelPicker
            value={settings.detailLevel}
            onChange={(detailLevel) => setSettings({ ...settings, detailLevel })}
          />
        )}
        {tab === 'Subject' && (
          <SubjectOptions
            value={options}
            effectiveSubject={effectiveSubject}
            onChange={setOptions}
            onMarkPetFace={() => setIsPetDialogOpen(true)}
          />
        )}
        {tab === 'Background' && (
          <BackgroundOptions
            value={options.background}
            hasCutout={effectiveSubject !== 'scene'}
            onChange={(background) => setOptions({ ...options, background })}
          />
        )}
      </Panel>
      {isPetDialogOpen && (
        <PetFaceDialog
          {...photoProps}
          onClose={() => setIsPetDialogOpen(false)}
          onDone={(petFace) => {
            setOptions({ ...options, subject: 'pet', petFace });
            setIsPetDialogOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

export function PreviewScreen() {
  return (
    <WithSelectedChild title="Your page">
      {(child) => (
        <WithPhotoDraft>
          {(draft) =>
            draft.uploadPath ? (
              <PreviewEditor child={child} draft={draft} uploadPath={draft.uploadPath} />
            ) : (
              <Redirect href="/photo-page/crop" />
            )
          }
        </WithPhotoDraft>
      )}
    </WithSelectedChild>
  );
}
