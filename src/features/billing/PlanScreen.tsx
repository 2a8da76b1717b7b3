import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { useServices } from '@/core/services/services';
import { Button } from '@/core/ui/Button';
import { ListItem } from '@/core/ui/ListItem';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { useAccount, type Account } from '@/features/account/queries';
import { ParentOnly } from '@/features/parent-gate/ParentOnly';
import { useOpenExternalUrl } from '@/features/parent-gate/useOpenExternalUrl';

import { BalancePanel } from './BalancePanel';
import { StorePanels } from './StorePanels';
import { useRestorePurchases } from './storeQueries';

function PlanContent({ account }: { account: Account }) {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const restorePurchases = useRestorePurchases();
  const openExternalUrl = useOpenExternalUrl();

  return (
    <>
      <OfflineBanner message="This is your last known balance. Buying needs a connection." />
      <BalancePanel account={account} />
      {billing.canPurchase ? (
        <StorePanels plan={account.plan} />
      ) : (
        <Notice
          icon={Smartphone}
          title="Buying isn’t available on this device"
          message="Any plan or credits on your account work here too."
        />
      )}
      <Panel>
        <View className="gap-2">
          {billing.canPurchase && (
            <Button
              label="Restore purchases"
              icon={RotateCcw}
              variant="secondary"
              isLoading={restorePurchases.isPending}
              isDisabled={!isOnline}
              onPress={() => restorePurchases.mutate()}
            />
          )}
          {billing.canPurchase && account.plan !== 'none' && (
            <ListItem
              icon={CreditCard}
              label="Manage subscription"
              description="Change or cancel it in the store"
              onPress={() => void openExternalUrl(billing.manageSubscriptionUrl)}
            />
          )}
          <ListItem
            icon={FileText}
            label="Terms of use"
            onPress={() => router.navigate('/terms')}
          />
          <ListItem
            icon={ShieldCheck}
            label="Privacy notice"
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </Panel>
    </>
  );
}

export function PlanScreen() {
  const accountQuery = useAccount();
  return (
    <ParentOnly>
      <Screen header={{ title: 'Plan & Credits' }}>
        {accountQuery.data ? (
          <PlanContent account={accountQuery.data} />
        ) : (
          <QueryFallback query={accountQuery} />
        )}
      </Screen>
    </ParentOnly>
  );
}
