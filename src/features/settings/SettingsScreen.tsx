import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { formatDate } from '@/core/text';
import { ListItem } from '@/core/ui/ListItem';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Section } from '@/core/ui/Section';
import { useAccount } from '@/features/account/queries';
import { formatBalance, PLAN_NAMES } from '@/features/billing/credits';
import { Avatar } from '@/features/children/Avatar';
import { useChildren } from '@/features/children/queries';
import { ParentOnly } from '@/features/parent-gate/ParentOnly';
import { useOpenExternalUrl } from '@/features/parent-gate/useOpenExternalUrl';

import { useSignOut, useWithdrawConsent } from './accountActions';
import { DeleteAccountDialog } from './DeleteAccountDialog';

function ChildrenSection() {
  const { data: children } = useChildren();
  return (
    <Section title="Children">
      {children?.map(({ id, name, age, avatarPhotoId }) => (
        <ListItem
          key={id}
          label={name}
          description={`Age ${age}`}
          picture={<Avatar name={name} photoId={avatarPhotoId} size={40} />}
          onPress={() => router.navigate(`/children/${id}`)}
        />
      ))}
      <ListItem icon={Plus} label="Add a child" onPress={() => router.navigate('/children/new')} />
    </Section>
  );
}

function SettingsContent() {
  const { data: account } = useAccount();
  const signOut = useSignOut();
  const withdrawConsent = useWithdrawConsent();
  const openExternalUrl = useOpenExternalUrl();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen header={{ title: 'Settings' }}>
      <OfflineBanner message="Changes to your account need a connection." />
      <Panel>
        <Section title="Your account" description={account?.email}>
          <ListItem
            icon={Sparkles}
            label="Plan & Credits"
            description={
              account && `${PLAN_NAMES[account.plan]} · ${formatBalance(account.balances)}`
            }
            onPress={() => router.navigate('/plan')}
          />
          <ListItem icon={LogOut} label="Sign out" onPress={() => signOut.mutate()} />
        </Section>
        <ChildrenSection />
      </Panel>
      <Panel>
        <Section title="Privacy and help">
          <ListItem
            icon={ShieldCheck}
            label="Privacy notice"
            description="What we keep, and why"
            onPress={() => router.navigate('/privacy')}
          />
          <ListItem
            icon={FileText}
            label="Terms of use"
            onPress={() => router.navigate('/terms')}
          />
          {account && (
            <ListItem
              icon={LifeBuoy}
              label="Contact support"
              description={account.supportEmail}
              onPress={() => void openExternalUrl(`mailto:${account.supportEmail}`)}
            />
          )}
          <ListItem
            icon={Info}
            label="About Crayonberry"
            description="Version and licenses"
            onPress={() => router.navigate('/about')}
          />
        </Section>
      </Panel>
      <Panel>
        <Section title="Erase your data">
          {account?.consent && (
            <ListItem
              icon={Eraser}
              label="Withdraw consent"
              description={`Given on ${formatDate(account.consent.grantedAt)}`}
              isDestructive
              onPress={() => withdrawConsent.mutate()}
            />
          )}
          <ListItem
            icon={Trash2}
            label="Delete account"
            isDestructive
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </Section>
      </Panel>
      {isDeleteDialogOpen && <DeleteAccountDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}

export function SettingsScreen() {
  return (
    <ParentOnly>
      <SettingsContent />
    </ParentOnly>
  );
}
